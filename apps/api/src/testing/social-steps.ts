import type {
  FeedEvent,
  FeedQuery,
  FeedReply,
  Friendship,
} from '@yvo/contract';
import type { TestAccount } from './fixtures';
import type { TestApi } from './test-api';

interface Identified {
  id: string;
}

/** What members do among friends, through the real routes. */
export function socialSteps(api: TestApi) {
  async function swipe(member: TestAccount, { id }: Identified, item: object) {
    const [result] = await api.sync(member, {
      opportunityId: id,
      createdAt: api.clock.iso(),
      ...item,
    });
    if (result?.status !== 'accepted')
      throw new Error(`The swipe was refused: ${result?.rejectCode}`);
  }

  async function ask(from: TestAccount, to: TestAccount): Promise<Friendship> {
    const reply = await api
      .as(from)
      .post('/friendships')
      .send({ handle: to.handle })
      .expect(201);
    return reply.body;
  }

  async function befriend(
    from: TestAccount,
    to: TestAccount,
  ): Promise<Friendship> {
    const { id } = await ask(from, to);
    return (await api.as(to).post(`/friendships/${id}/accept`).expect(200))
      .body;
  }

  const feed = async (
    member: TestAccount,
    query: FeedQuery = {},
  ): Promise<FeedReply> =>
    (await api.as(member).get('/feed').query(query).expect(200)).body;

  async function wholeFeed(
    member: TestAccount,
    query: FeedQuery = {},
  ): Promise<FeedEvent[]> {
    const { items, nextCursor: cursor } = await feed(member, query);
    return cursor
      ? [...items, ...(await wholeFeed(member, { ...query, cursor }))]
      : items;
  }

  return {
    ask,
    befriend,
    interest: (
      member: TestAccount,
      opportunity: Identified,
      createdAt = api.clock.iso(),
    ) =>
      swipe(member, opportunity, {
        kind: 'swipe',
        direction: 'interest',
        createdAt,
      }),
    undo: (member: TestAccount, opportunity: Identified) =>
      swipe(member, opportunity, { kind: 'unswipe' }),
    block: (member: TestAccount, other: Identified) =>
      api.as(member).post('/blocks').send({ userId: other.id }).expect(201),
    feed,
    wholeFeed,

    /** Two new members who are friends. */
    async friends() {
      const reader = await api.make.member({ displayName: 'Sample Reader' });
      const author = await api.make.member({ displayName: 'Sample Author' });
      return { reader, author, friendship: await befriend(reader, author) };
    },
  };
}
