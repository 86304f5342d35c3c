import {
  OPPORTUNITY_STATUSES,
  SWIPE_DIRECTIONS,
  type Tag,
} from '@yvo/contract';
import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, oneOf, primaryId } from '../columns';
import { partners, users } from './accounts';

export const opportunities = pgTable(
  'opportunities',
  {
    id: primaryId(),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    title: text().notNull(),
    description: text().notNull(),
    tags: text().array().$type<Tag[]>().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text().notNull(),
    timeZone: text().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    checkInRadiusM: integer().notNull().default(150),
    chipValue: integer().notNull(),
    capacity: integer(),
    serviceHours: numeric({ precision: 6, scale: 2, mode: 'number' })
      .notNull()
      .default(0),
    status: text({ enum: OPPORTUNITY_STATUSES }).notNull().default('draft'),
    rejectReason: text(),
    /** Goes up with every edit, so that an approval names what was read. */
    version: integer().notNull().default(1),
    /** Null until first approved. Members never see a row without it, cancelled or not. */
    publishedAt: instant(),
    interestCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    oneOf('opportunities_status', table.status, OPPORTUNITY_STATUSES),
    check(
      'opportunities_chip_value',
      sql`${table.chipValue} between 1 and 100`,
    ),
    check(
      'opportunities_end_after_start',
      sql`${table.endAt} > ${table.startAt}`,
    ),
    check(
      'opportunities_interest_not_negative',
      sql`${table.interestCount} >= 0`,
    ),
    check(
      'opportunities_published_was_approved',
      sql`${table.status} <> 'published' or ${table.publishedAt} is not null`,
    ),
    index('opportunities_by_partner').on(
      table.partnerId,
      table.status,
      table.startAt,
    ),
  ],
);

export const swipes = pgTable(
  'swipes',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    opportunityId: uuid()
      .notNull()
      .references(() => opportunities.id),
    direction: text({ enum: SWIPE_DIRECTIONS }).notNull(),
    createdAt: instant().notNull(),
    removedAt: instant(),
  },
  (table) => [
    oneOf('swipes_direction', table.direction, SWIPE_DIRECTIONS),
    uniqueIndex('swipes_one_live')
      .on(table.userId, table.opportunityId)
      .where(sql`${table.removedAt} is null`),
    index('swipes_live_interests')
      .on(table.opportunityId, table.userId)
      .where(
        sql`${table.removedAt} is null and ${table.direction} = 'interest'`,
      ),
  ],
);
