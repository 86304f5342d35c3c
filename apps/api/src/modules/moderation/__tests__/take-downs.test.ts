import { API_PREFIX } from '@yvo/contract';
import { HOUR_MS, MINUTE_MS } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { readFile } from 'node:fs/promises';
import {
  checkInItem,
  claimItem,
  tickItem,
} from '../../../testing/check-in-steps';
import {
  everythingReadable,
  placesShowing,
} from '../../../testing/everything-readable';
import {
  askToRedeem,
  atCounter,
  balanceOf,
  redeem,
} from '../../../testing/shop-steps';
import { png, StaffSteps } from '../../../testing/staff-steps';
import { startTestApi } from '../../../testing/test-api';
import { TakeDownSweep } from '../take-downs/take-down-sweep';

const MARK = 'UNSAFE';
const WORDS = { title: `${MARK} title`, description: `${MARK} text` };
const PIN = { lat: 41.881234, lng: -87.631234 };
const VENUE = { ...WORDS, ...PIN, address: `${MARK} street` };
const SECRETS = [MARK, String(PIN.lat), String(PIN.lng), 'Private reason'];

let api, steps, member, friend;
beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  steps = await StaffSteps.start(api);
  member = await api.make.member({ chips: 100, interestTags: ['outdoors'] });
  friend = await api.make.member({ chips: 30 });
  await api.make.friends(member, friend);
});
afterAll(() => api.stop());

const takeDown = (kind, { id }) => steps.takeDown(kind, id, 'Private reason.');
const noticesOf = (account) => api.pull(account, 'notifications');
const showingIt = async (account, ...records) =>
  placesShowing(
    await everythingReadable(
      api,
      account,
      records.map(({ id }) => id),
      { text: 'unsafe' },
    ),
    SECRETS,
  );
const swipe = (account, { id }) =>
  api.sync(account, {
    kind: 'swipe',
    opportunityId: id,
    direction: 'interest',
    createdAt: api.clock.iso(),
  });

async function aMinuteOn() {
  api.clock.advance(MINUTE_MS + 1000);
  await api.runJobs();
}

describe('an opportunity', () => {
  // First, since the migration expects no take-downs of the new kind.
  test('that was taken down before the upgrade is blanked by it', async () => {
    const venue = await api.make.opportunity({
      ...VENUE,
      partnerId: steps.staff.partnerId,
      startsInMs: 0,
    });
    await api.sync(member, checkInItem(api, venue));
    await api.db.orm.execute(
      sql`update opportunities set status = 'cancelled', reject_reason = 'Private reason.' where id = ${venue.id}`,
    );
    const migration = await readFile(
      `${__dirname}/../../../../migrations/0006_take_downs_and_restocks.sql`,
      'utf8',
    );
    for (const step of migration.split('--> statement-breakpoint').slice(-3))
      await api.db.orm.execute(sql.raw(step));
    await aMinuteOn();
    expect(await showingIt(member, venue)).toEqual([]);
    expect(await steps.read('opportunity', venue.id)).toMatchObject(VENUE);
  }, 60_000);

  test('leaves none of its words or its place with members, whose history still adds up', async () => {
    const venue = await steps.publish('opportunity', {
      ...steps.opportunityInput(3 * HOUR_MS),
      ...VENUE,
    });
    await api.runJobs();
    for (const account of [member, friend]) await swipe(account, venue);
    api.clock.advance(2.75 * HOUR_MS);
    await api.runJobs();
    const [checkIn] = await api.sync(member, checkInItem(api, venue));
    await api.sync(friend, claimItem(api, venue));
    expect(await showingIt(member, venue, checkIn)).toEqual(
      expect.arrayContaining([
        '/feed',
        '/ledger',
        '/notifications',
        '/service-record/csv',
      ]),
    );

    await takeDown('opportunity', venue).expect(200);
    for (const account of [member, friend])
      expect(await showingIt(account, venue, checkIn)).toEqual([]);
    expect((await api.pull(member, 'ledger'))[0]).toMatchObject({
      title: 'Removed opportunity',
      delta: 10,
      balanceAfter: 110,
    });
    expect((await api.pull(member, 'serviceRecord'))[0]).toMatchObject({
      title: 'Removed opportunity',
      partnerName: 'Greenway Friends',
      serviceHours: 2,
    });
    await aMinuteOn();
    expect(await noticesOf(member)).toMatchObject([
      {
        title: 'An opportunity was removed',
        body: expect.stringMatching(/Greenway Friends.*Please don't go/),
      },
    ]);
    expect(await noticesOf(friend)).toContainEqual(
      expect.objectContaining({ title: "A check-in didn't count" }),
    );
    expect(await steps.read('opportunity', venue.id)).toMatchObject(VENUE);
    expect(
      (await api.as(steps.staff).get('/partner/venues')).body.items,
    ).toEqual([]);
  }, 60_000);

  test('cannot be shielded by its partner cancelling first', async () => {
    const venue = await steps.publish('opportunity', VENUE);
    await swipe(member, venue);
    await steps.act('opportunity', venue.id, 'cancel').expect(200);
    await takeDown('opportunity', venue).expect(200);
    expect(await showingIt(member, venue)).toEqual([]);
  }, 60_000);
});

describe('a reward', () => {
  test('has its unused codes refunded once, and leaves no words or picture', async () => {
    const imageUrl = (await steps.upload(png())).body.url;
    const reward = await steps.publish('reward', { ...WORDS, imageUrl });
    const [unused, used, refunded] = [
      await redeem(api, member, reward),
      await redeem(api, member, reward),
      await redeem(api, member, reward),
    ];
    const friends = await redeem(api, friend, reward);
    for (const { code } of [used, friends])
      await atCounter(api, steps.staff, 'verify', code).expect(200);
    await atCounter(api, steps.staff, 'cancel', refunded.code).expect(200);
    await api
      .as(member)
      .patch('/me/settings')
      .send({ goalRewardId: reward.id })
      .expect(200);
    await steps.act('reward', reward.id, 'pause').expect(200);

    await takeDown('reward', reward).expect(200);
    expect(await showingIt(member, reward, unused, used)).toEqual([]);
    await api.as().get(imageUrl.replace(API_PREFIX, '')).expect(404);
    await askToRedeem(api, member, reward).expect(404);
    await atCounter(api, steps.staff, 'verify', unused.code).expect(409);
    await aMinuteOn();
    expect([
      await balanceOf(api, member),
      await balanceOf(api, friend),
    ]).toEqual([70, 0]);
    expect((await noticesOf(member))[0]).toMatchObject({
      title: 'You got 30 chips back',
      body: expect.stringContaining('removed a reward from Greenway Friends'),
    });
    expect(await steps.read('reward', reward.id)).toMatchObject({
      ...WORDS,
      imageUrl,
    });
  }, 60_000);

  test('is refunded by the job when the server stopped before it could', async () => {
    const reward = await steps.publish('reward');
    await redeem(api, member, reward);
    jest.spyOn(api.app.get(TakeDownSweep), 'run').mockResolvedValueOnce();
    await takeDown('reward', reward).expect(200);
    expect(await balanceOf(api, member)).toBe(70);
    await aMinuteOn();
    expect(await balanceOf(api, member)).toBe(100);
  });

  test('leaves its picture to another reward that uses it', async () => {
    const imageUrl = (await steps.upload(png())).body.url;
    await steps.publish('reward', { imageUrl });
    await takeDown(
      'reward',
      await steps.publish('reward', { imageUrl }),
    ).expect(200);
    await api.as().get(imageUrl.replace(API_PREFIX, '')).expect(200);
  });
});

test('a pathway stops paying, and members keep the bonuses that they earned', async () => {
  const pathway = await steps.publish('pathway', {
    ...WORDS,
    milestones: [1, 2].map((n) => ({
      title: `${MARK} step ${n}`,
      chipBonus: 10,
      tasks: [{ title: `${MARK} task`, kind: 'manual' }],
    })),
  });
  const tick = async (at) =>
    (
      await api.sync(member, tickItem(api, pathway.milestones[at].tasks[0].id))
    )[0];
  await tick(0);

  await takeDown('pathway', pathway).expect(200);
  expect((await tick(1)).rejectCode).toBe('cancelled');
  await aMinuteOn();
  expect(await balanceOf(api, member)).toBe(110);
  expect(await showingIt(member, pathway)).toEqual([]);
  expect((await api.pull(member, 'progress'))[0].milestones).toMatchObject([
    { title: 'Removed milestone', pathwayTitle: 'Removed pathway', chips: 10 },
  ]);
  expect((await noticesOf(member))[0].title).toBe('A pathway was removed');
  expect(await noticesOf(friend)).toEqual([]);
  expect((await steps.read('pathway', pathway.id)).milestones).toEqual(
    pathway.milestones,
  );
}, 60_000);

test.each([
  ['opportunity', ['submit', 'cancel']],
  ['reward', ['resume', 'pause', 'restock']],
  ['pathway', []],
])(
  'a take-down is logged, told to the partner and final: %s',
  async (kind, actions) => {
    await takeDown(kind, await steps.submit(kind)).expect(409);
    const { id, title } = await steps.publish(kind);
    await steps.takeDown(kind, id, ' ').expect(400);
    await steps.edit(kind, id, { title: 'Waiting' }).expect(200);

    expect((await takeDown(kind, { id }).expect(200)).body).toMatchObject({
      title,
      status: 'cancelled',
      rejectReason: 'Private reason.',
      change: null,
    });
    await takeDown(kind, { id }).expect(409);
    await steps.approve(kind, id).expect(409);
    await steps.edit(kind, id, { title: 'Back again' }).expect(409);
    for (const action of actions)
      await steps.act(kind, id, action, { quantity: 1 }).expect(409);
    expect((await steps.create(kind, { id })).status).toBe('cancelled');
    expect((await noticesOf(steps.staff))[0]).toMatchObject({
      title: `Taken down: ${title}`,
      body: 'Private reason.',
    });
    expect((await steps.listed('decisions'))[0]).toMatchObject({
      action: `${kind}_taken_down`,
      actorId: steps.moderator.id,
      title,
      note: 'Private reason.',
    });
  },
);

test("a partner's listings are its approved rewards and pathways", async () => {
  const [reward, pathway] = [
    await steps.publish('reward'),
    await steps.publish('pathway'),
  ];
  await steps.act('reward', reward.id, 'pause').expect(200);
  await steps.submit('reward');
  await api.make.reward();
  await takeDown('pathway', await steps.publish('pathway')).expect(200);
  expect(
    await steps.listed(`partners/${reward.partnerId}/listings`, 1),
  ).toMatchObject([
    { kind: 'pathway', id: pathway.id, cost: null, paused: false },
    { kind: 'reward', id: reward.id, cost: 30, paused: true },
  ]);
});
