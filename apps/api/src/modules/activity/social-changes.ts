import { Injectable } from '@nestjs/common';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../../database/database';
import { notifications } from '../../database/schema/notifications';
import {
  activityEvents,
  blocks,
  friendships,
} from '../../database/schema/social';
import { statement } from '../../database/statement';
import { Clock } from '../../common/clock';
import { LiveUpdates } from '../realtime/live-updates';
import { areKeptApart, isSocial } from './visibility';

const everyoneWhoKnows = statement<{ userId: string }, { id: string }>(
  ({ userId }) => sql`
    select addressee_id as id from friendships where requester_id = ${userId}
    union select requester_id from friendships where addressee_id = ${userId}
    union select blocker_id from blocks where blocked_id = ${userId}`,
);

/** Growing older ends no friendship, but a corrected birth year can show that one should never have begun. */
const endForbiddenFriendships = statement<
  { userId: string; now: string },
  { id: string }
>(
  ({ userId, now }) => sql`
    delete from friendships f using users me, users other
    where me.id = ${userId} and me.id in (f.requester_id, f.addressee_id)
      and other.id = case me.id when f.requester_id then f.addressee_id else f.requester_id end
      and ${areKeptApart('me', 'other', sql`coalesce(f.answered_at, ${now})`)}
    returning other.id`,
);

const readIsSocial = statement<
  { userId: string; now: string },
  { social: boolean | null }
>(
  ({ userId, now }) =>
    sql`select ${isSocial('users', now)} as social from users where id = ${userId}`,
);

/** Visibility is decided on every read. This removes the names already written down, and tells open apps to look again. */
@Injectable()
export class SocialChanges {
  constructor(
    private readonly clock: Clock,
    private readonly live: LiveUpdates,
  ) {}

  /** On deletion and suspension. */
  async hide(tx: Tx, userId: string): Promise<void> {
    await this.withdrawNotifications(tx, eq(notifications.aboutUserId, userId));
    const others = await tx.all(everyoneWhoKnows, { userId });
    this.announce(tx, [userId, ...others.map(({ id }) => id)]);
  }

  /** After a change of name, handle, sharing, birth year or role, and after a restore. */
  async refresh(tx: Tx, userId: string): Promise<void> {
    const params = { userId, now: this.clock.iso() };
    for (const other of await tx.all(endForbiddenFriendships, params))
      await this.separate(tx, userId, other.id);
    if (!(await tx.first(readIsSocial, params))?.social) {
      await this.withdrawNotifications(
        tx,
        and(
          eq(notifications.userId, userId),
          eq(notifications.type, 'friend_request'),
        ),
      );
      return this.hide(tx, userId);
    }
    const others = await tx.all(everyoneWhoKnows, { userId });
    this.announce(tx, [userId, ...others.map(({ id }) => id)]);
  }

  /** When a deleted member's data is erased. */
  async erase(tx: Tx, userId: string): Promise<void> {
    await tx.orm
      .delete(activityEvents)
      .where(eq(activityEvents.userId, userId));
    await tx.orm
      .delete(friendships)
      .where(
        or(
          eq(friendships.requesterId, userId),
          eq(friendships.addresseeId, userId),
        ),
      );
    await tx.orm
      .delete(blocks)
      .where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  }

  /** When a friendship or a request between two members ends. */
  async separate(tx: Tx, one: string, other: string): Promise<void> {
    await this.withdrawNotifications(
      tx,
      or(naming(one, other), naming(other, one)),
    );
    this.announce(tx, [one, other]);
  }

  async withdrawNotifications(tx: Tx, which: SQL | undefined): Promise<void> {
    const withdrawn = await tx.orm
      .delete(notifications)
      .where(which)
      .returning({ userId: notifications.userId });
    tx.afterCommit(() =>
      this.live.changed(
        withdrawn.map(({ userId }) => userId),
        'notifications',
        'inbox',
      ),
    );
  }

  announce(tx: Tx, userIds: string[]): void {
    tx.afterCommit(() => {
      this.live.changed(userIds, 'friendships', 'blocked', 'opportunities');
      this.live.send(userIds, 'feedChanged', {});
    });
  }
}

/** The notifications of one member that name another. */
export const naming = (readerId: string, aboutId: string) =>
  and(
    eq(notifications.userId, readerId),
    eq(notifications.aboutUserId, aboutId),
  );
