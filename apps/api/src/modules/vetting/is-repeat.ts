import type { VettedKind } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { conflict } from '../../common/api-error';
import type { Tx } from '../../database/database';
import { statement } from '../../database/statement';

interface Claim {
  id: string;
  kind: VettedKind;
  partnerId: string;
}

const takeTurn = statement<Pick<Claim, 'id'>>(
  ({ id }) => sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`,
);

// All four kinds share the queue, which goes by id alone, so an id may name only one record among them.
const selectHolder = statement<Pick<Claim, 'id'>, Omit<Claim, 'id'>>(
  ({ id }) => sql`
    select 'opportunity' as kind, partner_id as "partnerId" from opportunities where id = ${id}
    union all select 'reward', partner_id from rewards where id = ${id}
    union all select 'pathway', partner_id from pathways where id = ${id}
    union all select 'partner', id from partners where id = ${id}`,
);

/** Whether an earlier request has already created this record. If not, the id is this transaction's to use. */
export async function isRepeat(tx: Tx, claim: Claim): Promise<boolean> {
  await tx.all(takeTurn, claim);
  const holder = await tx.first(selectHolder, claim);
  if (!holder) return false;
  if (holder.kind === claim.kind && holder.partnerId === claim.partnerId)
    return true;
  throw conflict(
    'id_in_use',
    'That id belongs to another record. Use a new one.',
  );
}
