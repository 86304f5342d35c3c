import { Injectable, type OnModuleInit } from '@nestjs/common';
import { links } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import { and, eq, isNull } from 'drizzle-orm';
import type { Staff } from '../../common/access';
import { conflict, notFound } from '../../common/api-error';
import { Database, type Tx } from '../../database/database';
import { lockMember } from '../../database/lock-member';
import { users } from '../../database/schema/accounts';
import { checkIns } from '../../database/schema/check-ins';
import { opportunities } from '../../database/schema/opportunities';
import { selectFacts } from '../check-ins/check-in-facts';
import { CheckInPayout } from '../check-ins/check-in-payout';
import { CheckInsService } from '../check-ins/check-ins.service';
import { DecisionLog } from '../decisions/decision-log';
import { Jobs } from '../jobs/jobs';
import { Notifier } from '../notifications/notifier';
import { LiveUpdates } from '../realtime/live-updates';

type Decider = Pick<Staff, 'id' | 'partnerId'>;

/** Staff answer "I was there". They can only answer: a claim always starts with the member. */
@Injectable()
export class ClaimsService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly checkIns: CheckInsService,
    private readonly payout: CheckInPayout,
    private readonly decisions: DecisionLog,
    private readonly notifier: Notifier,
    private readonly live: LiveUpdates,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    // For a claim that was made while its opportunity was being cancelled.
    this.jobs.every('lapse-claims', MINUTE_MS, () =>
      this.db.transaction((tx) => this.lapse(tx)),
    );
  }

  confirm(staff: Decider, id: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      const { claim, facts } = await this.decide(tx, staff, id, 'accepted');
      await this.payout.pay(tx, claim, facts);
      await this.notifier.send(tx, claim.userId, {
        type: 'notice',
        title: 'Staff confirmed you were there',
        body: `${facts.title}: your chips are in your balance.`,
        target: links.checkIn(id),
      });
    });
  }

  decline(staff: Decider, id: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      const { claim, facts } = await this.decide(tx, staff, id, 'rejected');
      await this.checkIns.tellRefusal(tx, claim, 'not_allowed', facts.title);
      tx.afterCommit(() => this.live.changed(claim.userId, 'checkIns'));
    });
  }

  /** Refuses the claims that wait on a cancelled opportunity, or on any, and tells their members. */
  async lapse(tx: Tx, opportunityId?: string): Promise<void> {
    const { id, userId, method } = checkIns;
    const lapsed = await tx.orm
      .update(checkIns)
      .set({ status: 'rejected', rejectCode: 'cancelled' })
      .from(opportunities)
      .where(
        and(
          eq(checkIns.status, 'pending'),
          eq(opportunities.id, checkIns.opportunityId),
          eq(opportunities.status, 'cancelled'),
          opportunityId ? eq(opportunities.id, opportunityId) : undefined,
        ),
      )
      .returning({ id, userId, method, title: opportunities.title });
    for (const claim of lapsed) {
      await this.checkIns.tellRefusal(tx, claim, 'cancelled', claim.title);
      tx.afterCommit(() => this.live.changed(claim.userId, 'checkIns'));
    }
  }

  private async decide(
    tx: Tx,
    staff: Decider,
    id: string,
    status: 'accepted' | 'rejected',
  ) {
    const [found] = await tx.orm
      .select({ claim: checkIns })
      .from(checkIns)
      .innerJoin(opportunities, eq(opportunities.id, checkIns.opportunityId))
      .innerJoin(users, eq(users.id, checkIns.userId))
      .where(
        and(
          eq(checkIns.id, id),
          eq(checkIns.method, 'staff'),
          eq(opportunities.partnerId, staff.partnerId),
          isNull(users.deletedAt),
        ),
      );
    if (!found) throw notFound('request');
    const { claim } = found;

    if (!(await lockMember(tx, claim.userId))?.active)
      throw conflict(
        'member_unavailable',
        "This member's account is closed for now.",
      );
    const facts = await tx.first(selectFacts, claim);
    if (facts?.status !== 'published')
      throw conflict('cancelled', 'This opportunity was cancelled.');
    const decided = await tx.orm
      .update(checkIns)
      .set({ status, rejectCode: status === 'rejected' ? 'not_allowed' : null })
      .where(and(eq(checkIns.id, id), eq(checkIns.status, 'pending')))
      .returning({ id: checkIns.id });
    if (decided.length === 0)
      throw conflict('already_decided', 'This one has already been settled.');

    await this.decisions.record(tx, {
      action:
        status === 'accepted' ? 'attendance_confirmed' : 'attendance_declined',
      actorId: staff.id,
      memberId: claim.userId,
      subjectId: id,
      title: facts.title,
    });
    return { claim, facts };
  }
}
