import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { users } from '../../../database/schema/accounts';
import { socialSteps } from '../../../testing/social-steps';
import { startTestApi } from '../../../testing/test-api';
import { ActivityRecorder } from '../../activity/activity-recorder';

let api, steps;
beforeAll(async () => {
  api = await startTestApi();
  steps = socialSteps(api);
});
afterAll(() => api.stop());

/** Straight in the database, so that the rule is shown to hold on every read with nobody's help. */
const become = ({ id }, values) =>
  api.db.orm.update(users).set(values).where(eq(users.id, id));
const maybeTwelve = () => ({
  birthYear: api.clock.now().getUTCFullYear() - 13,
});
const staff = async () => ({
  role: 'partner',
  partnerId: (await api.make.partner()).id,
});
const decline = async (from, to) =>
  api
    .as(to)
    .post(`/friendships/${(await steps.ask(from, to)).id}/decline`)
    .expect(200);
const unfriend = async (member) =>
  api
    .as(member)
    .delete(`/friendships/${(await api.pull(member, 'friendships'))[0].id}`)
    .expect(204);

const ACTIVITY = [
  'feed',
  'catchUp',
  'catchUpById',
  'socket',
  'cardAvatars',
  'detailAvatars',
  'friendPage',
];
const EVERYTHING = [...ACTIVITY, 'search', 'friendList'];
const nothing = () => undefined;

// Name, whether they begin as friends, what then happens, and the channels on which the viewer meets the author.
const RELATIONSHIPS = [
  ['a friend', true, nothing, EVERYTHING],
  ['a stranger', false, nothing, ['search']],
  [
    "a friend's friend",
    false,
    async (viewer, author) => {
      const mutual = await api.make.member();
      await steps.befriend(viewer, mutual);
      await steps.befriend(author, mutual);
    },
    ['search'],
  ],
  [
    'asked by the viewer',
    false,
    (viewer, author) => steps.ask(viewer, author),
    ['search', 'friendList'],
  ],
  [
    'asking the viewer',
    false,
    (viewer, author) => steps.ask(author, viewer),
    ['search', 'friendList'],
  ],
  ['who declined the viewer', false, decline, ['search', 'friendList']],
  [
    'declined by the viewer',
    false,
    (viewer, author) => decline(author, viewer),
    ['search'],
  ],
  ['unfriended by the viewer', true, unfriend, ['search']],
  [
    'who unfriended the viewer',
    true,
    (_viewer, author) => unfriend(author),
    ['search'],
  ],
  [
    'blocked by the viewer',
    true,
    (viewer, author) => steps.block(viewer, author),
    [],
  ],
  [
    'who blocked the viewer',
    true,
    (viewer, author) => steps.block(author, viewer),
    [],
  ],
  [
    'who may be under 13',
    true,
    (_viewer, author) => become(author, maybeTwelve()),
    [],
  ],
  [
    'seen by a viewer who may be under 13',
    true,
    (viewer) => become(viewer, maybeTwelve()),
    [],
  ],
  [
    'who is staff',
    true,
    async (_viewer, author) => become(author, await staff()),
    [],
  ],
  ['seen by staff', true, async (viewer) => become(viewer, await staff()), []],
  [
    'seen by a moderator',
    true,
    (viewer) => become(viewer, { role: 'moderator' }),
    [],
  ],
  [
    'seen by an adult stranger',
    false,
    (viewer) => become(viewer, { birthYear: 1980 }),
    [],
  ],
  [
    'who is suspended',
    true,
    (_viewer, author) => become(author, { suspendedAt: api.clock.iso() }),
    [],
  ],
  [
    'who is deleted',
    true,
    (_viewer, author) =>
      api
        .as(author)
        .delete('/me')
        .expect((reply) => expect(reply.ok).toBe(true)),
    [],
  ],
  [
    'with sharing off',
    true,
    (_viewer, author) =>
      api
        .as(author)
        .patch('/me/settings')
        .send({ sharing: { interested: false } })
        .expect(200),
    ['search', 'friendList'],
  ],
];

test.each(RELATIONSHIPS)(
  'an author %s',
  async (_name, friends, relate, expected) => {
    const [viewer, author] = [await api.make.member(), await api.make.member()];
    const [before, after] = [
      await api.make.opportunity(),
      await api.make.opportunity(),
    ];
    if (friends) await steps.befriend(viewer, author);
    await steps.interest(author, before);
    const held = await steps.feed(viewer);
    expect(held.items).toHaveLength(friends ? 1 : 0);

    await relate(viewer, author);
    const socket = await api.connect(viewer);
    // A hidden member can no longer swipe, but a write that was under way can still commit.
    await api.db.transaction((tx) =>
      api.app.get(ActivityRecorder).record(tx, {
        userId: author.id,
        type: 'interested',
        refId: after.id,
        sourceId: randomUUID(),
      }),
    );
    await socket.settled();

    const get = async (path, query = {}) =>
      (await api.as(viewer).get(path).query(query)).body;
    /** What a device that held the first page holds after catching up. One that is refused drops its feed. */
    const caughtUp = async (from) => {
      const reply = await get('/feed', { after: from });
      return reply.fresh === false ? [...held.items, reply] : reply;
    };
    const channels = {
      feed: await get('/feed'),
      catchUp: await caughtUp(held.position),
      catchUpById: await caughtUp(held.items[0]?.id ?? randomUUID()),
      socket: socket.events,
      cardAvatars: await api.pull(viewer, 'opportunities', {
        openedIds: [before.id],
      }),
      detailAvatars: await get(`/opportunities/${before.id}`),
      friendPage: await get(`/friends/${author.id}/activity`),
      search: await get('/members', { handle: author.handle }),
      friendList: await api.pull(viewer, 'friendships'),
    };
    const naming = Object.entries(channels).filter(([, seen]) =>
      [author.id, author.handle].some((trace) =>
        JSON.stringify(seen).includes(trace),
      ),
    );
    expect(naming.map(([channel]) => channel)).toEqual(expected);
  },
);

test('deleting an account withdraws the notifications that name it, and tells open apps at once', async () => {
  const { reader, author } = await steps.friends();
  const asked = await api.make.member();
  await steps.ask(author, asked);
  const socket = await api.connect(reader);
  await api.as(author).delete('/me');
  await socket.settled();
  expect(socket.events).toContainEqual(['feedChanged', {}]);
  for (const member of [reader, asked]) {
    expect(await api.pull(member, 'notifications')).toEqual([]);
    expect(await api.pull(member, 'friendships')).toEqual([]);
  }
});

test("a sharing switch tells friends' open apps at once", async () => {
  const { reader, author } = await steps.friends();
  const socket = await api.connect(reader);
  await api
    .as(author)
    .patch('/me/settings')
    .send({ sharing: { interested: false } })
    .expect(200);
  await socket.settled();
  expect(socket.events).toContainEqual(['feedChanged', {}]);
});
