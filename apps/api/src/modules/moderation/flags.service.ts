import { Injectable } from '@nestjs/common';
import type { FlaggedCheckIn, Page } from '@yvo/contract';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { toPage, type PageDto } from '../../common/paging';
import { timeOrder } from '../../common/time-order';
import { Database } from '../../database/database';
import { personOf } from '../../database/person-of';
import { checkIns } from '../../database/schema/check-ins';
import { opportunities } from '../../database/schema/opportunities';
import { DecisionLog } from '../decisions/decision-log';

export const isOpenFlag = and(
  isNotNull(checkIns.flaggedAt),
  isNull(checkIns.flagClosedAt),
);

@Injectable()
export class FlagsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly log: DecisionLog,
  ) {}

  async listOpen({ cursor, limit }: PageDto): Promise<Page<FlaggedCheckIn>> {
    const { id, opportunityId, capturedAt, flaggedAt } = checkIns;
    const { pastCursor, order } = timeOrder('oldest', [flaggedAt, id], cursor);
    const rows = await this.db.orm
      .select({
        id,
        opportunityId,
        capturedAt,
        flaggedAt: sql<string>`${flaggedAt}`,
        member: personOf(checkIns.userId),
        opportunityTitle: opportunities.title,
        timeZone: opportunities.timeZone,
      })
      .from(checkIns)
      .innerJoin(opportunities, eq(opportunities.id, opportunityId))
      .where(and(isOpenFlag, pastCursor))
      .orderBy(...order)
      .limit(limit + 1);
    return toPage(rows, limit, (last) => [last.flaggedAt, last.id]);
  }

  close(actorId: string, id: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      const [flag] = await tx.orm
        .update(checkIns)
        .set({ flagClosedAt: this.clock.iso() })
        .from(opportunities)
        .where(
          and(
            eq(checkIns.id, id),
            eq(opportunities.id, checkIns.opportunityId),
            isOpenFlag,
          ),
        )
        .returning({ memberId: checkIns.userId, title: opportunities.title });
      if (!flag) throw notFound('open flag');
      await this.log.record(tx, {
        ...flag,
        action: 'flag_closed',
        actorId,
        subjectId: id,
      });
    });
  }
}
