import { Injectable, type OnModuleInit } from '@nestjs/common';
import { LIMITS, links, type Friendship, type Person } from '@yvo/contract';
import { DAY_MS, HOUR_MS } from '@yvo/rules';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { ApiError, conflict, notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { RateLimiter, type RateLimit } from '../../common/rate-limiter';
import { Database, type Queries, type Tx } from '../../database/database';
import { friendships } from '../../database/schema/social';
import { naming, SocialChanges } from '../activity/social-changes';
import { Notifier } from '../notifications/notifier';
import { PullService } from '../pull/pull.service';
import { LiveUpdates } from '../realtime/live-updates';
import {
  countFriends,
  friendshipById,
  friendshipsOf,
  friendshipWith,
  memberByHandle,
} from './friendship-queries';
import { between, endPair, lockPair } from './pair';

const DECLINE_HOLDS_MS = 30 * DAY_MS;

const YOU_ARE_FULL = `You have ${LIMITS.friends} friends, which is the most. Remove one to add another.`;
const THEY_ARE_FULL = `They have ${LIMITS.friends} friends, which is the most.`;

const SEARCHES: RateLimit = {
  name: 'handle-searches',
  allowed: LIMITS.handleSearchesPerHour,
  perMs: HOUR_MS,
  message: `You can search ${LIMITS.handleSearchesPerHour} times an hour. Try again later.`,
};

const REQUESTS: RateLimit = {
  name: 'friend-requests',
  allowed: LIMITS.friendRequestsPerDay,
  perMs: DAY_MS,
  message: `You can send ${LIMITS.friendRequestsPerDay} friend requests a day. Try again tomorrow.`,
};

@Injectable()
export class FriendshipsService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limiter: RateLimiter,
    private readonly pull: PullService,
    private readonly live: LiveUpdates,
    private readonly notifier: Notifier,
    private readonly social: SocialChanges,
  ) {}

  onModuleInit(): void {
    this.pull.provide('friendships', (queries, { id }) =>
      queries.all(friendshipsOf, this.viewing(id)),
    );
  }

  async search(userId: string, handle: string): Promise<Person[]> {
    await this.limiter.spend(SEARCHES, userId);
    return this.db.all(memberByHandle, { ...this.viewing(userId), handle });
  }

  /** Safe to repeat. If the other member has asked too, this accepts. */
  async request(userId: string, handle: string): Promise<Friendship> {
    // Misses count too, or this would be a search with no limit.
    await this.limiter.spend(REQUESTS, userId);
    return this.db.transaction(async (tx) => {
      const { id: otherId } = await this.find(tx, userId, handle);
      await lockPair(tx, userId, otherId);
      // A block may have landed while this waited for the lock.
      if ((await this.find(tx, userId, handle)).id !== otherId)
        throw notFound('member');

      const [pair] = await tx.orm
        .select()
        .from(friendships)
        .where(between(userId, otherId));
      const theyAsked = pair?.requesterId === otherId && !pair.withdrawn;
      if (theyAsked && pair.status !== 'accepted') {
        await this.befriend(tx, pair.id, userId, otherId);
      } else if (!pair || pair.status === 'declined') {
        await this.ask(tx, userId, otherId, pair);
      }
      return this.seen(tx, userId, otherId);
    });
  }

  accept(userId: string, id: string): Promise<Friendship> {
    return this.change(userId, id, async (tx, { status, direction, user }) => {
      if (status === 'pending') {
        if (direction === 'sent') throw notTheirsToAnswer();
        await this.befriend(tx, id, userId, user.id);
      }
      return this.seen(tx, userId, user.id);
    });
  }

  decline(userId: string, id: string): Promise<Friendship> {
    return this.change(userId, id, async (tx, request) => {
      if (request.status === 'accepted')
        throw conflict('already_friends', 'You are already friends.');
      if (request.direction === 'sent') throw notTheirsToAnswer();
      await this.turnDown(tx, userId, request);
      return { ...request, status: 'declined' };
    });
  }

  /** Unfriends, takes back a request that was sent, or declines one that was received. */
  end(userId: string, id: string): Promise<void> {
    return this.change(userId, id, async (tx, friendship) => {
      const { status, direction, user } = friendship;
      if (status === 'pending' && direction === 'received')
        return this.turnDown(tx, userId, friendship);
      await endPair(tx, userId, user.id);
      await this.social.separate(tx, userId, user.id);
    });
  }

  private async ask(
    tx: Tx,
    userId: string,
    otherId: string,
    declined?: typeof friendships.$inferSelect,
  ): Promise<void> {
    await this.requireRoom(tx, userId, YOU_ARE_FULL);
    const createdAt = this.clock.iso();
    if (
      declined?.requesterId === userId &&
      (declined.answeredAt ?? '') > this.clock.iso(-DECLINE_HOLDS_MS)
    ) {
      // It looks like any request to its sender, and reaches nobody.
      if (declined.withdrawn)
        await tx.orm
          .update(friendships)
          .set({ id: randomUUID(), withdrawn: false, createdAt })
          .where(eq(friendships.id, declined.id));
      tx.afterCommit(() => this.live.changed(userId, 'friendships'));
      return;
    }
    if (declined)
      await tx.orm.delete(friendships).where(eq(friendships.id, declined.id));
    await tx.orm.insert(friendships).values({
      requesterId: userId,
      addresseeId: otherId,
      status: 'pending',
      createdAt,
    });
    const { user: me } = await this.seen(tx, otherId, userId);
    await this.notifier.send(tx, otherId, {
      type: 'friend_request',
      title: 'New friend request',
      body: `${me.displayName} (@${me.handle}) wants to be friends.`,
      target: links.friends,
      aboutUserId: userId,
    });
    tx.afterCommit(() => this.live.changed([userId, otherId], 'friendships'));
  }

  private async befriend(
    tx: Tx,
    id: string,
    userId: string,
    requesterId: string,
  ): Promise<void> {
    await this.requireRoom(tx, userId, YOU_ARE_FULL);
    await this.requireRoom(tx, requesterId, THEY_ARE_FULL);
    await tx.orm
      .update(friendships)
      .set({ status: 'accepted', answeredAt: this.clock.iso() })
      .where(eq(friendships.id, id));
    await this.social.withdrawNotifications(tx, naming(userId, requesterId));
    const { user: me } = await this.seen(tx, requesterId, userId);
    await this.notifier.send(tx, requesterId, {
      type: 'friend_request',
      title: 'You have a new friend',
      body: `${me.displayName} accepted your request.`,
      target: links.friend(userId),
      aboutUserId: userId,
    });
    this.social.announce(tx, [userId, requesterId]);
  }

  /** The sender is told nothing, not even to look again. */
  private async turnDown(
    tx: Tx,
    userId: string,
    { id, user }: Friendship,
  ): Promise<void> {
    await tx.orm
      .update(friendships)
      .set({ status: 'declined', answeredAt: this.clock.iso() })
      .where(eq(friendships.id, id));
    await this.social.withdrawNotifications(tx, naming(userId, user.id));
    tx.afterCommit(() => this.live.changed(userId, 'friendships'));
  }

  /** Runs `work` on a friendship that the member can see, as it stands once both members are locked. */
  private change<Result>(
    userId: string,
    id: string,
    work: (tx: Tx, friendship: Friendship) => Promise<Result>,
  ): Promise<Result> {
    return this.db.transaction(async (tx) => {
      const read = async () => {
        const friendship = await tx.first(friendshipById, {
          ...this.viewing(userId),
          id,
        });
        if (!friendship) throw notFound('friend or request');
        return friendship;
      };
      await lockPair(tx, userId, (await read()).user.id);
      return work(tx, await read());
    });
  }

  private async requireRoom(
    tx: Tx,
    userId: string,
    message: string,
  ): Promise<void> {
    const friends = await tx.first(countFriends, this.viewing(userId));
    if ((friends?.count ?? 0) >= LIMITS.friends)
      throw new ApiError(429, 'too_many_friends', message);
  }

  private async find(
    queries: Queries,
    userId: string,
    handle: string,
  ): Promise<Person> {
    const found = await queries.first(memberByHandle, {
      ...this.viewing(userId),
      handle,
    });
    if (!found) throw notFound('member');
    return found;
  }

  private async seen(
    tx: Tx,
    viewerId: string,
    otherId: string,
  ): Promise<Friendship> {
    const friendship = await tx.first(friendshipWith, {
      ...this.viewing(viewerId),
      otherId,
    });
    if (!friendship) throw notFound('member');
    return friendship;
  }

  private viewing(viewerId: string) {
    return { viewerId, now: this.clock.iso() };
  }
}

const notTheirsToAnswer = () =>
  conflict('own_request', 'Only the member you asked can answer this request.');
