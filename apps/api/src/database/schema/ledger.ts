import { LEDGER_REASONS, REASONS_BY_FILTER } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, oneOf, primaryId } from '../columns';
import { users } from './accounts';

/** Append-only, but that a take-down blanks `title`. A trigger fills `position` and `balanceAfter` and moves the member's balance. */
export const chipLedger = pgTable(
  'chip_ledger',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Counts one member's rows from 1, in commit order. */
    position: integer().notNull(),
    delta: integer().notNull(),
    balanceAfter: integer().notNull(),
    reason: text({ enum: LEDGER_REASONS }).notNull(),
    refId: uuid().notNull(),
    title: text().notNull(),
    target: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    oneOf('chip_ledger_reason', table.reason, LEDGER_REASONS),
    check(
      'chip_ledger_sign',
      sql`${table.delta} <> 0 and (${table.delta} < 0) = (${table.reason} = 'redemption')`,
    ),
    uniqueIndex('chip_ledger_once_per_source').on(
      table.userId,
      table.reason,
      table.refId,
    ),
    uniqueIndex('chip_ledger_in_order').on(table.userId, table.position),
    index('chip_ledger_spending')
      .on(table.userId, table.position)
      .where(sql`${table.reason} in ${REASONS_BY_FILTER.spent}`.inlineParams()),
  ],
);
