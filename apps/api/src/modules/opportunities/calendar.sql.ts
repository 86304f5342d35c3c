import type { Opportunity, Page } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { readTimeCursor, toPage, type PageDto } from '../../common/paging';
import type { Queries } from '../../database/database';
import { statement } from '../../database/statement';
import { cards, type ViewerParams } from './card.sql';

type CalendarParams = ViewerParams & {
  cursorAt: string;
  cursorId: string;
  limit: number;
};

export const selectPlanned = statement<CalendarParams, Opportunity>((p) =>
  cards(p, {
    chosen: sql`
      select o.id from (
        select opportunity_id as id from swipes
        where user_id = ${p.userId} and end_at >= ${p.now} and removed_at is null and direction = 'interest'
        union
        select opportunity_id from check_ins
        where user_id = ${p.userId} and status = 'accepted' and captured_at > ${p.now}::timestamptz - interval '31 days'
      ) mine join opportunities o using (id)
      where o.status = 'published' and o.end_at >= ${p.now} and (o.start_at, o.id) > (${p.cursorAt}, ${p.cursorId})
      order by o.start_at, o.id limit ${p.limit} + 1`,
    order: sql`o.start_at, o.id`,
  }),
);

const selectAttended = statement<
  CalendarParams,
  Opportunity & { capturedAt: string }
>((p) =>
  cards(p, {
    chosen: sql`
      select opportunity_id as id, captured_at from check_ins
      where user_id = ${p.userId} and status = 'accepted'
        and captured_at <= ${p.cursorAt} and (captured_at, opportunity_id) < (${p.cursorAt}, ${p.cursorId})
      order by captured_at desc, opportunity_id desc limit ${p.limit} + 1`,
    extra: sql`chosen.captured_at as "capturedAt"`,
    order: sql`chosen.captured_at desc, o.id desc`,
  }),
);

/** What the member checked in to, latest first. */
export async function readAttended(
  queries: Queries,
  viewer: ViewerParams,
  { cursor, limit }: PageDto,
): Promise<Page<Opportunity>> {
  const { items, nextCursor } = toPage(
    await queries.all(selectAttended, {
      ...viewer,
      ...readTimeCursor(cursor, 'newest'),
      limit,
    }),
    limit,
    ({ capturedAt, id }) => [capturedAt, id],
  );
  return {
    items: items.map(({ capturedAt: _capturedAt, ...card }) => card),
    nextCursor,
  };
}
