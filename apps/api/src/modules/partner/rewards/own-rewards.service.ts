import { Injectable } from '@nestjs/common';
import type {
  OwnReward,
  Page,
  Restock,
  RewardInput,
  RewardRedemption,
} from '@yvo/contract';
import { MAX_STOCK } from '@yvo/rules';
import { and, eq, sql } from 'drizzle-orm';
import { conflict } from '../../../common/api-error';
import { timeKey, toPage, type PageDto } from '../../../common/paging';
import { timeOrder } from '../../../common/time-order';
import type { Tx } from '../../../database/database';
import { personOf } from '../../../database/person-of';
import { redemptions, restocks, rewards } from '../../../database/schema/shop';
import { DecisionLog } from '../../decisions/decision-log';
import { ImagesService } from '../../images/images.service';
import { StockAnnouncer } from '../../rewards/stock-announcer';
import type { Actor } from '../actor';
import { given } from '../given';
import {
  OwnListingsService,
  type NewRow,
} from '../listings/own-listings.service';
import { RewardRecords, type RewardFacts } from './reward-records';

@Injectable()
export class OwnRewardsService extends OwnListingsService<
  'reward',
  RewardFacts,
  RewardInput
> {
  constructor(
    protected readonly records: RewardRecords,
    private readonly images: ImagesService,
    private readonly stock: StockAnnouncer,
    private readonly log: DecisionLog,
  ) {
    super();
  }

  async redemptions(
    staff: Actor,
    rewardId: string,
    { cursor, limit }: PageDto,
  ): Promise<Page<RewardRedemption>> {
    await this.read(staff, rewardId);
    const { id, cost, status, createdAt, userId } = redemptions;
    // Partner staff get a name and a handle, and no id.
    const member = sql<
      RewardRedemption['member']
    >`${personOf(userId)}::jsonb - 'id'`;
    const { pastCursor, order } = timeOrder('newest', [createdAt, id], cursor);
    const rows = await this.db.orm
      .select({ id, cost, status, createdAt, member })
      .from(redemptions)
      .where(and(eq(redemptions.rewardId, rewardId), pastCursor))
      .orderBy(...order)
      .limit(limit + 1);
    return toPage(rows, limit, timeKey);
  }

  edit(
    staff: Actor,
    id: string,
    input: Partial<Omit<RewardInput, 'stock'>>,
  ): Promise<OwnReward> {
    return this.change(staff, id, async (tx, reward) => {
      await this.images.requireOwn(
        tx,
        staff.partnerId,
        'imageUrl',
        input.imageUrl,
      );
      await this.submissions.edit(tx, this.records, reward, (latest) => ({
        ...latest,
        ...given(input),
      }));
    });
  }

  /** Adds to the stock as it is now, so a sale made since the screen was loaded still counts. */
  restock(staff: Actor, id: string, restock: Restock): Promise<OwnReward> {
    return this.change(staff, id, async (tx, reward) => {
      if (await this.wasRestocked(tx, reward, restock)) return;
      const { quantity } = restock;
      const stock = reward.stock + quantity;
      if (stock < 0 || stock > MAX_STOCK) {
        const message = `There are ${reward.stock} in stock. Keep it from 0 to ${MAX_STOCK}.`;
        throw conflict('stock_out_of_range', message, {
          fields: { quantity: message },
        });
      }
      await tx.orm
        .update(rewards)
        .set({ stock, supplied: sql`${rewards.supplied} + ${quantity}` })
        .where(eq(rewards.id, id));
      await this.log.record(tx, {
        action: 'reward_restocked',
        actorId: staff.id,
        subjectId: id,
        title: reward.content.title,
        note: `From ${reward.stock} to ${stock}.`,
      });
      tx.afterCommit(() => this.stock.changed(id));
    });
  }

  setPaused(staff: Actor, id: string, paused: boolean): Promise<OwnReward> {
    return this.change(staff, id, async (tx, reward) => {
      if (!reward.live)
        throw conflict(
          'not_approved',
          'A moderator has to approve this reward first.',
        );
      const status = paused ? 'paused' : 'live';
      if (reward.status !== status) {
        await this.records.mark(tx, id, { status });
        await this.log.record(tx, {
          action: paused ? 'reward_paused' : 'reward_resumed',
          actorId: staff.id,
          subjectId: id,
          title: reward.content.title,
        });
        this.records.announceShop(tx);
      }
    });
  }

  protected async insert(
    tx: Tx,
    row: NewRow,
    input: RewardInput,
  ): Promise<void> {
    await this.images.requireOwn(tx, row.partnerId, 'imageUrl', input.imageUrl);
    await tx.orm
      .insert(rewards)
      .values({ ...input, ...row, supplied: input.stock });
  }

  /** Notes a new id. A known one with another quantity is refused, since it could mean either a correction or a second delivery. */
  private async wasRestocked(
    tx: Tx,
    { id: rewardId, stock }: RewardFacts,
    { id, quantity }: Restock,
  ): Promise<boolean> {
    if (!id) return false;
    const [earlier] = await tx.orm
      .select()
      .from(restocks)
      .where(and(eq(restocks.rewardId, rewardId), eq(restocks.id, id)));
    if (!earlier) {
      await tx.orm.insert(restocks).values({ rewardId, id, quantity });
      return false;
    }
    if (earlier.quantity === quantity) return true;
    const did = earlier.quantity > 0 ? 'added' : 'took away';
    throw conflict(
      'id_in_use',
      `Your earlier try went through and ${did} ${Math.abs(earlier.quantity)}. There are ${stock} in stock. This change was not made.`,
    );
  }
}
