import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  LIMITS,
  type AppNotification,
  type Inbox,
  type NotificationPage,
  type ReadItem,
} from '@yvo/contract';
import { idField, instantField, listField, optional } from '@yvo/rules';
import { sql, type SQL } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import {
  readTimeCursor,
  timeKey,
  toPage,
  type PageDto,
} from '../../common/paging';
import { Database, type Queries, type Tx } from '../../database/database';
import { isoText } from '../../database/sql-parts';
import { statement } from '../../database/statement';
import { PullService } from '../pull/pull.service';
import { LiveUpdates } from '../realtime/live-updates';
import { ACCEPTED, SyncService } from '../sync/sync.service';

const MIRRORED = 50;

const READ_FIELDS = {
  notificationIds: listField(idField, { max: LIMITS.pageItems }),
  upTo: optional(instantField),
};

const unreadCountOf = (userId: SQL) =>
  sql`(select count(*) from notifications where user_id = ${userId} and read_at is null)`;

// One round trip and one row, which the driver reads faster than twenty.
const selectPage = statement<
  { userId: string; cursorAt: string; cursorId: string; limit: number },
  Inbox & { items: AppNotification[] }
>(
  (p) => sql`
    select ${unreadCountOf(p.userId)} as "unreadCount", array_to_json(array(
      select item from notifications n, lateral (
        select id, type, title, body, target,
          ${isoText('read_at')} as "readAt", ${isoText('created_at')} as "createdAt"
      ) item
      where user_id = ${p.userId} and (created_at, n.id) < (${p.cursorAt}, ${p.cursorId})
      order by created_at desc, n.id desc limit ${p.limit}
    )) as items`,
);

const selectInbox = statement<{ userId: string }, Inbox>(
  ({ userId }) => sql`select ${unreadCountOf(userId)} as "unreadCount"`,
);

const setRead = statement<
  { userId: string; ids: string[]; upTo?: string; now: string },
  { id: string }
>(
  (p) => sql`
    update notifications set read_at = ${p.now}
    where user_id = ${p.userId} and read_at is null and (id = any(${p.ids}) or created_at <= ${p.upTo})
    returning id`,
);

/** A member's own notifications: listing them, and marking them read. */
@Injectable()
export class InboxService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: LiveUpdates,
    private readonly pull: PullService,
    private readonly sync: SyncService,
  ) {}

  onModuleInit(): void {
    this.pull.provide('notifications', (queries, { id }) =>
      this.page(id, { limit: MIRRORED }, queries),
    );
    this.pull.provide('inbox', (queries, { id }) =>
      queries.all(selectInbox, { userId: id }),
    );
    this.sync.handleEach({ read: READ_FIELDS }, async (tx, { id }, item) => {
      await this.markRead(tx, id, item);
      return ACCEPTED;
    });
  }

  async page(
    userId: string,
    { cursor, limit }: PageDto,
    queries: Queries = this.db,
  ): Promise<NotificationPage> {
    const row = await queries.first(selectPage, {
      userId,
      ...readTimeCursor(cursor, 'newest'),
      limit: limit + 1,
    });
    return {
      ...toPage(row?.items ?? [], limit, timeKey),
      unreadCount: row?.unreadCount ?? 0,
    };
  }

  /** Ids that are unknown, expired or another member's are passed over. */
  async markRead(
    tx: Tx,
    userId: string,
    { notificationIds, upTo }: Pick<ReadItem, 'notificationIds' | 'upTo'>,
  ): Promise<void> {
    const changed = await tx.all(setRead, {
      userId,
      ids: notificationIds,
      upTo,
      now: this.clock.iso(),
    });
    if (changed.length === 0) return;
    tx.afterCommit(async () => {
      if (!this.live.mayReach([userId])) return;
      const inbox = await this.db.first(selectInbox, { userId });
      if (inbox) this.live.send(userId, 'unread', inbox);
    });
  }
}
