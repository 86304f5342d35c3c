import { sql } from 'drizzle-orm';
import { signedOut } from '../common/api-error';
import type { Tx } from './database';
import { statement } from './statement';

// NO KEY UPDATE, so that other members' rows can still point at this one meanwhile.
const lockRow = statement<
  { userId: string },
  { balance: number; active: boolean }
>(
  ({ userId }) => sql`
    select balance, deleted_at is null and suspended_at is null as active
    from users where id = ${userId} for no key update`,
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
