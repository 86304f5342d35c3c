import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  links,
  type RedeemRequest,
  type Redemption,
  type Reward,
  type Settlement,
} from '@yvo/contract';
import { CODE_ALPHABET, CODE_LENGTH, DAY_MS, redeemRefusal } from '@yvo/rules';
import { lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { conflict, notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database, type Tx } from '../../database/database';
import { violates } from '../../database/errors';
import { lockActingMember } from '../../database/lock-member';
import { abandonedRedemptions } from '../../database/schema/shop';
import { statement } from '../../database/statement';
import { ActivityRecorder } from '../activity/activity-recorder';
import { Jobs } from '../jobs/jobs';
import { LedgerWriter } from '../ledger/ledger-writer';
import { LiveUpdates } from '../realtime/live-updates';
import { wasApproved } from '../rewards/rewards.service';
import { StockAnnouncer } from '../rewards/stock-announcer';
import { redemptionColumns, selectOwn } from './redemption-rows';

/** Far longer than any request can stay on its way. */
const ABANDONED_KEPT_MS = 30 * DAY_MS;

type Attempt = RedeemRequest & { userId: string };

const lockReward = statement<
  Attempt,
  Pick<Reward, 'status' | 'stock' | 'cost'> & {
    used: boolean;
    abandoned: boolean;
  }
>(
  ({ id, userId, rewardId }) => sql`
    select r.status, r.stock, r.cost,
      exists (select from redemptions where id = ${id}) as used,
      exists (select from abandoned_redemptions where user_id = ${userId} and id = ${id}) as abandoned
    from rewards r where r.id = ${rewardId} and ${wasApproved} for no key update of r`,
);

const insertRedemption = statement<
  Attempt & { code: string; now: string },
  Redemption
>(
  (p) => sql`
    insert into redemptions as d (id, user_id, reward_id, title, description, cost, code, created_at)
    select ${p.id}, ${p.userId}, id, title, description, cost, ${p.code}, ${p.now} from rewards where id = ${p.rewardId}
    on conflict (code) do nothing
    returning ${redemptionColumns}`,
);

const randomCode = () =>
  Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');

const idInUse = () =>
  conflict(
    'id_in_use',
    'That id belongs to another redemption. Use a new one.',
  );

@Injectable()
export class RedeemService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly ledger: LedgerWriter,
    private readonly activity: ActivityRecorder,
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

  /** One transaction. The same id again gives the same code and charges nothing, whatever has changed since. */
  redeem(
    userId: string,
    { id, rewardId, cost }: RedeemRequest,
  ): Promise<Redemption> {
    const attempt = { id, userId, rewardId, cost };
    return this.db
      .transaction(async (tx) => {
        const { balance } = await lockActingMember(tx, userId);
        const reward = await tx.first(lockReward, attempt);
        if (!reward || reward.used) {
          const earlier = await tx.first(selectOwn, attempt);
          if (earlier?.rewardId === rewardId) return earlier;
          throw reward ? idInUse() : notFound('reward');
        }
        if (reward.abandoned)
          throw conflict(
            'abandoned',
            'That try was called off. No chips were spent.',
          );
        const refusal = redeemRefusal(reward, balance, cost);
        if (refusal)
          throw conflict(refusal.code, refusal.message, {
            shortfall: refusal.shortfall,
          });
        return this.sell(tx, attempt);
      })
      .catch((error: unknown) => {
        // Two members sent one id at once.
        throw violates(error, 'redemptions_pkey') ? idInUse() : error;
      });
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

  private async sell(tx: Tx, attempt: Attempt): Promise<Redemption> {
    const { id, userId, rewardId, cost } = attempt;
    let redemption: Redemption | undefined;
    // No row comes back when the code is taken.
    while (!redemption)
      redemption = await tx.first(insertRedemption, {
        ...attempt,
        code: randomCode(),
        now: this.clock.iso(),
      });
    await this.ledger.post(tx, {
      userId,
      delta: -cost,
      reason: 'redemption',
      refId: id,
      title: redemption.rewardTitle,
      target: links.redemption(id),
    });
    await this.activity.record(tx, {
      userId,
      type: 'redeemed',
      refId: rewardId,
      sourceId: id,
    });
    tx.afterCommit(() => {
      this.live.changed(userId, 'redemptions');
      this.stock.changed(rewardId);
    });
    return redemption;
  }
}
