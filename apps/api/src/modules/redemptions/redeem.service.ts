import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  links,
  type RedeemRequest,
  type Redemption,
  type Settlement,
} from '@yvo/contract';
import { CODE_ALPHABET, CODE_LENGTH, DAY_MS, redeemRefusal } from '@yvo/rules';
import { lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { conflict, notFound, signedOut } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { lockActingMember } from '../../database/lock-member';
import { abandonedRedemptions } from '../../database/schema/shop';
import { statement } from '../../database/statement';
import { ActivityAnnouncer } from '../activity/activity-announcer';
import { Jobs } from '../jobs/jobs';
import { LedgerWriter } from '../ledger/ledger-writer';
import { LiveUpdates } from '../realtime/live-updates';
import { StockAnnouncer } from '../rewards/stock-announcer';
import { redemptionColumns, selectOwn } from './redemption-rows';
import { sell } from './sell';

/** Far longer than any request can stay on its way. */
const ABANDONED_KEPT_MS = 30 * DAY_MS;

const selectEarlier = statement<
  { id: string },
  Redemption & { buyerId: string }
>(
  ({ id }) =>
    sql`select ${redemptionColumns}, d.user_id as "buyerId" from redemptions d where d.id = ${id}`,
);

const randomCode = () =>
  Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');

@Injectable()
export class RedeemService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly ledger: LedgerWriter,
    private readonly activity: ActivityAnnouncer,
    private readonly stock: StockAnnouncer,
    private readonly live: LiveUpdates,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.jobs.every('forget-abandoned-redemptions', DAY_MS, () =>
      this.db.orm
        .delete(abandonedRedemptions)
        .where(
          lt(
            abandonedRedemptions.createdAt,
            this.clock.iso(-ABANDONED_KEPT_MS),
          ),
        ),
    );
  }

  /** The same id again gives the same code and charges nothing, whatever has changed since. */
  async redeem(userId: string, request: RedeemRequest): Promise<Redemption> {
    const { id, rewardId, cost } = request;
    const result = await this.db.first(sell, {
      id,
      rewardId,
      cost,
      userId,
      code: randomCode(),
      target: links.redemption(id),
      now: this.clock.iso(),
    });
    if (!result) throw signedOut();
    const { balance, abandoned, reward, sale } = result;
    if (sale) {
      await this.db.announce(() => this.announce(userId, sale));
      return sale;
    }

    const earlier = await this.db.first(selectEarlier, { id });
    if (earlier) {
      const { buyerId, ...redemption } = earlier;
      if (buyerId === userId && redemption.rewardId === rewardId)
        return redemption;
      throw conflict(
        'id_in_use',
        'That id belongs to another redemption. Use a new one.',
      );
    }
    if (!reward) throw notFound('reward');
    const refusal = redeemRefusal(reward, balance, cost);
    // Nothing else stops a sale, so its code was taken.
    if (!refusal && !abandoned) return this.redeem(userId, request);

    // Networks repeat requests. A "no" must hold for the other copy too, though chips or stock arrive between the two.
    const { redemption } = await this.settle(userId, id);
    if (redemption) return redemption;
    throw refusal
      ? conflict(refusal.code, refusal.message, {
          shortfall: refusal.shortfall,
        })
      : conflict(
          'abandoned',
          'That try was refused or called off. Start a new one.',
        );
  }

  /** What became of a request whose reply was lost. The member's lock makes it either come first or never buy. */
  settle(userId: string, id: string): Promise<Settlement> {
    return this.db.transaction(async (tx) => {
      await lockActingMember(tx, userId);
      const redemption = await tx.first(selectOwn, { userId, id });
      if (redemption) return { redemption };
      await tx.orm
        .insert(abandonedRedemptions)
        .values({ userId, id, createdAt: this.clock.iso() })
        .onConflictDoNothing();
      return { redemption: null };
    });
  }

  private announce(
    userId: string,
    { id, rewardId }: Redemption,
  ): Promise<void> {
    this.ledger.announce(userId);
    this.live.changed(userId, 'redemptions');
    this.stock.changed(rewardId);
    return this.activity.announce([id]);
  }
}
