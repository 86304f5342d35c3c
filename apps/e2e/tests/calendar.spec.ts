import { links } from '@yvo/contract';
import { DAY_MS } from '@yvo/rules';
import { swipe } from '../../api/src/modules/swipes/__tests__/swipe-items';
import { openTab, press } from '../support/cards';
import { SMALL_SCREEN, type Phone } from '../support/phone';
import { expect, test } from '../support/test';

const entry = ({ page }: Phone, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}\\.`) });

test('the list holds interests and check-ins, removes an interest offline, and loses what is cancelled', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member({ chips: 10 });
  const partner = await api.make.partner();
  const make = (title: string, days: number) =>
    api.make.opportunity({
      title,
      partnerId: partner.id,
      startsInMs: days * DAY_MS,
    });
  const cancelled = await make('Book swap', 3);
  await api.sync(
    member,
    swipe(await make('Tree planting', 1)),
    swipe(cancelled),
    swipe(await make('Choir', 2), 'pass'),
  );
  const phone = await openPhone({ as: member, path: links.calendar });
  await expect(entry(phone, 'Tree planting')).toBeVisible();
  await expect(entry(phone, 'Earlier shift')).toContainText('Checked in');
  await expect(entry(phone, 'Choir')).toBeHidden();
  await phone.expectAccessible();
  await phone.screenshot('calendar-list');

  await api
    .as(await api.make.staff(partner))
    .post(`/partner/opportunities/${cancelled.id}/cancel`)
    .expect(200);
  await expect(entry(phone, 'Book swap')).toBeHidden();
  await expect(
    phone.page.getByRole('button', { name: 'Notifications, 1 unread' }),
  ).toBeVisible();

  await phone.goOffline();
  await press(phone, 'Remove interest in Tree planting');
  await expect(entry(phone, 'Tree planting')).toBeHidden();
  await phone.page.getByText('Tap here to put it back').click();
  await press(phone, 'Remove interest in Tree planting');
  await phone.goOnline();
  await expect
    .poll(async () => (await api.as(member).get('/calendar')).body.items)
    .toEqual([]);
});

test("the month puts an evening on the venue's date, whatever the phone's zone", async ({
  api,
  openPhone,
}) => {
  api.clock.moveTo('2027-03-10T18:00:00Z');
  const member = await api.make.member();
  const evening = await api.make.opportunity({
    title: 'Night hike',
    startAt: '2027-04-01T01:00:00.000Z',
  });
  const weekend = await api.make.opportunity({
    title: 'Camp',
    startAt: '2027-04-03T15:00:00.000Z',
    endAt: '2027-04-04T20:00:00.000Z',
  });
  await api.sync(
    member,
    swipe(evening, 'interest', api.clock.iso()),
    swipe(weekend, 'interest', api.clock.iso()),
  );
  const phone = await openPhone({
    as: member,
    path: links.calendar,
    viewport: SMALL_SCREEN,
    timezoneId: 'Europe/Paris',
  });
  await expect(entry(phone, 'Night hike')).toContainText(
    'Wed 31 Mar 20:00 to 22:00',
  );

  await openTab(phone, 'Month');
  await press(phone, '31 Mar 2027, 1 opportunity');
  await expect(entry(phone, 'Night hike')).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('calendar-month');
  await press(phone, 'Next month');
  await expect(phone.page.getByText('Nothing on 1 Apr 2027.')).toBeVisible();
  await press(phone, '4 Apr 2027, 1 opportunity');
  await expect(entry(phone, 'Camp')).toBeVisible();
});

test('the list pages back past the check-ins that the phone keeps', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  await api.make.chips(member, 1);
  await api.make.chips(member, 65 * 100);
  const phone = await openPhone({ as: member, path: links.calendar });
  const oldest = phone.page.getByRole('button', { name: /\. 1 chip\./ });
  await entry(phone, 'Earlier shift').first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(oldest).toBeVisible({ timeout: 500 });
  }).toPass();
});
