import { REDEMPTION_STATUSES, REWARD_STATUSES } from '@yvo/contract';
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

export const rewards = pgTable(
  'rewards',
  {
    id: primaryId(),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    title: text().notNull(),
    description: text().notNull(),
    imageUrl: text(),
    cost: integer().notNull(),
    stock: integer().notNull(),
    /** Every unit ever put in stock. Less the redemptions that stand, it must equal `stock`. */
    supplied: integer().notNull(),
    status: text({ enum: REWARD_STATUSES }).notNull().default('pending'),
    rejectReason: text(),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  (table) => [
    oneOf('rewards_status', table.status, REWARD_STATUSES),
    check('rewards_cost_positive', sql`${table.cost} > 0`),
    check('rewards_stock_not_negative', sql`${table.stock} >= 0`),
    index('rewards_live')
      .on(table.cost, table.id)
      .where(sql`${table.status} = 'live'`),
    index('rewards_by_partner').on(table.partnerId, table.createdAt),
  ],
);

/** A restock's device-made id, so that a repeated one counts once. */
export const restocks = pgTable(
  'restocks',
  {
    rewardId: uuid()
      .notNull()
      .references(() => rewards.id),
    id: uuid().notNull(),
    quantity: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.rewardId, table.id] })],
);

/** Triggers move the reward's stock, and allow only issued → fulfilled and issued → cancelled. */
export const redemptions = pgTable(
  'redemptions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    rewardId: uuid()
      .notNull()
      .references(() => rewards.id),
    /** This, `description` and `cost` are the reward's at the time of the sale. */
    title: text().notNull(),
    description: text().notNull(),
    cost: integer().notNull(),
    code: text().notNull().unique('redemptions_code_unique'),
    status: text({ enum: REDEMPTION_STATUSES }).notNull().default('issued'),
    createdAt: instant().notNull(),
    fulfilledAt: instant(),
    cancelledAt: instant(),
    cancelReason: text(),
    /** The staff who fulfilled or cancelled it. */
    closedBy: uuid().references(() => users.id),
  },
  (table) => [
    oneOf('redemptions_status', table.status, REDEMPTION_STATUSES),
    check('redemptions_cost_positive', sql`${table.cost} > 0`),
    check(
      'redemptions_times_match_status',
      sql`(${table.status} = 'fulfilled') = (${table.fulfilledAt} is not null) and (${table.status} = 'cancelled') = (${table.cancelledAt} is not null)`,
    ),
    index('redemptions_unused')
      .on(table.userId)
      .where(sql`${table.status} = 'issued'`),
    index('redemptions_by_user').on(table.userId, table.createdAt, table.id),
    index('redemptions_by_reward').on(
      table.rewardId,
      table.createdAt,
      table.id,
    ),
  ],
);

/** Ids that were refused or given up on. A request that was delayed or repeated must not buy after the member was told that it had not. */
export const abandonedRedemptions = pgTable(
  'abandoned_redemptions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    id: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
