import {
  checkInItem,
  claimItem,
  makePathway,
  onNow,
  tickItem,
} from '../../../testing/check-in-steps';
import { balanceOf } from '../../../testing/shop-steps';
import { startTestApi } from '../../../testing/test-api';
import { audit } from '../../audit/audit';

const ROUNDS = 8;

let api;
beforeAll(async () => {
  api = await startTestApi({ postgres: true });
});
afterEach(async () => expect(await audit(api.db)).toEqual([]));
afterAll(() => api.stop());

const atOnce = async (member, items) =>
  (await Promise.all(items.map((item) => api.sync(member, item)))).flat();

test('of two check-ins at once, one is accepted and one is a duplicate; a replay pays nothing more', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const [member, venue] = [await api.make.member(), await onNow(api)];
    const items = [checkInItem(api, venue), checkInItem(api, venue)];
    const results = await atOnce(member, [...items, ...items]);
    expect(new Set(results.map(({ rejectCode }) => rejectCode))).toEqual(
      new Set([null, 'duplicate']),
    );
    expect(results.slice(2)).toEqual(results.slice(0, 2));
    expect(await balanceOf(api, member)).toBe(10);
  }
});

test('two staff confirming while the position syncs pay once', async () => {
  const staff = await api.make.staff();
  for (let round = 0; round < ROUNDS; round++) {
    const [member, venue] = [
      await api.make.member(),
      await onNow(api, { partnerId: staff.partnerId }),
    ];
    const [{ id }] = await api.sync(member, claimItem(api, venue));
    const confirm = async () =>
      (await api.as(staff).post(`/partner/check-ins/${id}/confirm`)).status;
    const [one, other, [synced]] = await Promise.all([
      confirm(),
      confirm(),
      api.sync(member, checkInItem(api, venue)),
    ]);
    expect([one, other].sort()).toEqual(
      synced.status === 'accepted' ? [409, 409] : [200, 409],
    );
    expect(await balanceOf(api, member)).toBe(10);
  }
});

test('a crowd at one event is all paid', async () => {
  const venue = await onNow(api);
  const crowd = await Promise.all(
    Array.from({ length: 60 }, () => api.make.member()),
  );
  const results = await Promise.all(
    crowd.map((member) => api.sync(member, checkInItem(api, venue))),
  );
  expect(
    results.flat().filter(({ award }) => award?.chips === 10),
  ).toHaveLength(60);
});

test("a milestone's last two tasks, done at once, pay its bonus once", async () => {
  const { taskIds } = await makePathway(api, ['manual', 'animals']);
  for (let round = 0; round < ROUNDS; round++) {
    const [member, venue] = [
      await api.make.member(),
      await onNow(api, { tags: ['animals'] }),
    ];
    await atOnce(member, [
      tickItem(api, taskIds[0]),
      checkInItem(api, venue),
      tickItem(api, taskIds[0]),
    ]);
    expect(await balanceOf(api, member)).toBe(30);
  }
});
