import { Injectable } from '@nestjs/common';
import type { Decision, ModerationSummary, Page } from '@yvo/contract';
import { numberField } from '@yvo/rules';
import { desc, lt } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { readCursor, toPage, type PageDto } from '../../common/paging';
import { Database } from '../../database/database';
import { personOf } from '../../database/person-of';
import { checkIns } from '../../database/schema/check-ins';
import {
  decisions,
  reports,
  submissions,
} from '../../database/schema/moderation';
import { isQueued } from '../vetting/queue.service';
import { isOpenFlag } from './flags.service';
import { isOpenReport } from './reports.service';

const serialField = numberField({ min: 1, max: 2 ** 31 - 1, whole: true });

@Injectable()
export class OverviewService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async summary(): Promise<ModerationSummary> {
    const { orm } = this.db;
    return {
      queue: await orm.$count(submissions, isQueued(this.clock.iso())),
      reports: await orm.$count(reports, isOpenReport),
      flags: await orm.$count(checkIns, isOpenFlag),
    };
  }

  async decisions({ cursor, limit }: PageDto): Promise<Page<Decision>> {
    const [before] = readCursor(cursor, serialField) ?? [];
    const { id, action, title, note, createdAt, actorId } = decisions;
    const rows = await this.db.orm
      .select({
        id,
        action,
        title,
        note,
        createdAt,
        actorId,
        actor: personOf(actorId),
        member: personOf(decisions.memberId),
      })
      .from(decisions)
      .where(before ? lt(id, before) : undefined)
      .orderBy(desc(id))
      .limit(limit + 1);
    return toPage(rows, limit, (last) => [last.id]);
  }
}
