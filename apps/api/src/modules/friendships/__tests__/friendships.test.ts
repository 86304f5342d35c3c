import { LIMITS } from '@yvo/contract';
import { DAY_MS } from '@yvo/rules';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { users } from '../../../database/schema/accounts';
import { socialSteps } from '../../../testing/social-steps';
import { startTestApi } from '../../../testing/test-api';
import { SocialChanges } from '../../activity/social-changes';

let api, steps;
beforeAll(async () => {
  api = await startTestApi();
  steps = socialSteps(api);
});
afterEach(() => api.clock.reset());
afterAll(() => api.stop());

const pair = async () => [
  await api.make.member({ displayName: 'Sample Asker' }),
  await api.make.member({ displayName: 'Sample Asked' }),
];
const aged = (least) =>
  api.make.member({ birthYear: api.clock.now().getUTCFullYear() - least - 1 });
const search = (member, handle) =>
  api.as(member).get('/members').query({ handle });
const finds = async (member, other) =>
  (await search(member, other.handle).expect(200)).body.items.length === 1;
const request = (member, handle) =>
  api.as(member).post('/friendships').send({ handle });
const listOf = (member) => api.pull(member, 'friendships');
const noticesOf = async (member) =>
  (await api.pull(member, 'notifications')).map(({ body }) => body);
const answerTo = ({ status, body: { requestId, ...body } }) => ({
  status,
  body,
});

describe('search', () => {
  test('matches a whole handle as people type it, and gives only the name and handle', async () => {
    const [asker] = await pair();
    const { id } = await api.make.member({
      handle: 'river_42',
      displayName: 'River',
    });
    const { body } = await search(asker, '  @River_42 ').expect(200);
    expect(body).toEqual({
      items: [{ id, handle: 'river_42', displayName: 'River' }],
      nextCursor: null,
    });
    for (const part of ['river', 'river_4', 'river___', asker.handle])
      expect((await search(asker, part).expect(200)).body.items).toEqual([]);
    expect(
      (await search(asker, 'riv%').expect(400)).body.fields.handle,
    ).toMatch(/3 to 20/);
  });

  test.each([
    [13, 17, true],
    [13, 20, true],
    [17, 21, false],
    [18, 21, true],
    [21, 40, true],
    [13, 40, false],
  ])(
    'members of at least %i and %i can meet: %s',
    async (oneAge, otherAge, meet) => {
      const [one, other] = [await aged(oneAge), await aged(otherAge)];
      expect([await finds(one, other), await finds(other, one)]).toEqual([
        meet,
        meet,
      ]);
      await request(other, one.handle).expect(meet ? 201 : 404);
    },
  );

  test('a blocked, hidden and missing handle get the same answers', async () => {
    const [asker, blocker] = await pair();
    await steps.block(blocker, asker);
    const suspended = await api.make.member({ suspendedAt: api.clock.iso() });
    for (const { handle } of [
      blocker,
      suspended,
      await aged(12),
      await aged(30),
      await api.make.staff(),
    ]) {
      expect(answerTo(await search(asker, handle))).toEqual(
        answerTo(await search(asker, 'nobody_here')),
      );
      expect(answerTo(await request(asker, handle))).toEqual(
        answerTo(await request(asker, 'nobody_here')),
      );
    }
  });
});

describe('requests', () => {
  test('a request is told once, and accepting it makes friends of both', async () => {
    const [asker, asked] = await pair();
    const socket = await api.connect(asked);
    const sent = await steps.ask(asker, asked);
    expect(sent).toMatchObject({
      status: 'pending',
      direction: 'sent',
      user: { id: asked.id },
    });
    expect(await steps.ask(asker, asked)).toEqual(sent);
    await socket.settled();
    expect(socket.events).toContainEqual([
      'changed',
      { collections: ['friendships'] },
    ]);
    expect(await noticesOf(asked)).toEqual([
      `Sample Asker (@${asker.handle}) wants to be friends.`,
    ]);
    expect(await listOf(asked)).toMatchObject([
      { id: sent.id, direction: 'received', status: 'pending' },
    ]);

    for (let taps = 0; taps < 2; taps++)
      await api.as(asked).post(`/friendships/${sent.id}/accept`).expect(200);
    expect(await listOf(asker)).toMatchObject([
      { status: 'accepted', user: { id: asked.id } },
    ]);
    expect(await listOf(asked)).toMatchObject([
      { status: 'accepted', user: { id: asker.id } },
    ]);
    expect(await noticesOf(asker)).toEqual([
      'Sample Asked accepted your request.',
    ]);
    expect(await noticesOf(asked)).toEqual([]);
    await api.as(asked).post(`/friendships/${sent.id}/decline`).expect(409);
  });

  test('only the member who was asked can answer', async () => {
    const [asker, asked] = await pair();
    const { id } = await steps.ask(asker, asked);
    const stranger = api.as(await api.make.member());
    for (const answer of ['accept', 'decline']) {
      await api.as(asker).post(`/friendships/${id}/${answer}`).expect(409);
      await stranger.post(`/friendships/${id}/${answer}`).expect(404);
    }
    await stranger.delete(`/friendships/${id}`).expect(404);
    expect(await listOf(asked)).toMatchObject([{ status: 'pending' }]);
  });

  test('two crossed requests make a friendship', async () => {
    const [one, other] = await pair();
    const { id } = await steps.ask(one, other);
    expect(await steps.ask(other, one)).toMatchObject({
      id,
      status: 'accepted',
    });
  });

  test('taking a request back takes its notification too', async () => {
    const [asker, asked] = await pair();
    const { id } = await steps.ask(asker, asked);
    await api.as(asker).delete(`/friendships/${id}`).expect(204);
    expect([
      await listOf(asker),
      await listOf(asked),
      await noticesOf(asked),
    ]).toEqual([[], [], []]);
    await api.as(asked).post(`/friendships/${id}/accept`).expect(404);
  });

  test('a decline is silent, and no trick repeats the request for 30 days', async () => {
    const [asker, asked] = await pair();
    const sent = await steps.ask(asker, asked);
    const socket = await api.connect(asker);
    await api.as(asked).post(`/friendships/${sent.id}/decline`).expect(200);
    await socket.settled();
    expect(socket.events).toEqual([]);
    expect(await listOf(asker)).toEqual([sent]);

    api.clock.advance(29 * DAY_MS);
    expect(await steps.ask(asker, asked)).toEqual(sent);
    await api.as(asker).delete(`/friendships/${sent.id}`).expect(204);
    expect(await listOf(asker)).toEqual([]);
    expect((await steps.ask(asker, asked)).status).toBe('pending');
    await steps.block(asker, asked);
    await api.as(asker).delete(`/blocks/${asked.id}`).expect(204);
    await steps.ask(asker, asked);
    expect([await listOf(asked), await noticesOf(asked)]).toEqual([[], []]);

    api.clock.advance(2 * DAY_MS);
    await steps.ask(asker, asked);
    expect(await listOf(asked)).toMatchObject([{ direction: 'received' }]);
  });

  test.each([
    ['still stands', false, 'accepted'],
    ['was taken back', true, 'pending'],
  ])(
    'who declined can change their mind when the request %s',
    async (_case, takenBack, status) => {
      const [asker, asked] = await pair();
      const { id } = await steps.ask(asker, asked);
      await api.as(asked).post(`/friendships/${id}/decline`).expect(200);
      if (takenBack)
        await api.as(asker).delete(`/friendships/${id}`).expect(204);
      expect((await steps.ask(asked, asker)).status).toBe(status);
    },
  );
});

describe('ages', () => {
  test('a friendship stays as its members grow apart, and a request lapses', async () => {
    const [older, friend, asked] = [
      await aged(20),
      await aged(14),
      await aged(14),
    ];
    await steps.befriend(older, friend);
    const { id } = await steps.ask(older, asked);
    api.clock.advance(367 * DAY_MS);
    await api.db.transaction((tx) =>
      api.app.get(SocialChanges).refresh(tx, friend.id),
    );
    expect(await listOf(older)).toMatchObject([
      { status: 'accepted', user: { id: friend.id } },
    ]);
    await api.as(asked).post(`/friendships/${id}/accept`).expect(404);
  });

  test('a birth year corrected to an adult one ends friendships with children', async () => {
    const { reader: child, author: adult } = await steps.friends();
    await api.db.transaction(async (tx) => {
      await tx.orm
        .update(users)
        .set({ birthYear: 1980 })
        .where(eq(users.id, adult.id));
      await api.app.get(SocialChanges).refresh(tx, adult.id);
    });
    expect([
      await listOf(adult),
      await listOf(child),
      await noticesOf(child),
    ]).toEqual([[], [], []]);
  });

  test('the server refuses a member who may be under 13, and staff, and says why', async () => {
    const [other] = await pair();
    for (const [account, reason] of [
      [await aged(12), /13/],
      [await api.make.staff(), /Staff/],
      [await api.make.moderator(), /Staff/],
    ]) {
      for (const reply of [
        await search(account, other.handle),
        await request(account, other.handle),
        await api.as(account).get('/feed'),
      ])
        expect(answerTo(reply)).toEqual({
          status: 403,
          body: { code: 'social_off', message: expect.stringMatching(reason) },
        });
    }
  });
});

describe('blocks', () => {
  test('a block ends the friendship and its notifications, and unblocking brings neither back', async () => {
    const { reader, author } = await steps.friends();
    await steps.block(reader, author);
    await steps.block(reader, author);
    expect(await api.pull(reader, 'blocked')).toMatchObject([
      { id: author.id },
    ]);
    expect([
      await api.pull(author, 'blocked'),
      await noticesOf(reader),
    ]).toEqual([[], []]);
    await api.as(author).delete(`/blocks/${reader.id}`).expect(204);
    expect(await finds(author, reader)).toBe(false);

    await api.as(reader).delete(`/blocks/${author.id}`).expect(204);
    expect(await finds(author, reader)).toBe(true);
    expect([await listOf(reader), await listOf(author)]).toEqual([[], []]);
  });

  test('blocking names nobody who was hidden, and does not follow a new handle', async () => {
    const [blocker, other] = await pair();
    for (const { id } of [
      await aged(12),
      await aged(30),
      blocker,
      { id: randomUUID() },
    ])
      await api.as(blocker).post('/blocks').send({ userId: id }).expect(404);
    await steps.block(blocker, other);
    await api.db.orm
      .update(users)
      .set({ handle: 'moved_on' })
      .where(eq(users.id, other.id));
    expect(await api.pull(blocker, 'blocked')).toMatchObject([
      { handle: other.handle },
    ]);
  });
});

describe('limits', () => {
  test.each([
    ['searches', LIMITS.handleSearchesPerHour, search, 200],
    ['requests', LIMITS.friendRequestsPerDay, request, 404],
  ])(
    '%s stop at %i, misses included',
    async (_what, allowed, attempt, missed) => {
      const [asker, asked] = await pair();
      for (let used = 0; used < allowed; used++)
        await attempt(asker, 'nobody_here').expect(missed);
      expect(
        (await attempt(asker, asked.handle).expect(429)).body.message,
      ).toContain(String(allowed));
    },
  );

  test('the 500th friend is the last, whoever asks', async () => {
    const [popular, last] = await pair();
    const [asker, other] = await pair();
    const now = api.clock.iso();
    await api.db.orm.execute(sql`
      with crowd as (
        insert into users (handle, display_name, birth_year, created_at)
        select 'crowd_' || n, 'Sample', ${popular.birthYear}::int, ${now}::timestamptz
        from generate_series(2, ${LIMITS.friends}::int) n returning id)
      insert into friendships (requester_id, addressee_id, status, created_at, answered_at)
      select ${popular.id}::uuid, id, 'accepted', ${now}::timestamptz, ${now}::timestamptz from crowd`);
    const sent = await steps.ask(popular, other);
    await steps.befriend(popular, last);
    const received = await steps.ask(asker, popular);
    for (const reply of [
      await api.as(popular).post(`/friendships/${received.id}/accept`),
      await api.as(other).post(`/friendships/${sent.id}/accept`),
      await request(popular, (await api.make.member()).handle),
    ])
      expect(answerTo(reply)).toEqual({
        status: 429,
        body: {
          code: 'too_many_friends',
          message: expect.stringContaining('500'),
        },
      });
  });
});
