import {
  CHECK_IN_METHODS,
  CHECK_IN_STATUSES,
  REJECT_CODES,
} from '@yvo/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, oneOf } from '../columns';
import { users } from './accounts';
import { opportunities } from './opportunities';

export const checkIns = pgTable(
  'check_ins',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    opportunityId: uuid()
      .notNull()
      .references(() => opportunities.id),
    method: text({ enum: CHECK_IN_METHODS }).notNull().default('location'),
    /** Kept for accepted check-ins only, and for 30 days. */
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    capturedAt: instant().notNull(),
    /** `weekIndex` of the capture time in the venue's zone. */
    week: integer().notNull(),
    /** These three are copied from the opportunity by a trigger, so that impact adds up from one index. */
    partnerId: uuid(),
    hours: doublePrecision(),
    serviceHours: doublePrecision(),
    status: text({ enum: CHECK_IN_STATUSES }).notNull(),
    rejectCode: text({ enum: REJECT_CODES }),
    /** Set when it implies impossible travel. */
    flaggedAt: instant(),
    flagClosedAt: instant(),
    syncedAt: instant().notNull(),
  },
  (table) => [
    oneOf('check_ins_status', table.status, CHECK_IN_STATUSES),
    uniqueIndex('check_ins_one_accepted')
      .on(table.userId, table.opportunityId)
      .where(sql`${table.status} = 'accepted'`),
    uniqueIndex('check_ins_one_claim')
      .on(table.userId, table.opportunityId)
      .where(sql`${table.status} = 'pending'`),
    index('check_ins_history')
      .on(
        table.userId,
        table.week,
        table.capturedAt,
        table.partnerId,
        table.hours,
        table.serviceHours,
      )
      .where(sql`${table.status} = 'accepted'`),
    index('check_ins_with_position')
      .on(table.capturedAt)
      .where(sql`${table.lat} is not null`),
    index('check_ins_by_user').on(table.userId, table.capturedAt),
    index('check_ins_unpaid')
      .on(table.userId, table.capturedAt)
      .where(sql`${table.status} <> 'accepted'`),
    index('check_ins_by_opportunity').on(
      table.opportunityId,
      table.capturedAt,
      table.id,
    ),
    index('check_ins_open_flags')
      .on(table.flaggedAt)
      .where(
        sql`${table.flaggedAt} is not null and ${table.flagClosedAt} is null`,
      ),
  ],
);

/** Everyone's impact, which a job counts so that no read has to. */
export const communityImpact = pgTable(
  'community_impact',
  {
    onlyRow: boolean().primaryKey().default(true),
    hours: doublePrecision().notNull(),
    attended: integer().notNull(),
    serviceHours: doublePrecision().notNull(),
    partnersHelped: integer().notNull(),
  },
  (table) => [check('community_impact_only_row', sql`${table.onlyRow}`)],
);
