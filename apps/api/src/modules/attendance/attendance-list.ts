import type { AttendancePage, AttendanceView, Attendee } from '@yvo/contract';
import { CONFIRMED_BY } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { notFound } from '../../common/api-error';
import { toCsv, venueTime } from '../../common/csv';
import { readTimeCursor, toPage } from '../../common/paging';
import type { Queries } from '../../database/database';
import { statement } from '../../database/statement';
import { byCaptureTime } from '../check-ins/read-check-ins';
import type { AttendanceDto } from './dto/attendance.dto';

export interface OwnOpportunity {
  opportunityId: string;
  partnerId: string;
}

const FLAGGED = sql`(c.flagged_at is not null and c.flag_closed_at is null)`;

const selectSummary = statement<
  OwnOpportunity,
  AttendancePage['opportunity'] & Pick<AttendancePage, 'counts'>
>(
  ({ opportunityId, partnerId }) => sql`
    select title, start_at as "startAt", end_at as "endAt", time_zone as "timeZone",
      (select json_build_object(
        'accepted', count(*) filter (where c.status = 'accepted'),
        'waiting', count(*) filter (where c.status = 'pending' and o.status = 'published'
          and exists (select from users where id = c.user_id and deleted_at is null)),
        'flagged', count(*) filter (where ${FLAGGED}
          and exists (select from users where id = c.user_id and deleted_at is null)))
      from check_ins c where c.opportunity_id = o.id) as counts
    from opportunities o where id = ${opportunityId} and partner_id = ${partnerId}`,
);

const selectAttendees = statement<
  {
    opportunityId: string;
    view: AttendanceView;
    cursorAt: string;
    cursorId: string;
    take: number | null;
  },
  Attendee
>(
  (p) => sql`
    select c.id, u.handle, u.display_name as "displayName", c.method, c.status, c.captured_at as "capturedAt",
      ${FLAGGED} as flagged
    from check_ins c join users u on u.id = c.user_id and u.deleted_at is null
    where c.opportunity_id = ${p.opportunityId} and (c.captured_at, c.id) > (${p.cursorAt}, ${p.cursorId})
      and (c.status = 'accepted' or c.status = 'pending'
        and (select status from opportunities where id = ${p.opportunityId}) = 'published')
      and case ${p.view}::text when 'waiting' then c.status = 'pending' when 'flagged' then ${FLAGGED} else true end
    order by c.captured_at, c.id limit ${p.take}`,
);

async function readSummary(queries: Queries, own: OwnOpportunity) {
  const summary = await queries.first(selectSummary, own);
  if (!summary) throw notFound('opportunity');
  return summary;
}

/** A member who deleted their account still counts as having come, and is no longer named. */
export async function readAttendance(
  queries: Queries,
  own: OwnOpportunity,
  { view, cursor, limit }: AttendanceDto,
): Promise<AttendancePage> {
  const { counts, ...opportunity } = await readSummary(queries, own);
  const rows = await queries.all(selectAttendees, {
    ...own,
    view,
    ...readTimeCursor(cursor, 'oldest'),
    take: limit + 1,
  });
  return { ...toPage(rows, limit, byCaptureTime), opportunity, counts };
}

export async function attendanceCsv(
  queries: Queries,
  own: OwnOpportunity,
): Promise<string> {
  const { timeZone } = await readSummary(queries, own);
  const rows = await queries.all(selectAttendees, {
    ...own,
    view: 'all',
    ...readTimeCursor(undefined, 'oldest'),
    take: null,
  });
  return toCsv([
    ['Name', 'Handle', 'Time', 'Confirmed by', 'Flagged'],
    ...rows.map((row) => [
      row.displayName,
      row.handle,
      venueTime(row.capturedAt, timeZone),
      row.status === 'pending' ? 'Not yet confirmed' : CONFIRMED_BY[row.method],
      row.flagged ? 'Yes' : 'No',
    ]),
  ]);
}
