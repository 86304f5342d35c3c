import { and, eq, ne, or } from 'drizzle-orm';
import type { Tx } from '../../database/database';
import { lockActingMember, lockMember } from '../../database/lock-member';
import { friendships } from '../../database/schema/social';

/** Every change between two members holds both their rows, so requests, answers and blocks never overlap. */
export async function lockPair(
  tx: Tx,
  actorId: string,
  otherId: string,
): Promise<void> {
  for (const id of [actorId, otherId].sort())
    await (id === actorId ? lockActingMember(tx, id) : lockMember(tx, id));
}

const asking = (requesterId: string, addresseeId: string) =>
  and(
    eq(friendships.requesterId, requesterId),
    eq(friendships.addresseeId, addresseeId),
  );

export const between = (one: string, other: string) =>
  or(asking(one, other), asking(other, one));

/** Ends a friendship or a request. A decline stays on record, or taking a request back would be a way to repeat it. */
export async function endPair(
  tx: Tx,
  one: string,
  other: string,
): Promise<void> {
  await tx.orm
    .delete(friendships)
    .where(and(between(one, other), ne(friendships.status, 'declined')));
  await tx.orm
    .update(friendships)
    .set({ withdrawn: true })
    .where(between(one, other));
}
