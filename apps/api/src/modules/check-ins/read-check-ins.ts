import type { CheckIn, Page, PageQuery } from '@yvo/contract';
import { sql, type SQL } from 'drizzle-orm';
import { readTimeCursor, toPage } from '../../common/paging';
import type { Queries } from '../../database/database';
import { statement } from '../../database/statement';

const MIRRORED = { newest: 50, olderUnpaid: 200 };

// A claim lapses when its opportunity is cancelled.
const LAPSED = sql`c.status = 'pending' and o.status = 'cancelled'`;

const describe = (rows: SQL) => sql`
  select c.id, c.opportunity_id as "opportunityId", o.title as "opportunityTitle", p.name as "partnerName",
    o.chip_value as "chipValue", c.method, c.captured_at as "capturedAt",
    case when ${LAPSED} then 'rejected' else c.status end as status,
    case when ${LAPSED} then 'cancelled' else c.reject_code end as "rejectCode"
  from (${rows}) c join opportunities o on o.id = c.opportunity_id join partners p on p.id = o.partner_id
  order by c.captured_at desc, c.id desc`;

const selectPage = statement<
  { userId: string; cursorAt: string; cursorId: string; take: number },
  CheckIn
>((p) =>
  describe(sql`
    select * from check_ins where user_id = ${p.userId} and (captured_at, id) < (${p.cursorAt}, ${p.cursorId})
    order by captured_at desc, id desc limit ${p.take}`),
);

const selectOlderUnpaid = statement<
  { userId: string; cursorAt: string; cursorId: string },
  CheckIn
>((p) =>
  describe(sql`
    select * from check_ins unpaid
    where user_id = ${p.userId} and status <> 'accepted' and (captured_at, id) < (${p.cursorAt}, ${p.cursorId})
      and not exists (
        select from check_ins where user_id = ${p.userId} and opportunity_id = unpaid.opportunity_id and status = 'accepted')
    order by captured_at desc, id desc limit ${MIRRORED.olderUnpaid}`),
);

const selectOne = statement<{ userId: string; id: string }, CheckIn>((p) =>
  describe(
    sql`select * from check_ins where id = ${p.id} and user_id = ${p.userId}`,
  ),
);

export const byCaptureTime = (row: Pick<CheckIn, 'capturedAt' | 'id'>) => [
  row.capturedAt,
  row.id,
];

export async function readCheckIns(
  queries: Queries,
  userId: string,
  { cursor, limit }: PageQuery & { limit: number },
): Promise<Page<CheckIn>> {
  const rows = await queries.all(selectPage, {
    userId,
    ...readTimeCursor(cursor, 'newest'),
    take: limit + 1,
  });
  return toPage(rows, limit, byCaptureTime);
}

/** The first page, then older ones that wait or were refused: the ledger tells of the rest, and nothing else tells of these. */
export async function readMirroredCheckIns(
  queries: Queries,
  userId: string,
): Promise<Page<CheckIn>> {
  const page = await readCheckIns(queries, userId, { limit: MIRRORED.newest });
  if (page.nextCursor === null) return page;
  const unpaid = await queries.all(selectOlderUnpaid, {
    userId,
    ...readTimeCursor(page.nextCursor, 'newest'),
  });
  return { ...page, items: [...page.items, ...unpaid] };
}

export const readCheckIn = (queries: Queries, userId: string, id: string) =>
  queries.first(selectOne, { userId, id });
