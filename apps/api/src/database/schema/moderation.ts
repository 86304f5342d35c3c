import {
  DECISION_ACTIONS,
  IMAGE_TYPES,
  LISTING_KINDS,
  REPORT_STATUSES,
  SUBMISSION_STATES,
  VETTED_KINDS,
} from '@yvo/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  json,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, instant, oneOf, primaryId } from '../columns';
import { partners, users } from './accounts';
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
    index('reports_open')
      .on(table.createdAt, table.id)
      .where(sql`${table.status} = 'open'`),
    index('reports_by_reporter').on(table.reporterId),
  ],
);

/** The moderators' queue, and the only place where a change to something live exists until it is approved. */
export const submissions = pgTable(
  'submissions',
  {
    /** The opportunity, reward, pathway or partner. Its row lock guards this row. */
    subjectId: uuid().primaryKey(),
    kind: text({ enum: VETTED_KINDS }).notNull(),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    version: integer().notNull(),
    content: json().notNull(),
    /** What members see meanwhile. Null for something new. */
    approved: json(),
    /** Only a change stays here once it is turned down, so that the partner can read why. */
    state: text({ enum: SUBMISSION_STATES }).notNull().default('waiting'),
    rejectReason: text(),
    submittedAt: instant().notNull(),
    lapsesAt: instant(),
  },
  (table) => [
    oneOf('submissions_kind', table.kind, VETTED_KINDS),
    oneOf('submissions_state', table.state, SUBMISSION_STATES),
    index('submissions_waiting')
      .on(table.submittedAt, table.subjectId)
      .where(sql`${table.state} = 'waiting'`),
  ],
);

/** A take-down blanks the listing's own rows, so that no member's query can show them. Staff read the original here. */
export const takeDowns = pgTable(
  'take_downs',
  {
    subjectId: uuid().primaryKey(),
    kind: text({ enum: LISTING_KINDS }).notNull(),
    content: json().notNull(),
    /** Its codes are refunded and its words have left members' histories. */
    swept: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [oneOf('take_downs_kind', table.kind, LISTING_KINDS)],
);

/** The bytes under an id never change, so what was vetted is what members get. */
export const images = pgTable('images', {
  id: primaryId(),
  partnerId: uuid()
    .notNull()
    .references(() => partners.id),
  type: text({ enum: IMAGE_TYPES }).notNull(),
  data: bytes().notNull(),
  approved: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

/** People stand here by id only, so that erasing an account leaves no name behind. */
export const decisions = pgTable(
  'decisions',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    action: text({ enum: DECISION_ACTIONS }).notNull(),
    actorId: uuid().references(() => users.id),
    memberId: uuid().references(() => users.id),
    subjectId: uuid(),
    title: text(),
    note: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    oneOf('decisions_action', table.action, DECISION_ACTIONS),
    index('decisions_by_member')
      .on(table.memberId)
      .where(sql`${table.memberId} is not null`),
  ],
);
