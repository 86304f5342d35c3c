import { Injectable } from '@nestjs/common';
import type {
  OwnReward,
  Page,
  RewardInput,
  RewardRedemption,
} from '@yvo/contract';
import { MAX_STOCK } from '@yvo/rules';
import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { conflict } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import { timeKey, toPage, type PageDto } from '../../../common/paging';
import { timeOrder } from '../../../common/time-order';
import { Database, type Tx } from '../../../database/database';
import { personOf } from '../../../database/person-of';
import { redemptions, rewards } from '../../../database/schema/shop';
import { DecisionLog } from '../../decisions/decision-log';
import { ImagesService } from '../../images/images.service';
import { StockAnnouncer } from '../../rewards/stock-announcer';
import { SubmissionsService } from '../../vetting/submissions.service';
import { ownedBy, type Actor } from '../actor';
import { given } from '../given';
import { RewardRecords } from './reward-records';

@Injectable()
export class OwnRewardsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly records: RewardRecords,
    private readonly submissions: SubmissionsService,
    private readonly images: ImagesService,
    private readonly stock: StockAnnouncer,
    private readonly log: DecisionLog,
  ) {}

  async list(
    { partnerId }: Actor,
    { cursor, limit }: PageDto,
  ): Promise<Page<OwnReward>> {
    const { pastCursor, order } = timeOrder(
      'newest',
      [rewards.createdAt, rewards.id],
      cursor,
    );
    const rows = await this.records
      .select(this.db)
      .where(and(eq(rewards.partnerId, partnerId), pastCursor))
      .orderBy(...order)
      .limit(limit + 1);
    return toPage(rows, limit, timeKey);
  }

  async read(staff: Actor, id: string): Promise<OwnReward> {
    return ownedBy(staff, 'reward', await this.records.read(this.db, id));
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

  create(staff: Actor, input: RewardInput): Promise<OwnReward> {
    const { partnerId } = staff;
    return this.db.transaction(async (tx) => {
      await this.images.requireOwn(tx, partnerId, 'imageUrl', input.imageUrl);
      const id = randomUUID();
      await tx.orm.insert(rewards).values({
        ...input,
        id,
        partnerId,
        supplied: input.stock,
        createdAt: this.clock.iso(),
      });
      await this.submissions.submit(
        tx,
        this.records,
        await this.lock(tx, staff, id),
      );
      return this.records.read(tx, id);
    });
  }

  edit(
    staff: Actor,
    id: string,
    input: Partial<Omit<RewardInput, 'stock'>>,
  ): Promise<OwnReward> {
    return this.db.transaction(async (tx) => {
      const reward = await this.lock(tx, staff, id);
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
      return this.records.read(tx, id);
    });
  }

  /** Adds to the stock as it is now, so a sale made since the screen was loaded still counts. */
  restock(staff: Actor, id: string, quantity: number): Promise<OwnReward> {
    return this.db.transaction(async (tx) => {
      const reward = await this.lock(tx, staff, id);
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
      return this.records.read(tx, id);
    });
  }

  setPaused(staff: Actor, id: string, paused: boolean): Promise<OwnReward> {
    return this.db.transaction(async (tx) => {
      const reward = await this.lock(tx, staff, id);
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
      return this.records.read(tx, id);
    });
  }

  private async lock(tx: Tx, staff: Actor, id: string) {
    return ownedBy(staff, 'reward', await this.records.lock(tx, id));
  }
}
