import { links } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import {
  checkInItem,
  claimItem,
  northOf,
  onNow,
} from '../../../testing/check-in-steps';
import { startTestApi } from '../../../testing/test-api';

let api, member;
beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  member = await api.make.member();
});
afterAll(() => api.stop());

const send = async (item) => (await api.sync(member, item))[0];
const tooFar = (venue) => send(checkInItem(api, venue, northOf(venue, 2000)));

test('a waiting claim that lapses with a cancellation is told, once', async () => {
  const staff = await api.make.staff();
  const venue = await onNow(api, { partnerId: staff.partnerId });
  const { id } = await send(claimItem(api, venue));
  const elsewhere = await send(claimItem(api, await onNow(api)));
  await api
    .as(staff)
    .post(`/partner/opportunities/${venue.id}/cancel`)
    .expect(200);
  const told = [
    {
      type: 'notice',
      body: 'Riverbank clean-up: This opportunity was cancelled.',
      target: links.checkIn(id),
    },
  ];
  expect(await api.pull(member, 'notifications')).toMatchObject(told);
  api.clock.advance(2 * MINUTE_MS);
  await api.runJobs();
  expect(await api.pull(member, 'notifications')).toMatchObject(told);
  expect(
    (await api.as(member).get(`/check-ins/${elsewhere.id}`)).body.status,
  ).toBe('pending');
});

test('a refusal is told however soon it comes, unless the member is already checked in', async () => {
  const venue = await onNow(api);
  const { id } = await tooFar(venue);
  await send(checkInItem(api, venue));
  expect((await send(checkInItem(api, venue))).rejectCode).toBe('duplicate');
  expect(await api.pull(member, 'notifications')).toMatchObject([
    { body: expect.stringContaining('too far'), target: links.checkIn(id) },
  ]);
});

test('refused and waiting check-ins stay in the mirror behind 50 newer ones, unless made good', async () => {
  const madeGood = await onNow(api);
  await tooFar(madeGood);
  await send(checkInItem(api, madeGood));
  const refused = await tooFar(await onNow(api));
  const waiting = await send(claimItem(api, await onNow(api)));
  api.clock.advance(MINUTE_MS);
  for (let n = 0; n < 50; n++) await send(checkInItem(api, await onNow(api)));

  expect((await api.pull(member, 'checkIns')).slice(50)).toMatchObject([
    { id: waiting.id, status: 'pending' },
    { id: refused.id, rejectCode: 'too_far' },
  ]);
}, 60_000);
