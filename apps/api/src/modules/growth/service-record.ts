import type { Page, PageQuery, ServiceRecordRow } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { readTimeCursor, toPage } from '../../common/paging';
import type { Queries } from '../../database/database';
import { statement } from '../../database/statement';
import { byCaptureTime } from '../check-ins/read-check-ins';

const selectRows = statement<
  { userId: string; cursorAt: string; cursorId: string; take: number | null },
  ServiceRecordRow & { capturedAt: string }
>(
  (p) => sql`
    select c.id, o.title, p.name as "partnerName", o.start_at as "startAt", o.time_zone as "timeZone",
      round(c.hours::numeric, 2) as hours, c.service_hours as "serviceHours", c.method, c.captured_at as "capturedAt"
    from (
      select id, opportunity_id, method, captured_at, hours, service_hours from check_ins
      where user_id = ${p.userId} and status = 'accepted' and (captured_at, id) < (${p.cursorAt}, ${p.cursorId})
      order by captured_at desc, id desc limit ${p.take}) c
    join opportunities o on o.id = c.opportunity_id join partners p on p.id = o.partner_id
    order by c.captured_at desc, c.id desc`,
);

export async function readServiceRecord(
  queries: Queries,
  userId: string,
  { cursor, limit }: PageQuery & { limit: number },
): Promise<Page<ServiceRecordRow>> {
  const rows = await queries.all(selectRows, {
    userId,
    ...readTimeCursor(cursor, 'newest'),
    take: limit + 1,
  });
  return toPage(rows, limit, byCaptureTime);
}

export const readWholeServiceRecord = (queries: Queries, userId: string) =>
  queries.all(selectRows, {
    userId,
    ...readTimeCursor(undefined, 'newest'),
    take: null,
  });
