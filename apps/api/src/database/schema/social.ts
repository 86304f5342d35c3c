import { ACTIVITY_TYPES, FRIENDSHIP_STATUSES } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, oneOf, primaryId } from '../columns';
import { users } from './accounts';

export const friendships = pgTable(
  'friendships',
  {
    id: primaryId(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    addresseeId: uuid()
      .notNull()
      .references(() => users.id),
    status: text({ enum: FRIENDSHIP_STATUSES }).notNull(),
    createdAt: instant().notNull(),
    answeredAt: instant(),
    /** The sender took back a declined request. The row stays, so that it cannot be repeated yet. */
    withdrawn: boolean().notNull().default(false),
  },
  (table) => [
    oneOf('friendships_status', table.status, FRIENDSHIP_STATUSES),
    check(
      'friendships_two_people',
      sql`${table.requesterId} <> ${table.addresseeId}`,
    ),
    uniqueIndex('friendships_one_per_pair').on(
      sql`least(${table.requesterId}, ${table.addresseeId})`,
      sql`greatest(${table.requesterId}, ${table.addresseeId})`,
    ),
    // Wide enough to list a member's friends without reading the table.
    index('friendships_by_requester').on(
      table.requesterId,
      table.status,
      table.addresseeId,
      table.answeredAt,
    ),
    index('friendships_by_addressee').on(
      table.addresseeId,
      table.status,
      table.requesterId,
      table.answeredAt,
    ),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id),
    blockedId: uuid()
      .notNull()
      .references(() => users.id),
    /** As they were when blocked, so that blocking someone is no way to follow them to a new handle. */
    handle: text().notNull(),
    displayName: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_by_blocked').on(table.blockedId),
  ],
);

const transactionId = customType<{ data: string }>({ dataType: () => 'xid8' });

/** The transaction that last wrote the row. */
const stamp = () =>
  transactionId()
    .notNull()
    .default(sql`pg_current_xact_id()`);

/** Transaction ids can be compared only within an era. A restart, a failover or a restore begins another. */
export const currentEra = sql`((extract(epoch from pg_postmaster_start_time()) * 1000)::bigint::text || '-' || to_regclass('users')::oid::text)`;

/** Which transactions have committed, as this statement sees it. */
export const currentPosition = sql`(${currentEra} || '_' || pg_current_snapshot()::text)`;

export const activityEvents = pgTable(
  'activity_events',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: ACTIVITY_TYPES }).notNull(),
    /** The opportunity, or the reward for `redeemed`. */
    refId: uuid().notNull(),
    /** The swipe, check-in or redemption that made it. */
    sourceId: uuid().notNull(),
    createdAt: instant().notNull(),
    removedAt: instant(),
    stamp: stamp(),
    /** Where a catch-up from this event's id starts. */
    position: text().notNull().default(currentPosition),
  },
  (table) => [
    oneOf('activity_events_type', table.type, ACTIVITY_TYPES),
    uniqueIndex('activity_events_by_source').on(table.sourceId, table.type),
    index('activity_events_standing')
      .on(table.userId, table.createdAt, table.id, table.type, table.refId)
      .where(sql`${table.removedAt} is null`),
    index('activity_events_by_stamp').on(table.userId, table.stamp),
    index('activity_events_by_subject').on(table.refId),
    index('activity_events_removed')
      .on(table.removedAt)
      .where(sql`${table.removedAt} is not null`),
  ],
);

const CHANGE_KINDS = ['subject', 'member', 'friends'] as const;

/** The last change to an opportunity or reward, to a member, or to a member's friends. Triggers write it. */
export const feedChanges = pgTable(
  'feed_changes',
  {
    kind: text({ enum: CHANGE_KINDS }).notNull(),
    aboutId: uuid().notNull(),
    stamp: stamp(),
  },
  (table) => [
    primaryKey({ columns: [table.aboutId, table.kind] }),
    oneOf('feed_changes_kind', table.kind, CHANGE_KINDS),
    index('feed_changes_by_stamp').on(table.kind, table.stamp),
  ],
);
