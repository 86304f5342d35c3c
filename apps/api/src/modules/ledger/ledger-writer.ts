import { Injectable } from '@nestjs/common';
import type { LedgerEntry } from '@yvo/contract';
import { sql, type SQL } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import type { Tx } from '../../database/database';
import { statement } from '../../database/statement';
import { LiveUpdates } from '../realtime/live-updates';

export type Posting = Pick<
  LedgerEntry,
  'delta' | 'reason' | 'refId' | 'title' | 'target'
> & { userId: string };

/**
 * The only way that chips move. The database refuses an overdraft, or a second row for the same source.
 * `rows` gives the member, delta, reason, source, title, target and time. Follow the commit with `announce`.
 */
export const appendToLedger = (rows: SQL) =>
  sql`insert into chip_ledger (user_id, delta, reason, ref_id, title, target, created_at) ${rows}`;

const append = statement<Posting & { now: string }>((p) =>
  appendToLedger(
    sql`values (${p.userId}, ${p.delta}, ${p.reason}, ${p.refId}, ${p.title}, ${p.target}, ${p.now})`,
  ),
);

@Injectable()
export class LedgerWriter {
  constructor(
    private readonly clock: Clock,
    private readonly live: LiveUpdates,
  ) {}

  async post(tx: Tx, posting: Posting): Promise<void> {
    await tx.all(append, { ...posting, now: this.clock.iso() });
    tx.afterCommit(() => this.announce(posting.userId));
  }

  announce(userId: string): void {
    this.live.changed(userId, 'me', 'ledger');
  }
}
