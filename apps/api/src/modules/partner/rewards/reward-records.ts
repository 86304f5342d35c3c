import { Injectable } from '@nestjs/common';
import { links, type OwnReward, type RewardContent } from '@yvo/contract';
import { eq, sql } from 'drizzle-orm';
import type { Queries, Tx } from '../../../database/database';
import { rewards } from '../../../database/schema/shop';
import { ImagesService } from '../../images/images.service';
import type { Subject } from '../../vetting/vettable';
import { ListingRecords, type TakeDown } from '../listings/listing-records';
import { REMOVED_TITLES } from '../listings/removed';

export type RewardFacts = Omit<OwnReward, keyof RewardContent>;

@Injectable()
export class RewardRecords extends ListingRecords<'reward', RewardFacts> {
  readonly kind = 'reward';
  readonly table = rewards;
  readonly link = links.ownReward;

  constructor(private readonly images: ImagesService) {
    super();
  }

  async store(tx: Tx, id: string, content: RewardContent): Promise<void> {
    await tx.orm.update(rewards).set(content).where(eq(rewards.id, id));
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

  /** The sweep refunds its codes, since a member's lock must come before the reward's. */
  async takeDown(
    tx: Tx,
    { id, content }: Subject<'reward'>,
    { reason }: TakeDown,
  ): Promise<void> {
    await this.close(tx, id, reason);
    await this.store(tx, id, {
      ...content,
      title: REMOVED_TITLES.reward,
      description: '',
      imageUrl: null,
    });
    await this.images.withdraw(tx, content.imageUrl);
    this.announceShop(tx);
  }

  announceShop(tx: Tx): void {
    tx.afterCommit(() =>
      this.live.sendToAll('changed', { collections: ['rewards'] }),
    );
  }

  protected select(queries: Queries) {
    const { title, description, imageUrl, cost, status, stock, supplied } =
      rewards;
    return queries.orm
      .select({
        facts: { ...this.factColumns(), status, stock, supplied },
        live: sql<boolean>`${status} not in ('pending', 'rejected')`,
        content: { title, description, imageUrl, cost },
        withheld: this.withheldColumn(),
      })
      .from(rewards);
  }
}
