import { Injectable } from '@nestjs/common';
import { links, type OwnOpportunity } from '@yvo/contract';
import { eq } from 'drizzle-orm';
import { conflict, notFound } from '../../common/api-error';
import { Database } from '../../database/database';
import { reports } from '../../database/schema/moderation';
import { DecisionLog } from '../decisions/decision-log';
import { Notifier } from '../notifications/notifier';
import { OpportunityRecords } from '../partner/opportunities/opportunity-records';
import { notifyStaff } from '../vetting/notify-staff';
import { ReportsService } from './reports.service';

@Injectable()
export class TakeDownService {
  constructor(
    private readonly db: Database,
    private readonly records: OpportunityRecords,
    private readonly reports: ReportsService,
    private readonly notifier: Notifier,
    private readonly log: DecisionLog,
  ) {}

  /** To members it is a cancellation. Only the partner hears the reason. */
  takeDown(
    actorId: string,
    id: string,
    reason: string,
  ): Promise<OwnOpportunity> {
    return this.db.transaction(async (tx) => {
      const opportunity = await this.records.lock(tx, id);
      if (!opportunity) throw notFound('opportunity');
      if (opportunity.status !== 'published')
        throw conflict('not_published', 'This opportunity is not published.');
      const { title } = opportunity.content;
      await this.records.cancel(tx, opportunity, reason);
      await this.reports.closeWhere(tx, eq(reports.opportunityId, id));
      await notifyStaff(tx, this.notifier, opportunity.partnerId, {
        title: `Taken down: ${title}`,
        body: reason,
        target: links.ownOpportunity(id),
      });
      await this.log.record(tx, {
        action: 'opportunity_taken_down',
        actorId,
        subjectId: id,
        title,
        note: reason,
      });
      return this.records.read(tx, id);
    });
  }
}
