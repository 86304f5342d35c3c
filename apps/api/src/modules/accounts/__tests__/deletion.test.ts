import { DAY_MS, MINUTE_MS } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { everythingStored } from '../../../testing/everything-stored';
import { startTestApi } from '../../../testing/test-api';
import { audit } from '../../audit/audit';
import { swipe } from '../../swipes/__tests__/swipe-items';

const PERSONAL = {
  authId: 'leaving@example.org',
  handle: 'leaving_now',
  displayName: 'Zuzanna Leaving',
  homeLat: 41.8712345,
  homeLng: -87.6312345,
  homeName: 'Leavington',
};
const POSITION = { lat: 41.8801234, lng: -87.6301234 };
const TRACES = [...Object.values(PERSONAL), ...Object.values(POSITION)].map(
  String,
);

let api, member, friend, wanted, reward, link;
beforeAll(async () => {
  api = await startTestApi();
  member = await api.make.member({ ...PERSONAL, chips: 50 });
  friend = await api.make.member();
  const [asked, blocker] = [await api.make.member(), await api.make.member()];
  await api.make.friends(member, friend);
  await api.make.friends(member, blocker);
  wanted = await api.make.opportunity();
  reward = await api.make.reward({ stock: 1 });
  const onNow = await api.make.opportunity({ startsInMs: -10 * MINUTE_MS });

  await api.sync(member, swipe(wanted), {
    kind: 'checkin',
    opportunityId: onNow.id,
    ...POSITION,
    capturedAt: api.clock.iso(),
  });
  await api
    .as(member)
    .post('/redemptions')
    .send({ id: randomUUID(), rewardId: reward.id, cost: 30 })
    .expect(201);
  await api
    .as(member)
    .post('/friendships')
    .send({ handle: asked.handle })
    .expect(201);
  await api
    .as(blocker)
    .post('/reports')
    .send({ userId: member.id, text: `${member.displayName} was rude` })
    .expect(201);
  await api.as(blocker).post('/blocks').send({ userId: member.id }).expect(201);
  link = await api.connect(member);
});
afterAll(() => api.stop());

const tracesLeft = async () => {
  const stored = JSON.stringify(await everythingStored(api.db));
  return TRACES.filter((trace) => stored.includes(trace));
};

test('deletion hides the member, ends their sessions, withdraws their interests and cancels their codes', async () => {
  expect(await tracesLeft()).toEqual(TRACES);
  expect((await api.as(friend).get('/feed')).body.items).toHaveLength(3);
  const closed = once(link.socket, 'disconnect');

  const { body } = await api.as(member).delete('/me').expect(200);
  expect(body).toMatchObject({ id: member.id, balance: 60 });

  await closed;
  await api.as(member).get('/me').expect(401);
  expect((await api.as(friend).get('/feed')).body.items).toEqual([]);
  expect(await api.pull(friend, 'friendships')).toEqual([]);
  expect(
    (await api.as(friend).get(`/opportunities/${wanted.id}`)).body,
  ).toMatchObject({ interestCount: 0, friendsInterested: [] });
  expect(await api.pull(friend, 'rewards')).toMatchObject([
    { id: reward.id, stock: 1 },
  ]);
});

test('signing in again starts an empty account, and the handle is free only after erasure', async () => {
  const { body: again } = await api
    .as()
    .post('/auth/verify')
    .send({ contact: member.contact, code: '123456' })
    .expect(200);
  expect((await api.as(again).get('/me')).body).toMatchObject({
    hasProfile: false,
    balance: 0,
  });
  const profile = {
    handle: member.handle,
    displayName: 'Someone',
    birthYear: 2010,
    homeLat: 1,
    homeLng: 1,
    radiusKm: 5,
    interestTags: [],
  };
  await api.as(again).put('/me/profile').send(profile).expect(409);
  await api.as(again).delete('/me').expect(200);

  api.clock.advance(29 * DAY_MS);
  await api.runJobs();

  expect(await tracesLeft()).toEqual([]);
  expect(await audit(api.db)).toEqual([]);
  expect(
    await api.db.orm.execute(
      sql`select sum(delta) as total from chip_ledger where user_id = ${member.id}`,
    ),
  ).toEqual([{ total: 60 }]);
  await api
    .as(friend)
    .put('/me/profile')
    .send({ ...profile, birthYear: friend.birthYear })
    .expect(200);
});
