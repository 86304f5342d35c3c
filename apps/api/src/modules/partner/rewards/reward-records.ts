import { Injectable } from '@nestjs/common';
import { links, type OwnReward, type RewardContent } from '@yvo/contract';
import { eq, sql } from 'drizzle-orm';
import { notFound } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import type { Queries, Tx } from '../../../database/database';
import { rewards } from '../../../database/schema/shop';
import { ImagesService } from '../../images/images.service';
import { LiveUpdates } from '../../realtime/live-updates';
import {
  changeOf,
  type Standing,
  type Subject,
  type Vettable,
} from '../../vetting/vettable';

const contentColumns = {
  title: rewards.title,
  description: rewards.description,
  imageUrl: rewards.imageUrl,
  cost: rewards.cost,
};

const standingColumns = {
  id: rewards.id,
  partnerId: rewards.partnerId,
  version: rewards.version,
  status: rewards.status,
  stock: rewards.stock,
};

@Injectable()
export class RewardRecords implements Vettable<'reward'> {
  readonly kind = 'reward';
  readonly link = links.ownReward;

  constructor(
    private readonly clock: Clock,
    private readonly images: ImagesService,
    private readonly live: LiveUpdates,
  ) {}

  select(queries: Queries) {
    return queries.orm
      .select({
        ...contentColumns,
        ...standingColumns,
        rejectReason: rewards.rejectReason,
        createdAt: rewards.createdAt,
        change: changeOf<'reward'>(rewards.id, this.clock.iso()),
      })
      .from(rewards);
  }

  async read(queries: Queries, id: string): Promise<OwnReward> {
    const [row] = await this.select(queries).where(eq(rewards.id, id));
    if (!row) throw notFound(this.kind);
    return row;
  }

  async lock(tx: Tx, id: string) {
    const [row] = await tx.orm
      .select({
        ...standingColumns,
        live: sql<boolean>`${rewards.status} in ('live', 'paused')`,
        content: contentColumns,
      })
      .from(rewards)
      .where(eq(rewards.id, id))
      .for('no key update');
    return row;
  }

  async store(tx: Tx, id: string, content: RewardContent): Promise<void> {
    await tx.orm.update(rewards).set(content).where(eq(rewards.id, id));
  }

  async mark(
    tx: Tx,
    id: string,
    standing: Standing | { status: 'live' | 'paused' },
  ): Promise<void> {
    await tx.orm.update(rewards).set(standing).where(eq(rewards.id, id));
  }

  /** An approved change leaves a paused reward paused. */
  async publish(
    tx: Tx,
    { id, live }: Subject<'reward'>,
    { imageUrl }: RewardContent,
  ): Promise<void> {
    await this.images.approve(tx, imageUrl);
    if (!live) await this.mark(tx, id, { status: 'live' });
    this.announceShop(tx);
  }

  announceShop(tx: Tx): void {
    tx.afterCommit(() =>
      this.live.sendToAll('changed', { collections: ['rewards'] }),
    );
  }
}
