import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import type { LiveEvents } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { Database } from '../../database/database';
import { statement } from '../../database/statement';
import { LiveUpdates } from '../realtime/live-updates';
import { wasApproved } from './rewards.service';

const GATHER_MS = 150;

const selectStock = statement<{ ids: string[] }, LiveEvents['stock']>(
  ({ ids }) =>
    sql`select r.id as "rewardId", r.stock from rewards r where r.id = any(${ids}) and ${wasApproved}`,
);

/**
 * Tells every device of a reward's stock. Sales are gathered and the stock is read afresh, so a rush costs
 * a few broadcasts instead of one a sale, and sales that commit out of order cannot leave an old number on screen.
 */
@Injectable()
export class StockAnnouncer implements OnModuleDestroy {
  private readonly waiting = new Set<string>();
  private timer?: NodeJS.Timeout;
  private sending = Promise.resolve();

  constructor(
    private readonly db: Database,
    private readonly live: LiveUpdates,
  ) {}

  /** Call it after the commit. */
  changed(rewardId: string): void {
    this.waiting.add(rewardId);
    this.timer ??= setTimeout(() => {
      this.timer = undefined;
      this.sending = this.sending.then(() =>
        this.db.announce(() => this.send()),
      );
    }, GATHER_MS);
  }

  onModuleDestroy(): Promise<void> {
    clearTimeout(this.timer);
    return this.sending;
  }

  private async send(): Promise<void> {
    const ids = [...this.waiting];
    this.waiting.clear();
    for (const stock of await this.db.all(selectStock, { ids }))
      this.live.sendToAll('stock', stock);
  }
}
