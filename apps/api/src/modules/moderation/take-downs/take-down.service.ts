import { Injectable } from '@nestjs/common';
import type { ListingKind, Owned } from '@yvo/contract';
import { eq } from 'drizzle-orm';
import { conflict, notFound } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import { Database } from '../../../database/database';
import { reports, takeDowns } from '../../../database/schema/moderation';
import { DecisionLog } from '../../decisions/decision-log';
import { Notifier } from '../../notifications/notifier';
import type { ListingRecords } from '../../partner/listings/listing-records';
import { OpportunityRecords } from '../../partner/opportunities/opportunity-records';
import { OrganisationRecords } from '../../partner/organisation/organisation-records';
import { PathwayRecords } from '../../partner/pathways/pathway-records';
import { RewardRecords } from '../../partner/rewards/reward-records';
import { notifyStaff } from '../../vetting/notify-staff';
import { ReportsService } from '../reports.service';
import { TakeDownSweep } from './take-down-sweep';

@Injectable()
export class TakeDownService {
  private readonly kinds: Record<ListingKind, ListingRecords<ListingKind>>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly organisations: OrganisationRecords,
    private readonly reports: ReportsService,
    private readonly sweep: TakeDownSweep,
    private readonly notifier: Notifier,
    private readonly log: DecisionLog,
    opportunity: OpportunityRecords,
    reward: RewardRecords,
    pathway: PathwayRecords,
  ) {
    this.kinds = { opportunity, reward, pathway };
  }

  /** For anything that members have seen, even if its partner has since paused or cancelled it. Only the partner hears the reason. */
  takeDown(
    actorId: string,
    kind: ListingKind,
    id: string,
    reason: string,
  ): Promise<Owned<ListingKind>> {
    const records = this.kinds[kind];
    return this.db.transaction(async (tx) => {
      const subject = await records.lock(tx, id);
      if (!subject) throw notFound(kind);
      const { live, status, rejectReason, partnerId, content } = subject;
      if (!live)
        throw conflict('not_published', `This ${kind} is not published.`);
      if (status === 'cancelled' && rejectReason)
        throw conflict('not_published', `This ${kind} is already taken down.`);

      await tx.orm
        .insert(takeDowns)
        .values({ subjectId: id, kind, content, createdAt: this.clock.iso() });
      // First, so that devices find the copies gone when they hear of it.
      tx.afterCommit(() => this.sweep.run(kind, id));
      const { name } = await this.organisations.read(tx, partnerId);
      await records.takeDown(tx, subject, { reason, partnerName: name });
      await this.reports.closeWhere(tx, eq(reports.opportunityId, id));
      await notifyStaff(tx, this.notifier, partnerId, {
        title: `Taken down: ${content.title}`,
        body: reason,
        target: records.link(id),
      });
      await this.log.record(tx, {
        action: `${kind}_taken_down`,
        actorId,
        subjectId: id,
        title: content.title,
        note: reason,
      });
      return records.read(tx, id);
    });
  }
}
