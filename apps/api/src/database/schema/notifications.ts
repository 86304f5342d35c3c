import { NOTIFICATION_TYPES } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, oneOf, primaryId } from '../columns';
import { users } from './accounts';
import { opportunities } from './opportunities';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    target: text().notNull(),
    /** The member whom the text names, so that it can be withdrawn when they are hidden. */
    aboutUserId: uuid().references(() => users.id),
    onceKey: text(),
    readAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    oneOf('notifications_type', table.type, NOTIFICATION_TYPES),
    index('notifications_by_user').on(table.userId, table.createdAt, table.id),
    index('notifications_by_target').on(table.target),
    index('notifications_by_age').on(table.createdAt),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`${table.readAt} is null`),
    index('notifications_about')
      .on(table.aboutUserId)
      .where(sql`${table.aboutUserId} is not null`),
    uniqueIndex('notifications_once')
      .on(table.userId, table.onceKey)
      .where(sql`${table.onceKey} is not null`),
  ],
);

/** Opportunities that members nearby have been told of. */
export const announcedOpportunities = pgTable('announced_opportunities', {
  opportunityId: uuid()
    .primaryKey()
    .references(() => opportunities.id),
});
