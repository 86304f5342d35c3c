import { LIMITS } from '@yvo/contract';
import { DAY_MS, HOUR_MS } from '@yvo/rules';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { partners, users } from '../../../database/schema/accounts';
import { opportunities } from '../../../database/schema/opportunities';
import { rewards } from '../../../database/schema/shop';
import { activityEvents } from '../../../database/schema/social';
import { jobRuns } from '../../../database/schema/system';
import { atCounter, redeem } from '../../../testing/shop-steps';
import { socialSteps } from '../../../testing/social-steps';
import { startTestApi } from '../../../testing/test-api';

let api, steps;
beforeAll(async () => {
  api = await startTestApi();
  steps = socialSteps(api);
});
afterEach(() => api.clock.reset());
afterAll(() => api.stop());

const subjectsOf = ({ items }) => items.map(({ refId }) => refId);
const share = (member, sharing) =>
  api.as(member).patch('/me/settings').send({ sharing }).expect(200);
const change = (table, { id }, values) =>
  api.db.orm.update(table).set(values).where(eq(table.id, id));

async function checkIn(member, { id, lat, lng }, capturedAt = api.clock.iso()) {
  const [result] = await api.sync(member, {
    kind: 'checkin',
    opportunityId: id,
    lat,
    lng,
    capturedAt,
  });
  expect(result.status).toBe('accepted');
}

const insertEvents = (events) =>
  api.db.orm
    .insert(activityEvents)
    .values(
      events.map((event) => ({
        type: 'interested',
        sourceId: randomUUID(),
        createdAt: api.clock.iso(),
        ...event,
      })),
    )
    .returning();

/** Two friends, one interest between them, and the reader's first page. */
async function withOneEvent() {
  const friends = await steps.friends();
  const opportunity = await api.make.opportunity();
  await steps.interest(friends.author, opportunity);
  const first = await steps.feed(friends.reader);
  return { ...friends, opportunity, first, event: first.items[0] };
}

describe('pages', () => {
  test('hold each kind of event, newest first, and nothing private', async () => {
    const { reader, author } = await steps.friends();
    const [upcoming, passed, onNow] = [
      await api.make.opportunity(),
      await api.make.opportunity(),
      await api.make.opportunity({ startsInMs: 0, title: 'Food bank sorting' }),
    ];
    const reward = await api.make.reward({ cost: 10 });
    await steps.interest(author, upcoming, api.clock.iso(-2000));
    await steps.interest(reader, upcoming);
    await api.sync(author, {
      kind: 'swipe',
      direction: 'pass',
      opportunityId: passed.id,
      createdAt: api.clock.iso(),
    });
    await checkIn(author, onNow, api.clock.iso(-1000));
    await redeem(api, author, reward);

    const about = (type, { id }) => ({
      id: expect.any(String),
      type,
      user: {
        id: author.id,
        handle: author.handle,
        displayName: 'Sample Author',
      },
      refId: id,
      createdAt: expect.stringMatching(/^\d{4}-.*\.\d{3}Z$/),
    });
    const summary = ({ title, tags, startAt, endAt, timeZone, chipValue }) => ({
      title,
      tags,
      startAt,
      endAt,
      timeZone,
      chipValue,
      partnerName: 'Greenway Friends',
      status: 'published',
    });
    expect((await steps.feed(reader)).items).toEqual([
      {
        ...about('redeemed', reward),
        reward: { title: 'Hot chocolate', partnerName: 'Corner Bakery' },
      },
      { ...about('checked_in', onNow), opportunity: summary(onNow) },
      { ...about('interested', upcoming), opportunity: summary(upcoming) },
    ]);
  });

  test('give every visible event once, for any spread of friends, times and page sizes', async () => {
    const { id: refId } = await api.make.opportunity();
    const anEvent = fc.record({
      friend: fc.nat(5),
      hoursAgo: fc.nat(6),
      type: fc.constantFrom('interested', 'checked_in'),
      removed: fc.nat(4),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(anEvent, { minLength: 15, maxLength: 40 }),
        fc.integer({ min: 1, max: 5 }),
        async (plan, limit) => {
          const reader = await api.make.member();
          const friends = [];
          for (let at = 0; at < 6; at++) {
            friends.push(
              await api.make.member(
                at < 2 ? { sharedTypes: ['checked_in'] } : {},
              ),
            );
            await api.make.friends(reader, friends[at]);
          }
          const now = api.clock.iso();
          const stored = await insertEvents(
            plan.map(({ friend, hoursAgo, type, removed }) => ({
              userId: friends[friend].id,
              type,
              refId,
              createdAt: new Date(
                Date.parse(now) - hoursAgo * HOUR_MS,
              ).toISOString(),
              removedAt: removed === 0 ? now : null,
            })),
          );
          const expected = stored
            .filter(
              ({ userId, type, removedAt }) =>
                !removedAt &&
                friends
                  .find(({ id }) => id === userId)
                  .sharedTypes.includes(type),
            )
            .map(({ createdAt, id }) => `${createdAt} ${id}`)
            .sort()
            .reverse();
          const read = await steps.wholeFeed(reader, { limit });
          expect(read.map(({ createdAt, id }) => `${createdAt} ${id}`)).toEqual(
            expected,
          );
        },
      ),
      { seed: 5, numRuns: 8 },
    );
  });

  test("bring a new friend's last 30 days, which then stay", async () => {
    const [reader, author] = [await api.make.member(), await api.make.member()];
    const { id: refId } = await api.make.opportunity();
    const [recent] = await insertEvents(
      [29, 31].map((days) => ({
        userId: author.id,
        refId,
        createdAt: api.clock.iso(-days * DAY_MS),
      })),
    );
    const before = await steps.feed(reader);
    await steps.befriend(reader, author);
    expect(await steps.feed(reader, { after: before.position })).toMatchObject({
      fresh: true,
      items: [{ id: recent.id }],
    });
    api.clock.advance(10 * DAY_MS);
    expect((await steps.feed(reader)).items).toMatchObject([{ id: recent.id }]);
    expect(
      (await api.as(reader).get(`/friends/${author.id}/activity`)).body.items,
    ).toMatchObject([{ id: recent.id }]);
  });

  test('leave out only the type that a friend stopped sharing', async () => {
    const { reader, author, opportunity } = await withOneEvent();
    const onNow = await api.make.opportunity({ startsInMs: 0 });
    await checkIn(author, onNow);
    await share(author, { checked_in: false });
    expect(subjectsOf(await steps.feed(reader))).toEqual([opportunity.id]);
    await share(author, { checked_in: true, interested: false });
    expect(subjectsOf(await steps.feed(reader))).toEqual([onNow.id]);
  });

  test.each([
    [{ after: 'yesterday' }, 'after'],
    [{ after: '1_1-1_9:3:' }, 'after'],
    [{ after: '1_1-1_0:3:' }, 'after'],
    [{ after: '1_1-1_3:9:9' }, 'after'],
    [{ after: '1_1-1_3:9:5,4' }, 'after'],
    [{ after: randomUUID(), cursor: 'x' }, 'after'],
    [{ cursor: 'x' }, 'cursor'],
    [{ limit: 101 }, 'limit'],
  ])('refuse %j', async (query, field) => {
    const { body } = await api
      .as(await api.make.member())
      .get('/feed')
      .query(query)
      .expect(400);
    expect(Object.keys(body.fields)).toEqual([field]);
  });
});

describe.each([
  ['the last event id', ({ items }) => items[0].id],
  ['a position', ({ position }) => position],
])('catch-up from %s', (_from, afterOf) => {
  const catchUp = (reader, reply) =>
    steps.feed(reader, { after: afterOf(reply) });

  test('is a few bytes when only strangers and other friendships have moved', async () => {
    const { reader, author, opportunity, first } = await withOneEvent();
    const stranger = await api.make.member();
    await steps.befriend(author, stranger);
    await steps.interest(stranger, opportunity);
    await share(stranger, { redeemed: false });
    await share(author, { redeemed: true });
    const reply = await catchUp(reader, first);
    expect(reply).toMatchObject({ fresh: false, items: [], removed: [] });
    expect(JSON.stringify(reply).length).toBeLessThan(400);
  });

  test('brings what is new, once, and a late check-in at the time that it happened', async () => {
    const { reader, author, first } = await withOneEvent();
    const [upcoming, earlier] = [
      await api.make.opportunity(),
      await api.make.opportunity({ startsInMs: -DAY_MS }),
    ];
    await checkIn(author, earlier, earlier.startAt);
    await steps.interest(author, upcoming);
    const reply = await catchUp(reader, first);
    expect(reply).toMatchObject({
      fresh: false,
      items: [
        { refId: upcoming.id },
        { refId: earlier.id, createdAt: earlier.startAt },
      ],
    });
    expect((await catchUp(reader, reply)).items).toEqual([]);
  });

  test('carries an undo and a cancelled redemption', async () => {
    const { reader, author, opportunity } = await withOneEvent();
    await api.make.chips(author, 30);
    const reward = await api.make.reward();
    const { code } = await redeem(api, author, reward);
    const before = await steps.feed(reader);
    await steps.undo(author, opportunity);
    await atCounter(
      api,
      await api.make.staff({ id: reward.partnerId }),
      'cancel',
      code,
    ).expect(200);
    const reply = await catchUp(reader, before);
    expect(reply).toMatchObject({ fresh: false, items: [] });
    expect(reply.removed).toEqual(
      before.items.map(({ id, type, refId }) => ({
        id,
        type,
        refId,
        userId: author.id,
      })),
    );
    expect(reply.removed).toHaveLength(2);
  });

  test('carries a cancelled opportunity, a renamed reward and a renamed partner', async () => {
    const { reader, author, opportunity } = await withOneEvent();
    const [reward, other] = [
      await api.make.reward({ cost: 5 }),
      await api.make.opportunity(),
    ];
    await api.make.chips(author, 5);
    await redeem(api, author, reward);
    await steps.interest(author, other);
    const before = await steps.feed(reader);
    await change(opportunities, opportunity, { status: 'cancelled' });
    await change(rewards, reward, { title: 'Iced tea' });
    await change(partners, { id: other.partnerId }, { name: 'Greenway Trust' });
    const { fresh, items } = await catchUp(reader, before);
    expect(fresh).toBe(false);
    expect(items).toEqual((await steps.feed(reader)).items);
    expect(items.map((event) => event.reward ?? event.opportunity)).toEqual(
      expect.arrayContaining(
        [
          { status: 'cancelled' },
          { title: 'Iced tea' },
          { partnerName: 'Greenway Trust' },
        ].map((part) => expect.objectContaining(part)),
      ),
    );
  });

  test('starts afresh after a rename', async () => {
    const { reader, author, first } = await withOneEvent();
    await change(users, author, { displayName: 'Sample Renamed' });
    expect(await catchUp(reader, first)).toMatchObject({
      fresh: true,
      items: [{ user: { displayName: 'Sample Renamed' } }],
    });
  });

  test('starts afresh when it is too old, and old removals are forgotten', async () => {
    const { reader, author, opportunity, first, event } = await withOneEvent();
    await steps.undo(author, opportunity);
    api.clock.advance(29 * DAY_MS);
    await api.runJobs();
    expect((await catchUp(reader, first)).removed).toHaveLength(1);
    api.clock.advance(1.5 * DAY_MS);
    expect(await catchUp(reader, first)).toMatchObject({
      fresh: true,
      items: [],
    });
    api.clock.advance(DAY_MS);
    await api.db.orm.delete(jobRuns);
    await api.runJobs();
    expect(
      await api.db.orm.$count(activityEvents, eq(activityEvents.id, event.id)),
    ).toBe(0);
  });

  test.each([
    [LIMITS.pageItems, { fresh: false, count: LIMITS.pageItems }],
    [LIMITS.pageItems + 1, { fresh: true, count: LIMITS.defaultPageItems }],
  ])('answers %i changes with %j', async (length, expected) => {
    const { reader, author, opportunity, first } = await withOneEvent();
    await insertEvents(
      Array.from({ length }, () => ({
        userId: author.id,
        refId: opportunity.id,
      })),
    );
    const { fresh, items } = await catchUp(reader, first);
    expect({ fresh, count: items.length }).toEqual(expected);
  });
});

test('an id from the middle of one sync brings the rest of it, and an unknown id a fresh load', async () => {
  const { reader, author } = await steps.friends();
  const { id: refId } = await api.make.opportunity();
  const [, middle, newest] = await insertEvents(
    [3, 2, 1].map((hours) => ({
      userId: author.id,
      refId,
      createdAt: api.clock.iso(-hours * HOUR_MS),
    })),
  );
  expect(await steps.feed(reader, { after: middle.id })).toMatchObject({
    fresh: false,
    items: [{ id: newest.id }],
  });
  expect((await steps.feed(reader, { after: randomUUID() })).fresh).toBe(true);
});

test('the socket carries the same event as the page, and then its removal', async () => {
  const { reader, author } = await steps.friends();
  const opportunity = await api.make.opportunity();
  const socket = await api.connect(reader);
  await steps.interest(author, opportunity);
  const { items } = await steps.feed(reader);
  await steps.undo(author, opportunity);
  await socket.settled();
  expect(socket.events).toEqual([
    ['activity', { items, removed: [] }],
    [
      'activity',
      {
        items: [],
        removed: [
          {
            id: items[0].id,
            type: 'interested',
            userId: author.id,
            refId: opportunity.id,
          },
        ],
      },
    ],
  ]);
});
