import { DAY_MS } from '@yvo/rules';
import { eq } from 'drizzle-orm';
import { decisions } from '../../../database/schema/moderation';
import {
  checkInItem,
  claimItem,
  northOf,
  onNow,
} from '../../../testing/check-in-steps';
import { balanceOf } from '../../../testing/shop-steps';
import { startTestApi } from '../../../testing/test-api';

let api, staff, member, venue;
beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  api.clock.reset();
  [staff, member] = [await api.make.staff(), await api.make.member()];
  venue = await onNow(api, { partnerId: staff.partnerId });
});
afterAll(() => api.stop());

const claim = async (who = member) =>
  (await api.sync(who, claimItem(api, venue)))[0];
const decide = (id, decision, who = staff) =>
  api.as(who).post(`/partner/check-ins/${id}/${decision}`);
const list = (query = '', who = staff) =>
  api.as(who).get(`/partner/opportunities/${venue.id}/check-ins${query}`);

test('a claim pays once, when staff confirm it', async () => {
  api.clock.advance(3 * DAY_MS);
  const { id, status } = await claim();
  expect([status, (await claim()).rejectCode]).toEqual([
    'accepted',
    'duplicate',
  ]);
  expect(await balanceOf(api, member)).toBe(0);
  expect(await api.pull(staff, 'notifications')).toMatchObject([
    { title: 'Attendance to confirm' },
  ]);
  await decide(id, 'confirm').expect(200);
  await decide(id, 'confirm').expect(409);
  await decide(id, 'decline').expect(409);
  expect(await balanceOf(api, member)).toBe(10);
  expect(await api.pull(member, 'serviceRecord')).toMatchObject([
    { method: 'staff', capturedAt: venue.endAt },
  ]);
  expect(await api.pull(member, 'notifications')).toMatchObject([
    { title: 'Staff confirmed you were there' },
  ]);
  expect(
    await api.db.orm
      .select()
      .from(decisions)
      .where(eq(decisions.subjectId, id)),
  ).toMatchObject([{ action: 'attendance_confirmed', actorId: staff.id }]);
});

test('a declined claim is told to the member and pays nothing', async () => {
  await decide((await claim()).id, 'decline').expect(200);
  expect(await api.pull(member, 'notifications')).toMatchObject([
    { body: expect.stringContaining("couldn't confirm") },
  ]);
  expect(await balanceOf(api, member)).toBe(0);
  expect((await list()).body.items).toEqual([]);
});

test('a claim is too late after 7 days, and lapses with a cancellation', async () => {
  api.clock.advance(8 * DAY_MS);
  expect((await claim()).rejectCode).toBe('outside_window');
  api.clock.reset();
  const { id } = await claim();
  await api
    .as(staff)
    .post(`/partner/opportunities/${venue.id}/cancel`)
    .expect(200);
  await decide(id, 'confirm').expect(409);
  expect((await api.as(member).get(`/check-ins/${id}`)).body.rejectCode).toBe(
    'cancelled',
  );
  expect((await list()).body).toMatchObject({
    items: [],
    counts: { waiting: 0 },
  });
});

test("another organisation's staff see and decide nothing", async () => {
  const [{ id }, other] = [await claim(), await api.make.staff()];
  await list('', other).expect(404);
  await list('/csv', other).expect(404);
  await decide(id, 'confirm', other).expect(404);
  await list('', member).expect(403);
});

test('the list pages, filters, and shows only a name and handle', async () => {
  const [claimant, gone] = [await api.make.member(), await api.make.member()];
  await api.sync(
    member,
    checkInItem(api, venue),
    checkInItem(api, await onNow(api, northOf(venue, 300_000))),
  );
  await claim(claimant);
  await api.sync(gone, checkInItem(api, venue));
  await api.as(gone).delete('/me');
  const { body } = await list('?limit=1');
  expect(body.counts).toEqual({ accepted: 2, waiting: 1, flagged: 1 });
  expect(body.items).toEqual([
    {
      id: expect.any(String),
      handle: member.handle,
      displayName: member.displayName,
      method: 'location',
      status: 'accepted',
      capturedAt: expect.any(String),
      flagged: true,
    },
  ]);
  const handles = async (query) =>
    (await list(query)).body.items.map(({ handle }) => handle);
  expect(await handles(`?cursor=${body.nextCursor}`)).toEqual([
    claimant.handle,
  ]);
  expect(await handles('?view=waiting')).toEqual([claimant.handle]);
  expect(await handles('?view=flagged')).toEqual([member.handle]);
});

test('the CSV keeps names as text', async () => {
  await api.sync(
    await api.make.member({ displayName: '=1+1, "Zoë"' }),
    checkInItem(api, venue),
  );
  const { text } = await list('/csv').expect('Content-Type', /text\/csv/);
  expect(text.split('\r\n')[1]).toMatch(
    /^"'=1\+1, ""Zoë""",".+","[\d-]{10} \d\d:\d\d","Location","No"$/,
  );
});
