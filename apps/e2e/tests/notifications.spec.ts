import type { Page } from '@playwright/test';
import { links } from '@yvo/contract';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@yvo/rules';
import { notify } from '../../api/src/testing/notify';
import type { TestApi } from '../../api/src/testing/test-api';
import { SMALL_SCREEN } from '../support/phone';
import { expect, test } from '../support/test';

const bell = (page: Page) =>
  page.getByRole('button', { name: /^Notifications/ });
const unreadRows = (page: Page) =>
  page.getByRole('button', { name: /^Unread/ });
const row = (page: Page, title: string) =>
  page.getByRole('button', { name: title });

async function memberWithThree(api: TestApi) {
  const member = await api.make.member();
  api.clock.advance(-DAY_MS);
  await notify(api, member, {
    type: 'streak',
    title: '4 weeks in a row',
    body: 'You have checked in every week for 4 weeks.',
    target: links.progress,
  });
  api.clock.advance(DAY_MS - 12 * MINUTE_MS);
  await notify(api, member, {
    type: 'redemption',
    title: 'Enjoy your hot chocolate',
    body: 'Corner Bakery accepted your code.',
    target: links.shop,
  });
  api.clock.reset();
  await notify(api, member, {
    title: 'Riverbank clean-up has moved',
    body: 'It now starts at 11:00, by the footbridge on Sample Street.',
  });
  return member;
}

const unreadOnServer = (api: TestApi, member: { token: string }) =>
  expect.poll(async () => (await api.pull(member, 'inbox'))[0]?.unreadCount);

test('acceptance check 10: "mark all read" clears the badge, also after a restart', async ({
  api,
  openPhone,
}) => {
  const member = await memberWithThree(api);
  const phone = await openPhone({ as: member, path: links.me });
  const { page } = phone;
  await expect(bell(page)).toHaveAccessibleName('Notifications, 3 unread');

  await bell(page).click();
  await expect(unreadRows(page)).toHaveCount(3);
  await phone.expectAccessible();
  await phone.screenshot('notifications');
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(unreadRows(page)).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(bell(page)).not.toContainText(/\d/);

  await page.reload();
  await expect(bell(page)).not.toContainText(/\d/);
  await bell(page).click();
  await expect(page.getByText('All read', { exact: true })).toBeVisible();
  await unreadOnServer(api, member).toBe(0);
});

test('a swipe marks one read, offline too, and a tap also follows its link', async ({
  api,
  openPhone,
}) => {
  const member = await memberWithThree(api);
  const phone = await openPhone({
    as: member,
    path: links.notifications,
    viewport: SMALL_SCREEN,
  });
  const { page } = phone;
  await expect(unreadRows(page)).toHaveCount(3);

  await phone.goOffline();
  const finger = await phone.touch(row(page, 'Enjoy your hot chocolate'));
  await finger.moveBy({ dx: -120, dy: 0, ms: 200 });
  await phone.screenshot('notifications-small');
  await finger.lift();
  await expect(page.getByText('2 unread')).toBeVisible();
  await expect(page).toHaveURL(links.notifications);
  await phone.goOnline();
  await unreadOnServer(api, member).toBe(2);

  await row(page, 'Riverbank clean-up has moved').click();
  await expect(page).toHaveURL(links.settings);
  await unreadOnServer(api, member).toBe(1);
});

test('a notification arrives live, and its toast opens its screen', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  const { page } = await openPhone({ as: member, path: links.me });
  await expect(bell(page)).toBeVisible();
  const toast = page.getByRole('alert').filter({ hasText: 'Sample notice' });

  // One sent before the socket is open comes by pull, with no toast.
  await expect(async () => {
    await notify(api, member);
    await toast.click({ timeout: 3000 });
  }).toPass();

  await expect(page).toHaveURL(links.settings);
});

test('pages past what the device keeps, where reading works too', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  api.clock.advance(-3 * HOUR_MS);
  for (let n = 1; n <= 60; n++) {
    api.clock.advance(MINUTE_MS);
    await notify(api, member, { title: `Notice ${n} of 60` });
  }
  const { page } = await openPhone({ as: member, path: links.notifications });
  await expect(page.getByText('60 unread')).toBeVisible();
  const oldest = row(page, 'Notice 1 of 60');

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();
  await oldest.click();
  await unreadOnServer(api, member).toBe(59);
  await page.goBack();
  await expect(oldest).not.toHaveAccessibleName(/^Unread/);
});

test('the empty centre says what will come', async ({ api, openPhone }) => {
  const phone = await openPhone({
    as: await api.make.member(),
    path: links.notifications,
  });
  await expect(phone.page.getByText('Nothing yet')).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('notifications-empty');
});

test('a second tab sends what a closed one saved, and a 401 erases the mirror', async ({
  api,
  openPhone,
}) => {
  const member = await memberWithThree(api);
  const phone = await openPhone({ as: member, path: links.notifications });
  const second = await phone.page.context().newPage();
  await second.goto(links.me);
  await expect(bell(second)).toHaveAccessibleName('Notifications, 3 unread');
  await expect(unreadRows(phone.page)).toHaveCount(3);

  await phone.goOffline();
  await phone.page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(bell(second)).not.toContainText(/\d/);
  await phone.page.close();
  await phone.goOnline();
  await unreadOnServer(api, member).toBe(0);

  await api.as(member).post('/auth/sign-out').expect(204);
  await expect(second.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect
    .poll(() =>
      second.evaluate(() =>
        Object.keys(localStorage).filter((key) => /mirror|session/.test(key)),
      ),
    )
    .toEqual([]);
});
