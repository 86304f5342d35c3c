import { sql, type SQL } from 'drizzle-orm';
import { signedOut } from '../common/api-error';
import type { Tx } from './database';
import { statement } from './statement';

const ACTIVE = sql`deleted_at is null and suspended_at is null`;

// Rewriting the row moves `memberVersion` on. No key changes, so other members' rows can still point at it meanwhile.
const lockRow = statement<
  { userId: string },
  { balance: number; active: boolean }
>(
  ({ userId }) => sql`
    update users set created_at = created_at where id = ${userId} returning balance, ${ACTIVE} as active`,
);

/** Row locks go in one order: the member, then redemption, reward or opportunities (by id). */
export const lockMember = (tx: Tx, userId: string) =>
  tx.first(lockRow, { userId });

/** For a member's own action, which a deletion or suspension may have overtaken since the request was let in. */
export async function lockActingMember(
  tx: Tx,
  userId: string,
): Promise<{ balance: number }> {
  const member = await lockMember(tx, userId);
  if (!member?.active) throw signedOut();
  return member;
}

/** Changes with each transaction that calls `lockMember`, moves the member's chips or edits their account. */
export const memberVersion = (userId: SQL) =>
  sql`(select xmin::text from users where id = ${userId})`;

/** Locks an active member and gives one row, unless their version has moved on or somebody else holds the lock. */
export const lockUnchangedMember = (userId: SQL, version: SQL) =>
  sql`select from users where id = ${userId} and xmin::text = ${version} and ${ACTIVE} for no key update skip locked`;
