import { ACTIVITY_TYPES, FRIENDSHIP_STATUSES } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import {
  check,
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
    index('friendships_by_requester').on(table.requesterId),
    index('friendships_by_addressee').on(table.addresseeId),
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
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] })],
);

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
  },
  (table) => [
    oneOf('activity_events_type', table.type, ACTIVITY_TYPES),
    uniqueIndex('activity_events_by_source').on(table.sourceId, table.type),
    index('activity_events_by_user').on(
      table.userId,
      table.createdAt,
      table.id,
    ),
  ],
);
