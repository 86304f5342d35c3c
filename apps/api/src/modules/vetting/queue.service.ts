import { Injectable } from '@nestjs/common';
import type { Page, QueueItem } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { readTimeCursor, toPage, type PageDto } from '../../common/paging';
import { Database } from '../../database/database';
import { statement } from '../../database/statement';

export const isQueued = (now: unknown) =>
  sql`state = 'waiting' and (lapses_at is null or lapses_at > ${now})`;

const selectPage = statement<
  { now: string; cursorAt: string; cursorId: string; rows: number },
  QueueItem
>(
  (p) => sql`
    select s.kind, s.subject_id as id, s.version, s.content, s.approved, s.submitted_at as "submittedAt",
      (select json_build_object('id', p.id, 'name', p.name, 'verified', p.verified, 'logoUrl', p.logo_url)
        from partners p where p.id = s.partner_id) as partner,
      case when s.kind = 'reward' then (select r.stock from rewards r where r.id = s.subject_id) end as stock,
      case s.kind when 'opportunity' then
        case when s.approved is null then 0 else (select o.interest_count from opportunities o where o.id = s.subject_id) end
      end as "interestCount"
    from submissions s
    where ${isQueued(p.now)} and (s.submitted_at, s.subject_id) > (${p.cursorAt}, ${p.cursorId})
    order by s.submitted_at, s.subject_id limit ${p.rows}`,
);

@Injectable()
export class QueueService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async list({ cursor, limit }: PageDto): Promise<Page<QueueItem>> {
    const rows = await this.db.all(selectPage, {
      ...readTimeCursor(cursor, 'oldest'),
      now: this.clock.iso(),
      rows: limit + 1,
    });
    return toPage(rows, limit, (last) => [last.submittedAt, last.id]);
  }
}
