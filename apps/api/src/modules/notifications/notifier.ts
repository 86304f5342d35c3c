import { Injectable } from '@nestjs/common';
import type { AppNotification } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Database, type Tx } from '../../database/database';
import { statement } from '../../database/statement';
import { LiveUpdates } from '../realtime/live-updates';

export interface Message extends Pick<
  AppNotification,
  'type' | 'title' | 'body' | 'target'
> {
  /** A member gets at most one message with this key. */
  onceKey?: string;
  /** The member whom the text names. */
  aboutUserId?: string;
}

const store = statement<
  Message & { userIds: string[]; now: string },
  { id: string; userId: string }
>(
  (p) => sql`
    insert into notifications (user_id, type, title, body, target, once_key, about_user_id, created_at)
    select id, ${p.type}::text, ${p.title}, ${p.body}, ${p.target}, ${p.onceKey}, ${p.aboutUserId}, ${p.now}
    from users
    where id = any(${p.userIds}) and deleted_at is null and push_opt_in -> ${p.type}::text is distinct from 'false'
    on conflict do nothing
    returning id, user_id as "userId"`,
);

const countUnread = statement<
  { userIds: string[] },
  { userId: string; unreadCount: number }
>(
  ({ userIds }) => sql`
    select user_id as "userId", count(*) as "unreadCount" from notifications
    where user_id = any(${userIds}) and read_at is null group by user_id`,
);

@Injectable()
export class Notifier {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: LiveUpdates,
  ) {}

  /** Stores the message for each member who has not muted its type, and announces it after the commit. */
  async send(tx: Tx, to: string | string[], message: Message): Promise<void> {
    const createdAt = this.clock.iso();
    const stored = await tx.all(store, {
      ...message,
      userIds: [to].flat(),
      now: createdAt,
    });
    const idByUser = new Map(stored.map(({ userId, id }) => [userId, id]));
    const { type, title, body, target } = message;
    tx.afterCommit(async () => {
      const userIds = [...idByUser.keys()];
      if (!this.live.mayReach(userIds)) return;
      for (const { userId, unreadCount } of await this.db.all(countUnread, {
        userIds,
      })) {
        const id = idByUser.get(userId);
        if (id)
          this.live.send(userId, 'notification', {
            unreadCount,
            notification: {
              id,
              type,
              title,
              body,
              target,
              createdAt,
              readAt: null,
            },
          });
      }
    });
  }
}
