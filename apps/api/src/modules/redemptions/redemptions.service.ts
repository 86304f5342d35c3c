import { Injectable } from '@nestjs/common';
import { links, type CounterRedemption, type Redemption } from '@yvo/contract';
import { chipsText } from '@yvo/rules';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Account } from '../../common/access';
import { conflict, notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database, type Queries, type Tx } from '../../database/database';
import { lockMember } from '../../database/lock-member';
import { redemptions } from '../../database/schema/shop';
import { statement } from '../../database/statement';
import { ActivityRecorder } from '../activity/activity-recorder';
import { DecisionLog } from '../decisions/decision-log';
import { LedgerWriter } from '../ledger/ledger-writer';
import { Notifier } from '../notifications/notifier';
import { REMOVAL_KEY, REMOVED_TITLES } from '../partner/listings/removed';
import { LiveUpdates } from '../realtime/live-updates';
import { StockAnnouncer } from '../rewards/stock-announcer';
import { redemptionColumns, selectOwn } from './redemption-rows';

/** Partner staff reach their own partner's codes, and a moderator reaches all. */
export type CounterActor = Pick<Account, 'id' | 'role' | 'partnerId'>;

type Sale = Pick<Redemption, 'id' | 'rewardId' | 'rewardTitle' | 'cost'> & {
  userId: string;
};

const selectByCode = statement<
  CounterActor & { code: string },
  CounterRedemption & { userId: string }
>(
  (p) => sql`
    select ${redemptionColumns}, d.user_id as "userId", d.closed_by is not distinct from ${p.id} as "closedByYou",
      (select json_build_object('handle', handle, 'displayName', display_name)
        from users where id = d.user_id and deleted_at is null) as member
    from redemptions d
    where d.code = ${p.code}
      and (${p.role} = 'moderator' or exists (select from rewards where id = d.reward_id and partner_id = ${p.partnerId}))`,
);

/** What happens to a code after the sale. Each change holds the member's lock, which puts a fulfilment and a refund in order. */
@Injectable()
export class RedemptionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly ledger: LedgerWriter,
    private readonly activity: ActivityRecorder,
    private readonly decisions: DecisionLog,
    private readonly notifier: Notifier,
    private readonly stock: StockAnnouncer,
    private readonly live: LiveUpdates,
  ) {}

  async lookUp(actor: CounterActor, code: string): Promise<CounterRedemption> {
    return (await this.find(this.db, actor, code)).redemption;
  }

  fulfil(actor: CounterActor, code: string): Promise<CounterRedemption> {
    return this.close(
      actor,
      code,
      async (tx, { id, userId, rewardTitle, partnerName }) => {
        await tx.orm
          .update(redemptions)
          .set({
            status: 'fulfilled',
            fulfilledAt: this.clock.iso(),
            closedBy: actor.id,
          })
          .where(eq(redemptions.id, id));
        await this.decisions.record(tx, {
          action: 'code_fulfilled',
          actorId: actor.id,
          memberId: userId,
          subjectId: id,
          title: rewardTitle,
        });
        await this.notifier.send(tx, userId, {
          type: 'redemption',
          title: 'Reward collected',
          body: `${partnerName} confirmed your code for ${rewardTitle}. Enjoy!`,
          target: links.redemption(id),
        });
        tx.afterCommit(() => this.live.changed(userId, 'redemptions'));
      },
    );
  }

  /** Refunds what was paid and restocks. The member reads `reason`. */
  cancel(
    actor: CounterActor,
    code: string,
    reason?: string,
  ): Promise<CounterRedemption> {
    const note = reason || null;
    return this.close(actor, code, async (tx, sale) => {
      const { id, userId, rewardTitle, cost } = sale;
      await this.refund(tx, sale, { closedBy: actor.id, cancelReason: note });
      await this.decisions.record(tx, {
        action: 'code_cancelled',
        actorId: actor.id,
        memberId: userId,
        subjectId: id,
        title: rewardTitle,
        note,
      });
      await this.notifier.send(tx, userId, {
        type: 'notice',
        title: `You got ${chipsText(cost)} back`,
        body: `Your code for ${rewardTitle} was cancelled.`,
        target: links.redemption(id),
      });
    });
  }

  /** For a reward that was taken down: blanks its words on every code, and refunds those that are unused. Safe to repeat. */
  async recall(rewardId: string): Promise<void> {
    const { id, userId, title, status } = redemptions;
    const ofReward = eq(redemptions.rewardId, rewardId);
    await this.db.transaction(async (tx) =>
      tx.orm
        .update(redemptions)
        .set({ title: REMOVED_TITLES.reward, description: '' })
        .where(and(ofReward, ne(title, REMOVED_TITLES.reward))),
    );
    const unused = await this.db.orm
      .select({ id, userId })
      .from(redemptions)
      .where(and(ofReward, eq(status, 'issued')));
    for (const code of unused)
      await this.db.transaction((tx) => this.refundRecalled(tx, code));
  }

  /** For account deletion, with the member already locked. It also drops staff's typed reasons, which may name the member. */
  async cancelUnused(tx: Tx, userId: string): Promise<void> {
    const { id, rewardId, title, cost } = redemptions;
    const theirs = eq(redemptions.userId, userId);
    const unused = await tx.orm
      .select({ id, rewardId, rewardTitle: title, cost })
      .from(redemptions)
      .where(and(theirs, eq(redemptions.status, 'issued')))
      .orderBy(rewardId);
    for (const sale of unused) await this.refund(tx, { ...sale, userId });
    await tx.orm.update(redemptions).set({ cancelReason: null }).where(theirs);
  }

  private async find(queries: Queries, actor: CounterActor, code: string) {
    const found = await queries.first(selectByCode, { ...actor, code });
    if (!found) throw notFound('code');
    const { userId, ...redemption } = found;
    return { userId, redemption };
  }

  private close(
    actor: CounterActor,
    code: string,
    change: (tx: Tx, sale: Redemption & Sale) => Promise<void>,
  ): Promise<CounterRedemption> {
    return this.db.transaction(async (tx) => {
      await lockMember(tx, (await this.find(tx, actor, code)).userId);
      // Read again: another counter may have closed it while this one waited for the lock.
      const { userId, redemption } = await this.find(tx, actor, code);
      if (redemption.status === 'fulfilled')
        throw conflict('already_used', 'This code has already been used.');
      if (redemption.status === 'cancelled')
        throw conflict(
          'already_cancelled',
          'This code was cancelled and refunded.',
        );
      await change(tx, { ...redemption, userId });
      return (await this.find(tx, actor, code)).redemption;
    });
  }

  private async refundRecalled(
    tx: Tx,
    { id, userId }: Pick<Sale, 'id' | 'userId'>,
  ): Promise<void> {
    await lockMember(tx, userId);
    const sale = await tx.first(selectOwn, { id, userId });
    if (sale?.status !== 'issued') return;
    await this.refund(
      tx,
      { ...sale, userId },
      { cancelReason: 'A moderator removed this reward.' },
    );
    await this.notifier.send(tx, userId, {
      type: 'notice',
      title: `You got ${chipsText(sale.cost)} back`,
      body: `A moderator removed a reward from ${sale.partnerName}, so your code no longer works. Please don't go to collect it.`,
      target: links.redemption(id),
      onceKey: REMOVAL_KEY + id,
    });
  }

  private async refund(
    tx: Tx,
    { id, userId, rewardId, rewardTitle, cost }: Sale,
    cause?: { closedBy?: string; cancelReason: string | null },
  ): Promise<void> {
    await tx.orm
      .update(redemptions)
      .set({ status: 'cancelled', cancelledAt: this.clock.iso(), ...cause })
      .where(eq(redemptions.id, id));
    await this.ledger.post(tx, {
      userId,
      delta: cost,
      reason: 'refund',
      refId: id,
      title: rewardTitle,
      target: links.redemption(id),
    });
    await this.activity.retract(tx, {
      userId,
      type: 'redeemed',
      refId: rewardId,
      sourceId: id,
    });
    tx.afterCommit(() => {
      this.live.changed(userId, 'redemptions');
      this.stock.changed(rewardId);
    });
  }
}
