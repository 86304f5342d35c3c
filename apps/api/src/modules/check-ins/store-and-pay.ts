import { sql } from 'drizzle-orm';
import type { Queries } from '../../database/database';
import { isDuplicateKey, isRetryable } from '../../database/errors';
import { lockUnchangedMember } from '../../database/lock-member';
import { statement, type Placeholders } from '../../database/statement';
import { insertReceipt, type Receipt } from '../sync/sync.service';
import { paymentWrites, type Payment } from './check-in-payout';
import { insertCheckIn, type NewRow } from './check-in-row';

/** An accepted check-in, ready to be written if its member still has this version. */
export type Decided = NewRow & Payment & Receipt & { version: string };

const COLUMN_TYPES: Record<keyof Decided, string> = {
  id: 'uuid',
  userId: 'uuid',
  opportunityId: 'uuid',
  method: 'text',
  status: 'text',
  rejectCode: 'text',
  capturedAt: 'timestamptz',
  week: 'int',
  lat: 'float8',
  lng: 'float8',
  accuracyM: 'float8',
  now: 'timestamptz',
  chipValue: 'int',
  title: 'text',
  target: 'text',
  taskIds: 'uuid[]',
  answer: 'text',
  version: 'text',
};

const writeAll = statement<{ decided: string }, { userId: string }>((p) => {
  const columns = Object.entries(COLUMN_TYPES);
  const definitions = columns.map(([name, type]) => `"${name}" ${type}`);
  const each = Object.fromEntries(
    columns.map(([name]) => [name, sql.raw(`decided."${name}"`)]),
  ) as Placeholders<Decided>;
  const from = sql`from decided`;
  return sql`
    with decided as materialized (
      select decided.* from json_to_recordset(${p.decided}::text::json) decided (${sql.raw(definitions.join(', '))}),
        lateral (${lockUnchangedMember(each.userId, each.version)}) member),
    stored as (${insertCheckIn(each)} ${from}),
    ${paymentWrites(each, from)},
    receipt as (${insertReceipt(each)} ${from})
    select "userId" ${from}`;
});

/** Writes a crowd's check-ins in one statement, and says which went in. A used id or a deadlock keeps them all out. */
export async function storeAndPay(
  queries: Queries,
  crowd: Decided[],
): Promise<Map<Decided, boolean>> {
  // One for each member, since it outdates what their others were decided on.
  const chosen = [...new Map(crowd.map((one) => [one.userId, one])).values()];
  const rows = await queries
    .all(writeAll, { decided: JSON.stringify(chosen) })
    .catch((error: unknown) => {
      if (isDuplicateKey(error) || isRetryable(error)) return [];
      throw error;
    });
  const paid = new Set(rows.map(({ userId }) => userId));
  return new Map(chosen.map((one) => [one, paid.has(one.userId)]));
}
