import { eq } from 'drizzle-orm';
import { users } from '../../../database/schema/accounts';
import { checkIns } from '../../../database/schema/check-ins';
import {
  checkInItem,
  claimItem,
  makePathway,
  northOf,
  onNow,
  tickItem,
} from '../../../testing/check-in-steps';
import { overtake } from '../../../testing/overtake';
import { balanceOf } from '../../../testing/shop-steps';
import { startTestApi } from '../../../testing/test-api';
import { audit } from '../../audit/audit';
import { PathwayProgress } from '../../pathways/pathway-progress';
import { CheckInsService } from '../check-ins.service';
import { SyncService } from '../../sync/sync.service';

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

test('members who check in at the same moment each get their own answer', async () => {
  const visits = await Promise.all(
    Array.from({ length: 30 }, async (_, n) => ({
      member: await api.make.member(),
      venue: await onNow(api, {
        chipValue: n + 1,
        status: n % 3 ? 'published' : 'pending',
      }),
    })),
  );
  const results = await Promise.all(
    visits.map(({ member, venue }) =>
      api.sync(member, checkInItem(api, venue)),
    ),
  );
  expect(
    results.flat().map(({ award, rejectCode }) => award?.chips ?? rejectCode),
  ).toEqual(visits.map((_, n) => (n % 3 ? n + 1 : 'cancelled')));
});

// Straight to the service, so that they are sure to share one write.
const together = async (...visits) =>
  (
    await Promise.all(
      visits.map(([member, item]) =>
        api.app.get(SyncService).apply(member, [item]),
      ),
    )
  ).flatMap(({ results }) => results);

test("one member's two check-ins far apart, in one write, are both paid and flagged", async () => {
  const member = await api.make.member();
  const venues = [
    await onNow(api),
    await onNow(api, northOf(api.make.town, 300_000)),
  ];
  await together(...venues.map((venue) => [member, checkInItem(api, venue)]));
  expect(
    await api.db.orm
      .select()
      .from(checkIns)
      .where(eq(checkIns.userId, member.id)),
  ).toMatchObject(
    venues.map(() => ({ status: 'accepted', flaggedAt: expect.any(String) })),
  );
});

test('a taken id costs the others in its write nothing', async () => {
  const venue = await onNow(api);
  const taken = checkInItem(api, venue);
  await api.sync(await api.make.member(), taken);
  expect(
    await together(
      [await api.make.member(), taken],
      [await api.make.member(), checkInItem(api, venue)],
    ),
  ).toMatchObject([{ rejectCode: 'invalid' }, { award: { chips: 10 } }]);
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

describe('a check-in that is overtaken between its read and its write', () => {
  let member, venue, item;
  beforeEach(async () => {
    member = await api.make.member();
    venue = await onNow(api, { tags: ['arts'] });
    item = checkInItem(api, venue);
  });

  const overtakenBy = (change) =>
    overtake(
      api,
      member,
      () =>
        api
          .as(member)
          .post('/sync')
          .send({ items: [item] })
          .then(({ body }) => body),
      change,
    );
  const answering = (other) => (tx) =>
    api.app.get(CheckInsService).answer(tx, member, other);

  test('is a duplicate after another to the same event', async () => {
    const { results } = await overtakenBy(answering(checkInItem(api, venue)));
    expect(results).toMatchObject([{ rejectCode: 'duplicate' }]);
    expect(await balanceOf(api, member)).toBe(10);
  });

  test('is flagged after another far away', async () => {
    const far = await onNow(api, northOf(venue, 300_000));
    await overtakenBy(answering(checkInItem(api, far)));
    const [stored] = await api.db.orm
      .select()
      .from(checkIns)
      .where(eq(checkIns.id, item.id));
    expect(stored).toMatchObject({
      status: 'accepted',
      flaggedAt: expect.any(String),
    });
  });

  test('settles a new "I was there"', async () => {
    const claim = claimItem(api, venue);
    await overtakenBy(answering(claim));
    expect(
      (await api.as(member).get(`/check-ins/${claim.id}`)).body,
    ).toMatchObject({ rejectCode: 'duplicate' });
  });

  test('pays the bonus after a tick left it the last task', async () => {
    const { taskIds } = await makePathway(api, ['manual', 'arts']);
    await overtakenBy((tx) =>
      api.app.get(PathwayProgress).tick(tx, member.id, { taskId: taskIds[0] }),
    );
    expect(await balanceOf(api, member)).toBe(30);
  });

  test('is not stored after a suspension', async () => {
    const reply = await overtakenBy((tx) =>
      tx.orm
        .update(users)
        .set({ suspendedAt: api.clock.iso() })
        .where(eq(users.id, member.id)),
    );
    expect(reply).toMatchObject({ code: 'signed_out' });
    expect(
      await api.db.orm.$count(checkIns, eq(checkIns.userId, member.id)),
    ).toBe(0);
  });
});
