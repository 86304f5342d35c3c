import type { SyncResult } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { users } from './accounts';

export const installation = pgTable(
  'installation',
  {
    onlyRow: boolean().primaryKey().default(true),
    mode: text({ enum: ['demo', 'production'] }).notNull(),
  },
  (table) => [check('installation_only_row', sql`${table.onlyRow}`)],
);

export const jobRuns = pgTable('job_runs', {
  name: text().primaryKey(),
  dueAt: instant().notNull(),
});

/** The first answer to each sync item. */
export const syncReceipts = pgTable(
  'sync_receipts',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    id: uuid().notNull(),
    answer: jsonb().$type<Omit<SyncResult, 'id' | 'swipe'>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
