import {
  OPPORTUNITY_STATUSES,
  SWIPE_DIRECTIONS,
  TAGS,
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
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, oneOf, primaryId } from '../columns';
import { cellOf, foldedText } from '../search-sql';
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
    mapCell: integer()
      .notNull()
      .generatedAlwaysAs(cellOf(sql`lat`, sql`lng`)),
    /** One bit for each of `TAGS`, so that ranking counts bits and unpacks no arrays. */
    tagBits: integer()
      .notNull()
      .generatedAlwaysAs(
        sql.raw(
          TAGS.map(
            (tag, bit) => `('${tag}' = any(tags))::int * ${2 ** bit}`,
          ).join(' + '),
        ),
      ),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        foldedText(sql`title || ' ' || address || ' ' || description`),
      ),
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
    index('opportunities_by_place')
      .on(table.mapCell, table.endAt, table.startAt)
      .where(sql`${table.status} = 'published'`),
    // These two serve the jobs that announce and remind.
    index('opportunities_by_publication').on(table.publishedAt),
    index('opportunities_by_start').on(table.startAt),
  ],
);

/** The part of each vetted opportunity's JSON that is the same for every member, kept by triggers. */
export const opportunityCards = pgTable('opportunity_cards', {
  id: uuid()
    .primaryKey()
    .references(() => opportunities.id, { onDelete: 'cascade' }),
  /** An object that still lacks its closing brace. */
  opening: text().notNull(),
});

/** A member's latest word on an opportunity. A removed one stays, so that an older swipe cannot bring it back. */
export const swipes = pgTable(
  'swipes',
  {
    /** New with each swipe, and the source of its feed event. */
    id: uuid().notNull().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    opportunityId: uuid()
      .notNull()
      .references(() => opportunities.id),
    direction: text({ enum: SWIPE_DIRECTIONS }).notNull(),
    createdAt: instant().notNull(),
    removedAt: instant(),
    /** The opportunity's end, kept by triggers, so that reads skip years of old swipes. */
    endAt: instant()
      .notNull()
      .default(sql`'infinity'`),
  },
  (table) => [
    oneOf('swipes_direction', table.direction, SWIPE_DIRECTIONS),
    primaryKey({
      name: 'swipes_one_each',
      columns: [table.opportunityId, table.userId],
    }),
    index('swipes_by_member').on(table.userId, table.endAt),
    index('swipes_live_interests')
      .on(table.opportunityId, table.userId)
      .where(
        sql`${table.removedAt} is null and ${table.direction} = 'interest'`,
      ),
  ],
);
