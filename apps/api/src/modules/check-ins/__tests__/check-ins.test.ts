import { DAY_MS, HOUR_MS, MINUTE_MS } from '@yvo/rules';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { checkIns } from '../../../database/schema/check-ins';
import { checkInItem, northOf, onNow } from '../../../testing/check-in-steps';
import { balanceOf } from '../../../testing/shop-steps';
import { startTestApi } from '../../../testing/test-api';

let api, member;
beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  api.clock.reset();
  member = await api.make.member();
});
afterAll(() => api.stop());

const send = async (venue, values) =>
  (await api.sync(member, checkInItem(api, venue, values)))[0];
const stored = async (id) =>
  (await api.db.orm.select().from(checkIns).where(eq(checkIns.id, id)))[0];
const notices = async (type) =>
  (await api.pull(member, 'notifications')).filter((one) => one.type === type);
const streak = async () => (await api.pull(member, 'progress'))[0].streakWeeks;

/** Checks in at `time`, and syncs then or at `syncedAt`. */
async function attend(time, syncedAt = time) {
  api.clock.moveTo(syncedAt);
  return send(
    await api.make.opportunity({ startAt: new Date(time).toISOString() }),
    { capturedAt: time },
  );
}

test('the same check-in sent twice is accepted both times and pays once', async () => {
  const friend = await api.make.member();
  await api.make.friends(member, friend);
  const venue = await onNow(api);
  const item = checkInItem(api, venue, northOf(venue, 80));
  const [first] = await api.sync(member, item);
  expect(first).toMatchObject({
    status: 'accepted',
    award: { chips: 10, streakWeeks: 1, milestones: [] },
  });
  expect(await api.sync(member, item)).toEqual([first]);
  expect(await api.pull(member, 'ledger')).toMatchObject([
    { delta: 10, reason: 'checkin', refId: item.id },
  ]);
  expect((await api.as(friend).get('/feed')).body.items).toMatchObject([
    { type: 'checked_in', refId: venue.id },
  ]);
  expect((await send(venue)).rejectCode).toBe('duplicate');
});

test('a friend who is connected hears of it at once', async () => {
  const friend = await api.make.member();
  await api.make.friends(member, friend);
  const { events, settled } = await api.connect(friend);
  const venue = await onNow(api);
  await send(venue);
  await settled();
  expect(events).toMatchObject([
    ['activity', { items: [{ type: 'checked_in', refId: venue.id }] }],
  ]);
});

test('a refusal pays nothing, keeps no position and does not block a new attempt', async () => {
  const venue = await onNow(api);
  const refused = await send(venue, northOf(venue, 2000));
  expect(refused.rejectCode).toBe('too_far');
  expect(await stored(refused.id)).toMatchObject({ lat: null, lng: null });
  expect(await balanceOf(api, member)).toBe(0);
  expect((await send(venue, { id: refused.id })).rejectCode).toBe('too_far');
  expect((await send(venue)).status).toBe('accepted');
});

test('bad items never hold up those behind them, and unvetted events stay unnamed', async () => {
  const venue = await onNow(api);
  const taken = checkInItem(api, venue);
  await api.sync(await api.make.member(), taken);
  const results = await api.sync(
    member,
    checkInItem(api, venue, { lat: 'north' }),
    taken,
    checkInItem(api, { ...venue, id: randomUUID() }),
    checkInItem(
      api,
      await onNow(api, { status: 'pending', title: 'Unvetted' }),
    ),
    checkInItem(api, venue, { mocked: true }),
    checkInItem(api, venue, { capturedAt: '9999-01-01T00:00:00Z' }),
    checkInItem(api, venue, { accuracyM: null }),
  );
  expect(results.map(({ rejectCode }) => rejectCode)).toEqual([
    'invalid',
    'invalid',
    'cancelled',
    'cancelled',
    'not_allowed',
    'outside_window',
    null,
  ]);
  expect(JSON.stringify(await api.pull(member, 'checkIns'))).not.toContain(
    'Unvetted',
  );
  await api.as(member).get(`/check-ins/${taken.id}`).expect(404);
});

test('staff cannot check in to their own events', async () => {
  member = await api.make.staff();
  expect(
    (await send(await onNow(api, { partnerId: member.partnerId }))).rejectCode,
  ).toBe('not_allowed');
});

test('a refusal on a later sync is told, and stays with its reason', async () => {
  const { id } = await send(await onNow(api, { status: 'cancelled' }), {
    capturedAt: api.clock.iso(-5 * MINUTE_MS),
  });
  expect(await notices('notice')).toMatchObject([
    { body: expect.stringContaining('cancelled'), target: `/check-in/${id}` },
  ]);
  expect((await api.as(member).get(`/check-ins/${id}`)).body).toMatchObject({
    status: 'rejected',
    rejectCode: 'cancelled',
  });
});

test('impossible travel is paid, and flags both check-ins', async () => {
  const first = await send(await onNow(api));
  const nextDoor = await send(await onNow(api, northOf(api.make.town, 120)));
  expect((await stored(nextDoor.id)).flaggedAt).toBeNull();
  const far = await send(await onNow(api, northOf(api.make.town, 300_000)));
  expect(await balanceOf(api, member)).toBe(30);
  for (const { id } of [first, far])
    expect((await stored(id)).flaggedAt).toEqual(expect.any(String));
});

test('coordinates are erased by the 30th day', async () => {
  const { id } = await send(await onNow(api));
  api.clock.advance(29 * DAY_MS);
  await api.runJobs();
  expect((await stored(id)).lat).toBe(41.88);
  api.clock.advance(DAY_MS - HOUR_MS / 2);
  await api.runJobs();
  expect(await stored(id)).toMatchObject({
    lat: null,
    lng: null,
    accuracyM: null,
    status: 'accepted',
  });
});

test.each([
  [['2026-12-22', '2026-12-29', '2027-01-02', '2027-01-05'], 3],
  [['2026-12-22', '2027-01-05'], 1],
])('check-ins on %j make a streak of %d', async (days, weeks) => {
  for (const day of days) await attend(`${day}T18:00:00Z`);
  expect(await streak()).toBe(weeks);
});

test('Sunday evening at the venue counts in that week, though synced on Monday', async () => {
  await attend('2027-01-10T20:00:00-06:00', '2027-01-11T15:00:00Z');
  const [{ weeks }] = await api.pull(member, 'progress');
  expect(weeks.slice(-2)).toEqual([
    { weekStart: '2027-01-04', chips: 10, checkIns: 1 },
    { weekStart: '2027-01-11', chips: 0, checkIns: 0 },
  ]);
  api.clock.moveTo('2027-01-17T23:30:00-06:00');
  expect(await streak()).toBe(1);
  api.clock.advance(HOUR_MS);
  expect(await streak()).toBe(0);
});

test('a late sync joins two runs, and the notice is sent once', async () => {
  for (const day of ['01', '08', '22'])
    await attend(`2027-02-${day}T18:00:00Z`);
  expect(await streak()).toBe(1);
  const late = await attend('2027-02-20T18:00:00Z', '2027-02-23T18:00:00Z');
  expect(late.award.streakWeeks).toBe(4);
  await attend('2027-02-24T18:00:00Z');
  await attend('2027-03-01T18:00:00Z');
  expect(await notices('streak')).toMatchObject([{ title: '4-week streak' }]);
});
