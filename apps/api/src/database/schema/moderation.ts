import { REPORT_STATUSES } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { check, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, oneOf, primaryId } from '../columns';
import { users } from './accounts';
import { opportunities } from './opportunities';

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    opportunityId: uuid().references(() => opportunities.id),
    reportedUserId: uuid().references(() => users.id),
    text: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    createdAt: instant().notNull(),
  },
  (table) => [
    oneOf('reports_status', table.status, REPORT_STATUSES),
    check(
      'reports_one_subject',
      sql`num_nonnulls(${table.opportunityId}, ${table.reportedUserId}) = 1`,
    ),
  ],
);
