import { sql } from 'drizzle-orm';
import { readTimeCursor, toPage, type PageDto } from '../../common/paging';
import type { Queries } from '../../database/database';
import { cards, CHOSEN, type Card, type ViewerParams } from './card.sql';
import { plannedOnce } from '../../database/planned-once';

type CalendarParams = ViewerParams & {
  cursorAt: string;
  cursorId: string;
  limit: number;
};

export const selectPlanned = plannedOnce<CalendarParams, Card>((p) =>
  cards(p, {
    chosen: sql`
      select ${CHOSEN} from (
        select opportunity_id as id from swipes
        where user_id = ${p.userId} and end_at >= ${p.now} and removed_at is null and direction = 'interest'
        union
        select opportunity_id from check_ins
        where user_id = ${p.userId} and status = 'accepted' and captured_at > ${p.now} - interval '31 days'
      ) mine cross join lateral (select * from opportunities where id = mine.id offset 0) o
      where o.status = 'published' and o.end_at >= ${p.now} and (o.start_at, o.id) > (${p.cursorAt}, ${p.cursorId})
      order by o.start_at, o.id limit ${p.limit} + 1`,
    order: sql`chosen.start_at, chosen.id`,
  }),
);

const selectAttended = plannedOnce<
  CalendarParams,
  Card & { id: string; capturedAt: string }
>((p) =>
  cards(p, {
    chosen: sql`
      select ${CHOSEN}, captured_at from (
        select opportunity_id, captured_at from check_ins
        where user_id = ${p.userId} and status = 'accepted' and captured_at <= ${p.cursorAt}
          and (captured_at, opportunity_id) < (${p.cursorAt}, ${p.cursorId})
        order by captured_at desc, opportunity_id desc limit ${p.limit} + 1
      ) mine cross join lateral (select * from opportunities where id = mine.opportunity_id offset 0) o`,
    extra: sql`chosen.id, chosen.captured_at as "capturedAt"`,
    order: sql`chosen.captured_at desc, chosen.id desc`,
  }),
);

/** What the member checked in to, latest first. */
export async function readAttended(
  queries: Queries,
  viewer: ViewerParams,
  { cursor, limit }: PageDto,
) {
  return toPage(
    await queries.all(selectAttended, {
      ...viewer,
      ...readTimeCursor(cursor, 'newest'),
      limit,
    }),
    limit,
    ({ capturedAt, id }) => [capturedAt, id],
  );
}
