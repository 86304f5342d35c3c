import { PATHWAY_STATUSES, TAGS, TASK_KINDS } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, oneOf, primaryId } from '../columns';
import { partners, users } from './accounts';

export const pathways = pgTable(
  'pathways',
  {
    id: primaryId(),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    title: text().notNull(),
    description: text().notNull(),
    status: text({ enum: PATHWAY_STATUSES }).notNull().default('pending'),
    rejectReason: text(),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  (table) => [
    oneOf('pathways_status', table.status, PATHWAY_STATUSES),
    index('pathways_by_partner').on(table.partnerId),
  ],
);

/** An edit retires a milestone or task instead of deleting it, since completions and bonuses point at it. */
export const milestones = pgTable(
  'milestones',
  {
    id: primaryId(),
    pathwayId: uuid()
      .notNull()
      .references(() => pathways.id),
    title: text().notNull(),
    position: integer().notNull(),
    chipBonus: integer().notNull(),
    retiredAt: instant(),
  },
  (table) => [
    check('milestones_bonus', sql`${table.chipBonus} between 0 and 100`),
    index('milestones_by_pathway').on(table.pathwayId),
  ],
);

export const tasks = pgTable(
  'tasks',
  {
    id: primaryId(),
    milestoneId: uuid()
      .notNull()
      .references(() => milestones.id),
    title: text().notNull(),
    position: integer().notNull(),
    kind: text({ enum: TASK_KINDS }).notNull(),
    opportunityTag: text({ enum: TAGS }),
    retiredAt: instant(),
  },
  (table) => [
    oneOf('tasks_kind', table.kind, TASK_KINDS),
    index('tasks_by_milestone').on(table.milestoneId),
  ],
);

export const taskCompletions = pgTable(
  'task_completions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    taskId: uuid()
      .notNull()
      .references(() => tasks.id),
    completedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.taskId] }),
    index('task_completions_by_task').on(table.taskId),
  ],
);

export const milestoneCompletions = pgTable(
  'milestone_completions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    milestoneId: uuid()
      .notNull()
      .references(() => milestones.id),
    completedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.milestoneId] })],
);
