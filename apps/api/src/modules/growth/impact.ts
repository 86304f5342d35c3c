import type { Impact, ImpactFigures } from '@yvo/contract';
import { DAY_MS } from '@yvo/rules';
import { sql, type SQL } from 'drizzle-orm';
import { signedOut } from '../../common/api-error';
import type { Queries } from '../../database/database';
import { statement } from '../../database/statement';

export const HOURS = sql`date_part('epoch', o.end_at - o.start_at) / 3600`;

const figures = (where: SQL) => sql`json_build_object(
  'hours', coalesce(round((sum(hours) filter (where ${where}))::numeric, 2), 0),
  'attended', count(*) filter (where ${where}),
  'serviceHours', coalesce(sum(service_hours) filter (where ${where}), 0),
  'partnersHelped', count(distinct partner_id) filter (where ${where}))`;

const selectImpact = statement<
  { userId: string; since: string },
  Omit<Impact, 'community'> & { community: ImpactFigures | null }
>(
  ({ userId, since }) => sql`
    select ${figures(sql`captured_at >= ${since}`)} as "last30Days", ${figures(sql`true`)} as "allTime",
      (select json_build_object('hours', hours, 'attended', attended, 'serviceHours', service_hours,
        'partnersHelped', partners_helped) from community_impact) as community
    from (
      select c.captured_at, ${HOURS} as hours, o.service_hours, o.partner_id
      from check_ins c join opportunities o on o.id = c.opportunity_id
      where c.user_id = ${userId} and c.status = 'accepted') attended`,
);

const recount = statement<object>(
  () => sql`
    insert into community_impact (hours, attended, service_hours, partners_helped)
    select coalesce(round(sum(people * ${HOURS})::numeric, 2), 0), coalesce(sum(people), 0),
      coalesce(sum(people * o.service_hours), 0), count(distinct o.partner_id)
    from (select opportunity_id, count(*) as people from check_ins where status = 'accepted' group by 1) c
    join opportunities o on o.id = c.opportunity_id
    on conflict (only_row) do update set hours = excluded.hours, attended = excluded.attended,
      service_hours = excluded.service_hours, partners_helped = excluded.partners_helped`,
);

export const countCommunityImpact = (queries: Queries) =>
  queries.all(recount, {});

export async function readImpact(
  queries: Queries,
  userId: string,
  now: Date,
): Promise<Impact> {
  const since = new Date(now.getTime() - 30 * DAY_MS).toISOString();
  const row = await queries.first(selectImpact, { userId, since });
  if (!row) throw signedOut();
  const { last30Days, allTime, community } = row;
  // The community's count lags by minutes, and must never be below the member's own.
  const atLeastMine = (figure: keyof ImpactFigures) =>
    Math.max(community?.[figure] ?? 0, allTime[figure]);
  return {
    last30Days,
    allTime,
    community: {
      hours: atLeastMine('hours'),
      attended: atLeastMine('attended'),
      serviceHours: atLeastMine('serviceHours'),
      partnersHelped: atLeastMine('partnersHelped'),
    },
  };
}
