import { sql } from 'drizzle-orm';
import { startTestApi } from '../../../testing/test-api';

let api;
beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.stop());

const year = new Date().getUTCFullYear();
const profile = {
  handle: 'river',
  displayName: 'River',
  birthYear: year - 16,
  homeLat: 41.85003,
  homeLng: -87.65005,
  radiusKm: 10,
  interestTags: ['arts'],
};

const signUp = async (contact) =>
  (
    await api
      .as()
      .post('/auth/verify')
      .send({ contact, code: '123456' })
      .expect(200)
  ).body;

test('a new account sets up a profile, typed as people type it', async () => {
  const account = await signUp('new@example.org');
  expect(account.isNewProfile).toBe(true);
  await api.as(account).post('/sync').send({ items: [] }).expect(403);

  const typed = {
    ...profile,
    handle: ' @River_One ',
    displayName: ' Zoë ',
    radiusKm: '10',
    interestTags: ['Arts', 'arts'],
    role: 'moderator',
  };
  const { body } = await api
    .as(account)
    .put('/me/profile')
    .send(typed)
    .expect(200);

  expect(body).toMatchObject({
    handle: 'river_one',
    displayName: 'Zoë',
    radiusKm: 10,
    interestTags: ['arts'],
    role: 'youth',
    balance: 0,
    homeLat: 41.85,
    homeLng: -87.65,
  });
  expect(await api.pull(account, 'me')).toEqual([body]);
  expect((await signUp(' NEW@example.org ')).isNewProfile).toBe(false);
});

test('a handle is unique in any case', async () => {
  await api.make.member({ handle: 'taken' });
  const { body } = await api
    .as(await signUp('second@example.org'))
    .put('/me/profile')
    .send({ ...profile, handle: 'TAKEN' })
    .expect(409);
  expect(body).toMatchObject({
    code: 'handle_taken',
    fields: { handle: expect.any(String) },
  });
});

test('a member cannot change their birth year, or start with one in the future', async () => {
  const member = await api.make.member({ birthYear: year - 12 });
  await api.as(member).put('/me/profile').send(profile).expect(409);
  expect((await api.as(member).get('/me')).body.birthYear).toBe(year - 12);

  const { body } = await api
    .as(await signUp('future@example.org'))
    .put('/me/profile')
    .send({ ...profile, birthYear: year + 1 })
    .expect(400);
  expect(Object.keys(body.fields)).toEqual(['birthYear']);
});

test.each([
  [13, false],
  [14, true],
])('born %i years ago: social features %s', async (years, socialEnabled) => {
  const member = await api.make.member({ birthYear: year - years });
  expect((await api.as(member).get('/me')).body.socialEnabled).toBe(
    socialEnabled,
  );
});

test('settings change one switch at a time and reach the other device', async () => {
  const member = await api.make.member({ chips: 120 });
  const otherDevice = await api.connect(member);
  await api
    .as(member)
    .patch('/me/settings')
    .send({ pushOptIn: { streak: false } })
    .expect(200);
  const { body } = await api
    .as(member)
    .patch('/me/settings')
    .send({ sharing: { redeemed: false }, radiusKm: 30 })
    .expect(200);

  expect(body).toMatchObject({
    balance: 120,
    radiusKm: 30,
    pushOptIn: { streak: false, milestone: true },
    sharing: { redeemed: false, interested: true },
  });
  await otherDevice.settled();
  expect(otherDevice.events).toContainEqual([
    'changed',
    { collections: expect.arrayContaining(['me']) },
  ]);
});

test('only a reward in the shop can be a goal', async () => {
  const member = await api.make.member();
  const [live, unvetted] = [
    await api.make.reward(),
    await api.make.reward({ status: 'pending' }),
  ];
  await api
    .as(member)
    .patch('/me/settings')
    .send({ goalRewardId: unvetted.id })
    .expect(400);
  expect(
    (await api.as(member).patch('/me/settings').send({ goalRewardId: live.id }))
      .body.goalRewardId,
  ).toBe(live.id);
  expect(
    (await api.as(member).patch('/me/settings').send({ goalRewardId: null }))
      .body.goalRewardId,
  ).toBeNull();
});

test.each([
  ['Zoë Sample', /^zoe_\d{5}$/],
  ['李明', /^spark_\d{5}$/],
])('suggests a handle for %s', async (name, handle) => {
  const { body } = await api
    .as(await api.make.member())
    .get('/handles/suggestion')
    .query({ name })
    .expect(200);
  expect(body.handle).toMatch(handle);
});

test('suggests a longer number once a name has used up the short ones', async () => {
  await api.db.orm.execute(sql`
    insert into users (handle, created_at) select 'sam_' || n, now() from generate_series(10000, 99999) n`);
  const { body } = await api
    .as(await api.make.member())
    .get('/handles/suggestion')
    .query({ name: 'Sam' })
    .expect(200);
  expect(body.handle).toMatch(/^sam_\d{6}$/);
});
