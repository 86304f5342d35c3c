import { links } from '@yvo/contract';
import { DAY_MS } from '@yvo/rules';
import { text } from 'node:stream/consumers';
import {
  checkInItem,
  makePathway,
  onNow,
  tickItem,
} from '../../api/src/testing/check-in-steps';
import type { TestApi } from '../../api/src/testing/test-api';
import { SMALL_SCREEN } from '../support/phone';
import { expect, test } from '../support/test';

/** One check-in in each of the last four weeks, up to a Wednesday. */
async function regular(api: TestApi) {
  const member = await api.make.member();
  for (const week of [0, 1, 2, 3]) {
    api.clock.moveTo(Date.parse('2027-03-03T18:00:00Z') + week * 7 * DAY_MS);
    await api.sync(
      member,
      checkInItem(api, await onNow(api, { chipValue: 10 + 5 * week })),
    );
  }
  return member;
}

test('acceptance check 11: ticking the second task completes the milestone and pays once', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  const { taskIds } = await makePathway(
    api,
    ['manual', 'manual'],
    ['outdoors', 'manual'],
  );
  await api.sync(member, tickItem(api, taskIds[0] ?? ''));
  const phone = await openPhone({ as: member, path: links.pathways });
  const { page } = phone;
  const card = page.getByRole('button', { name: /Green leader.*1 of 4 done/ });
  await expect(card).toBeVisible();
  await phone.screenshot('pathways');
  await card.tap();
  await page.getByRole('button', { name: 'Tick Task 2' }).tap();
  await expect(page.getByText('20 bonus chips, earned')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Complete', { exact: true })).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('pathway');
  expect(await api.pull(member, 'ledger')).toMatchObject([
    { reason: 'milestone', delta: 20 },
  ]);
});

test('Impact adds up, and its service record prints and exports', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone({ as: await regular(api), path: links.impact });
  const { page } = phone;
  await expect(page.getByRole('group', { name: 'All time' })).toContainText(
    '8Hours4Attended8Service hours4Partners helped',
  );
  await phone.expectAccessible();
  await phone.screenshot('impact');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share CSV' }).tap();
  expect(await text(await (await download).createReadStream())).toContain(
    '"2027-03-24","Riverbank clean-up"',
  );
  await page.getByRole('button', { name: 'Print' }).tap();
  await expect(page.getByTitle('Page to print')).toHaveAttribute(
    'srcdoc',
    /4 attended/,
  );
});

test('a row of the service record says how many of its hours count as service', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  for (const serviceHours of [1.5, 0])
    await api.sync(
      member,
      checkInItem(api, await onNow(api, { serviceHours })),
    );
  const phone = await openPhone({ as: member, path: links.impact });
  for (const words of ['1.5 service hours.', 'No service hours.'])
    await expect(phone.page.getByText(words)).toBeVisible();
  await phone.screenshot('impact-service-hours');
});

test('offline, a long service record has whole totals and says that there is more', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  for (let n = 0; n < 53; n++)
    await api.sync(member, checkInItem(api, await onNow(api)));
  const phone = await openPhone({ as: member, path: links.impact });
  const { page } = phone;
  const count = page.getByText('Showing your newest 50 of 53.');
  await expect(count).toBeVisible();
  await phone.goOffline();
  await expect(page.getByText('Connect to print or share')).toBeVisible();
  await expect(page.getByRole('group', { name: 'All time' })).toContainText(
    '106Hours53Attended',
  );
  await count.scrollIntoViewIfNeeded();
  await phone.screenshot('impact-offline');
  await page.setViewportSize(SMALL_SCREEN);
  await count.scrollIntoViewIfNeeded();
  await phone.screenshot('impact-offline-small');

  const more = page.getByRole('button', { name: 'Try again' });
  await expect(async () => {
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, 2000);
    await expect(more).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await expect(page.getByText('Connect to see more.')).toBeVisible();
  await phone.screenshot('impact-offline-end-small');
  await phone.goOnline();
  await more.tap();
  await expect(count).toHaveCount(0);
});

test('Progress charts the weeks with a text equivalent, and the streak holds in any time zone', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone({
    as: await regular(api),
    path: links.progress,
    timezoneId: 'Pacific/Kiritimati',
    viewport: SMALL_SCREEN,
  });
  const { page } = phone;
  await expect(page.getByRole('main')).toContainText('4 weeksCurrent streak');
  await expect(
    page.getByRole('img', { name: /70 chips and 4 check-ins/ }),
  ).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('progress-small');
  await page.getByRole('button', { name: 'Show as a list' }).tap();
  await expect(page.getByRole('main')).toContainText(
    'Week of 22 Mar25 chips, 1 check-in',
  );
});
