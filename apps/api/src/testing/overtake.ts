import { sql } from 'drizzle-orm';
import type { Tx } from '../database/database';
import { lockMember } from '../database/lock-member';
import type { TestApi } from './test-api';

const WAITING = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Commits `change` while `request` waits for the member's lock or to write a receipt, then gives its reply. Needs PostgreSQL. */
export async function overtake<Reply>(
  api: TestApi,
  member: { id: string },
  request: () => Promise<Reply>,
  change: (tx: Tx) => Promise<unknown>,
): Promise<Reply> {
  const { reply } = await api.db.transaction(async (tx) => {
    await lockMember(tx, member.id);
    await tx.orm.execute(sql`lock table sync_receipts in share mode`);
    const reply = request();
    while ((await api.db.orm.execute(WAITING)).length === 0);
    await change(tx);
    return { reply };
  });
  return reply;
}
