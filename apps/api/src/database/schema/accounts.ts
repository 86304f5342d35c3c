import {
  ACTIVITY_TYPES,
  ROLES,
  type ActivityType,
  type Me,
  type Tag,
} from '@yvo/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, oneOf, primaryId } from '../columns';
import { cellOf } from '../search-sql';

export const partners = pgTable(
  'partners',
  {
    id: primaryId(),
    name: text().notNull(),
    verified: boolean().notNull().default(false),
    logoUrl: text(),
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  (table) => [index('partners_by_age').on(table.createdAt, table.id)],
);

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    /** The normalised email or phone. Null from deletion on, which frees it for a new account. */
    authId: text().unique('users_contact_unique'),
    role: text({ enum: ROLES }).notNull().default('youth'),
    partnerId: uuid().references(() => partners.id),
    handle: text().unique('users_handle_unique'),
    displayName: text(),
    birthYear: integer(),
    homeLat: doublePrecision(),
    homeLng: doublePrecision(),
    homeName: text(),
    radiusKm: integer().notNull().default(15),
    interestTags: text().array().$type<Tag[]>().notNull().default([]),
    /** A type that is missing here is on. */
    pushOptIn: jsonb().$type<Partial<Me['pushOptIn']>>().notNull().default({}),
    sharedTypes: text()
      .array()
      .$type<ActivityType[]>()
      .notNull()
      .default([...ACTIVITY_TYPES]),
    /** This and `ledgerLength` are kept by the ledger's trigger. */
    balance: integer().notNull().default(0),
    ledgerLength: integer().notNull().default(0),
    goalRewardId: uuid(),
    createdAt: instant().notNull(),
    suspendedAt: instant(),
    deletedAt: instant(),
    erasedAt: instant(),
  },
  (table) => [
    oneOf('users_role', table.role, ROLES),
    check('users_balance_not_negative', sql`${table.balance} >= 0`),
    check('users_handle_form', sql`${table.handle} ~ '^[a-z0-9_]{3,20}$'`),
    check('users_radius', sql`${table.radiusKm} between 5 and 50`),
    check(
      'users_only_staff_have_a_partner',
      sql`(${table.role} = 'partner') = (${table.partnerId} is not null)`,
    ),
    index('users_by_partner')
      .on(table.partnerId)
      .where(sql`${table.partnerId} is not null`),
    index('users_by_home').on(sql`(${cellOf(sql`home_lat`, sql`home_lng`)})`),
    index('users_suspended')
      .on(table.handle)
      .where(sql`${table.suspendedAt} is not null`),
    index('users_to_erase')
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null and ${table.erasedAt} is null`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    id: primaryId(),
    serial: integer().generatedAlwaysAsIdentity({ cycle: true }),
    contact: text().notNull(),
    /** Set when the code proves a new contact for this account. Such a code signs nobody in. */
    forUserId: uuid().references(() => users.id),
    codeHash: text().notNull(),
    wrongGuesses: integer().notNull().default(0),
    used: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('one_time_codes_by_contact').on(table.contact, table.serial),
  ],
);
