import { links } from '@yvo/contract';
import { DAY_MS } from '@yvo/rules';
import { eq } from 'drizzle-orm';
import { text } from 'node:stream/consumers';
import { Settings } from '../../api/src/config/settings';
import { opportunities } from '../../api/src/database/schema/opportunities';
import { northOf, onNow } from '../../api/src/testing/check-in-steps';
import { balanceOf } from '../../api/src/testing/shop-steps';
import { openTab } from '../support/cards';
import { SMALL_SCREEN, type Phone } from '../support/phone';
import { expect, test } from '../support/test';

const button = ({ page }: Phone, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const heading = ({ page }: Phone, name: string) =>
  page.getByRole('heading', { name });
const banner = (phone: Phone) => button(phone, /^You're at /);

test('acceptance check 4: one tap on the banner, 80 m away, pays the chips', async ({
  api,
  openPhone,
}) => {
  const [member, venue] = [
    await api.make.member({ chips: 25 }),
    await onNow(api),
  ];
  await api.make.reward();
  const phone = await openPhone({
    as: member,
    path: links.discover,
    at: northOf(venue, 80),
  });
  await expect(banner(phone)).toBeVisible();
  await phone.screenshot('check-in-banner');
  await openTab(phone, 'Shop');
  await banner(phone).tap();
  await expect(heading(phone, "You're checked in")).toBeVisible();
  for (const words of [
    '+10 chips',
    '1-week streak',
    'Hot chocolate is in reach',
    'Balance 35 chips',
  ])
    await expect(phone.page.getByText(words, { exact: true })).toBeVisible();
  expect(await balanceOf(api, member)).toBe(35);
  await phone.expectAccessible();
  await phone.screenshot('check-in-result');
  await button(phone, 'Done').tap();
  await expect(heading(phone, 'Shop')).toBeVisible();
  await expect(banner(phone)).toHaveCount(0);
});

test('acceptance check 5: 2 km away is too far, and the ledger does not change', async ({
  api,
  openPhone,
}) => {
  const [member, venue] = [await api.make.member(), await onNow(api)];
  const phone = await openPhone({
    as: member,
    path: links.opportunity(venue.id),
    at: northOf(venue, 2000),
    viewport: SMALL_SCREEN,
  });
  await button(phone, 'Check in').tap();
  await expect(heading(phone, "You're too far away")).toBeVisible();
  await expect(phone.page.getByText("You're 2 km away.")).toBeVisible();
  await phone.screenshot('check-in-too-far-small');
  expect(await api.pull(member, 'ledger')).toEqual([]);
  await phone.moveTo(venue);
  await button(phone, 'Try again').tap();
  await expect(heading(phone, "You're checked in")).toBeVisible();
});

test('acceptance check 6: an offline check-in survives a restart and pays once', async ({
  api,
  openPhone,
}) => {
  const [member, venue] = [await api.make.member(), await onNow(api)];
  const phone = await openPhone({
    as: member,
    path: links.discover,
    at: venue,
  });
  await expect(banner(phone)).toBeVisible();
  await phone.goOffline();
  await banner(phone).tap();
  await expect(heading(phone, 'Pending sync')).toBeVisible();
  await phone.screenshot('check-in-pending');
  await phone.page.goto(links.chips);
  await button(phone, /Riverbank clean-up, Pending sync/).tap();
  await expect(heading(phone, 'Pending sync')).toBeVisible();
  expect(await balanceOf(api, member)).toBe(0);
  await phone.goOnline();
  await expect(heading(phone, "You're checked in")).toBeVisible();
  await expect(
    phone.page.getByText('Balance 10 chips', { exact: true }),
  ).toBeVisible();
  await phone.page.reload();
  await expect(heading(phone, "You're checked in")).toBeVisible();
  expect(await api.pull(member, 'ledger')).toMatchObject([{ delta: 10 }]);
});

test('acceptance check 12: with location denied the button is off, says why and links to Settings', async ({
  api,
  openPhone,
}) => {
  const [member, venue] = [await api.make.member(), await onNow(api)];
  const phone = await openPhone({
    as: member,
    path: links.opportunity(venue.id),
    viewport: SMALL_SCREEN,
  });
  await phone.denyLocation();
  await phone.page.reload();
  await expect(phone.page.getByText('Location is blocked')).toBeVisible();
  await expect(button(phone, 'Check in')).toBeDisabled();
  await phone.expectAccessible();
  await expect(button(phone, /Pretend/)).toHaveCount(0);
  await phone.screenshot('check-in-denied-small');
  await button(phone, 'Open Settings').tap();
  await expect(phone.page.getByText('then allow Location')).toBeVisible();
});

test("the demo's stand-in checks in with no location permission", async ({
  api,
  openPhone,
}) => {
  const town = {
    ...api.make.town,
    name: 'Chicago',
    region: 'Illinois',
    country: 'US',
  };
  Object.assign(api.app.get(Settings), { demo: { town, accounts: [] } });
  const [member, venue] = [await api.make.member(), await onNow(api)];
  const phone = await openPhone({
    as: member,
    path: links.opportunity(venue.id),
    viewport: SMALL_SCREEN,
  });
  await button(phone, "Demo: Pretend I'm there").tap();
  await expect(heading(phone, "You're checked in")).toBeVisible();
  await phone.screenshot('check-in-result-small');
});

test('a member who has checked in is no longer asked to show interest', async ({
  api,
  openPhone,
}) => {
  const [member, venue] = [await api.make.member(), await onNow(api)];
  const phone = await openPhone({
    as: member,
    path: links.opportunity(venue.id),
    at: venue,
  });
  await expect(button(phone, "I'm interested")).toBeVisible();
  await button(phone, 'Check in').tap();
  await expect(heading(phone, "You're checked in")).toBeVisible();
  await button(phone, 'Done').tap();
  await expect(heading(phone, venue.title)).toBeVisible();
  await expect(button(phone, "I'm interested")).toHaveCount(0);

  await phone.page.goto(links.calendar);
  await expect(button(phone, /Checked in$/)).toBeVisible();
  await expect(phone.page.getByText('Be the first')).toHaveCount(0);
  await phone.screenshot('calendar-checked-in');
});

test('a check-in refused on a later sync stays in My chips with its reason', async ({
  api,
  openPhone,
}) => {
  const [member, venue] = [
    await api.make.member(),
    await onNow(api, { title: 'Homework club' }),
  ];
  await onNow(api);
  const phone = await openPhone({
    as: member,
    path: links.discover,
    at: venue,
  });
  await button(phone, /^2 things are on here/).tap();
  await phone.goOffline();
  await button(phone, 'Check in to Homework club').tap();
  await button(phone, 'Done').tap();
  await expect(banner(phone)).toContainText('Riverbank clean-up');
  await api.db.orm
    .update(opportunities)
    .set({ status: 'cancelled' })
    .where(eq(opportunities.id, venue.id));
  await phone.goOnline();
  await phone.page.goto(links.chips);
  await button(phone, /Homework club, This opportunity was cancelled/).tap();
  await expect(heading(phone, "This check-in didn't count")).toBeVisible();
});

test('"I was there" is confirmed from the check-in list, which exports', async ({
  api,
  openPhone,
}) => {
  const [member, staff] = [
    await api.make.member({ displayName: 'Zoë' }),
    await api.make.staff(),
  ];
  const venue = await onNow(api, {
    partnerId: staff.partnerId ?? '',
    startsInMs: -86_400_000,
  });
  const phone = await openPhone({
    as: member,
    path: links.opportunity(venue.id),
  });
  await button(phone, 'I was there').tap();
  await button(phone, 'Ask staff to confirm').tap();
  await expect(heading(phone, 'Waiting for staff')).toBeVisible();

  const desk = await openPhone({
    as: staff,
    path: links.attendance(venue.id),
    viewport: SMALL_SCREEN,
  });
  await expect(button(desk, 'Confirm Zoë')).toBeVisible();
  await desk.expectAccessible();
  await desk.screenshot('attendance-small');
  const download = desk.page.waitForEvent('download');
  await button(desk, 'Export as CSV').tap();
  expect(await text(await (await download).createReadStream())).toContain(
    '"Zoë"',
  );
  await button(desk, 'Confirm Zoë').tap();
  await expect(desk.page.getByText('confirmed by staff')).toBeVisible();
  await expect(heading(phone, "You're checked in")).toBeVisible();
  expect(await balanceOf(api, member)).toBe(10);
});

test('a member whose battery died finds the ended event without having swiped, and asks staff', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  const endedAgo = (days: number, title: string) =>
    api.make.opportunity({ title, startsInMs: -days * DAY_MS });
  await endedAgo(2, 'Food bank sorting');
  await endedAgo(8, 'Too long ago');
  for (let n = 0; n < 20; n++) await api.make.opportunity();
  const { page } = await openPhone({ as: member, path: '/discover' });
  const search = page.getByLabel('Search opportunities');
  const ended = page.getByText('Ended. Were you there?');

  await page.getByRole('button', { name: 'Search in a list' }).click();
  await search.fill('food bank');
  await expect(ended).toBeInViewport();
  await search.clear();
  await expect(ended).toBeHidden();
  await page.getByRole('tab', { name: 'Ended' }).click();
  await expect(ended).toBeInViewport();
  await expect(page.getByText('Too long ago')).toBeHidden();
  await page.getByText('Food bank sorting').click();
  await page.getByRole('button', { name: 'I was there' }).click();
  await page.getByRole('button', { name: 'Ask staff to confirm' }).click();

  await expect
    .poll(() => api.pull(member, 'checkIns'))
    .toMatchObject([{ method: 'staff', status: 'pending' }]);
});
