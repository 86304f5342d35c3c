import { Injectable } from '@nestjs/common';
import type { OpenReport, Page, ReportInput } from '@yvo/contract';
import { DAY_MS } from '@yvo/rules';
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { conflict, invalid, notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { timeKey, toPage, type PageDto } from '../../common/paging';
import { RateLimiter, type RateLimit } from '../../common/rate-limiter';
import { timeOrder } from '../../common/time-order';
import { Database, type Tx } from '../../database/database';
import { lockActingMember } from '../../database/lock-member';
import { personOf } from '../../database/person-of';
import { users } from '../../database/schema/accounts';
import { reports } from '../../database/schema/moderation';
import { opportunities } from '../../database/schema/opportunities';
import { DecisionLog } from '../decisions/decision-log';

const REPORTS: RateLimit = {
  name: 'reports',
  allowed: 30,
  perMs: DAY_MS,
  message: 'That is over 30 reports in a day. Try again tomorrow.',
};

export const isOpenReport = eq(reports.status, 'open');

@Injectable()
export class ReportsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limiter: RateLimiter,
    private readonly log: DecisionLog,
  ) {}

  /** The same words sent again, as after a lost reply, are the same report. */
  async file(
    reporterId: string,
    { opportunityId, userId, text }: ReportInput,
  ): Promise<{ id: string }> {
    await this.limiter.spend(REPORTS, reporterId);
    return this.db.transaction(async (tx) => {
      await lockActingMember(tx, reporterId);
      const about = await this.subjectOf(tx, reporterId, {
        opportunityId,
        userId,
      });
      const [earlier] = await tx.orm
        .select({ id: reports.id })
        .from(reports)
        .where(
          and(
            eq(reports.reporterId, reporterId),
            about,
            eq(reports.text, text),
            isOpenReport,
          ),
        );
      if (earlier) return earlier;
      const id = randomUUID();
      await tx.orm.insert(reports).values({
        id,
        reporterId,
        opportunityId,
        reportedUserId: userId,
        text,
        createdAt: this.clock.iso(),
      });
      return { id };
    });
  }

  async listOpen({ cursor, limit }: PageDto): Promise<Page<OpenReport>> {
    const { id, text, createdAt } = reports;
    const { pastCursor, order } = timeOrder('oldest', [createdAt, id], cursor);
    const rows = await this.db.orm
      .select({
        id,
        text,
        createdAt,
        member: personOf(reports.reportedUserId),
        opportunity: {
          id: opportunities.id,
          title: opportunities.title,
          status: opportunities.status,
        },
      })
      .from(reports)
      .leftJoin(opportunities, eq(opportunities.id, reports.opportunityId))
      .where(and(isOpenReport, pastCursor))
      .orderBy(...order)
      .limit(limit + 1);
    return toPage(rows, limit, timeKey);
  }

  close(actorId: string, id: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      const [report] = await tx.orm
        .select({
          status: reports.status,
          memberId: reports.reportedUserId,
          title: opportunities.title,
        })
        .from(reports)
        .leftJoin(opportunities, eq(opportunities.id, reports.opportunityId))
        .where(eq(reports.id, id))
        .for('update', { of: reports });
      if (!report) throw notFound('report');
      const { status, ...about } = report;
      if (status === 'closed')
        throw conflict('closed', 'This report is already closed.');
      await this.closeWhere(tx, eq(reports.id, id));
      await this.log.record(tx, {
        ...about,
        action: 'report_closed',
        actorId,
        subjectId: id,
      });
    });
  }

  async closeWhere(tx: Tx, which: SQL): Promise<void> {
    await tx.orm
      .update(reports)
      .set({ status: 'closed' })
      .where(and(which, isOpenReport));
  }

  /** Checks that the reporter can have seen it, and gives the condition for reports about it. */
  private async subjectOf(
    tx: Tx,
    reporterId: string,
    { opportunityId, userId }: Omit<ReportInput, 'text'>,
  ): Promise<SQL> {
    if (opportunityId && !userId) {
      const seen = and(
        eq(opportunities.id, opportunityId),
        isNotNull(opportunities.publishedAt),
      );
      if (!(await tx.orm.$count(opportunities, seen)))
        throw notFound('opportunity');
      return eq(reports.opportunityId, opportunityId);
    }
    if (!userId || opportunityId)
      throw invalid({ opportunityId: 'Give either opportunityId or userId.' });
    if (userId === reporterId)
      throw invalid({ userId: "You can't report yourself." });
    if (
      !(await tx.orm.$count(
        users,
        and(eq(users.id, userId), isNull(users.erasedAt)),
      ))
    )
      throw notFound('member');
    return eq(reports.reportedUserId, userId);
  }
}
