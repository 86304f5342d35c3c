import type { Impact, ImpactFigures } from '@yvo/contract';
import { DAY_MS } from '@yvo/rules';
import { sql, type SQL } from 'drizzle-orm';
import { signedOut } from '../../common/api-error';
import type { Queries } from '../../database/database';
import { statement } from '../../database/statement';

/** Grouping by partner first is much cheaper than `count(distinct)`, which sorts. */
const totals = (where: SQL) => sql`
  select coalesce(round(sum(hours)::numeric, 2), 0) as hours, coalesce(sum(attended), 0) as attended,
    coalesce(round(sum(service_hours)::numeric, 2), 0) as "serviceHours", count(*) as "partnersHelped"
  from (
    select sum(hours) as hours, count(*) as attended, sum(service_hours) as service_hours
    from check_ins where status = 'accepted' and ${where} group by partner_id) by_partner`;

const asJson = (query: SQL) =>
  sql`(select to_json(figures) from (${query}) figures)`;

const selectImpact = statement<
  { userId: string; since: string },
  Omit<Impact, 'community'> & { community: ImpactFigures | null }
>(
  ({ userId, since }) => sql`
    select ${asJson(totals(sql`user_id = ${userId} and captured_at >= ${since}`))} as "last30Days",
      ${asJson(totals(sql`user_id = ${userId}`))} as "allTime",
      ${asJson(sql`
        select hours, attended, service_hours as "serviceHours", partners_helped as "partnersHelped"
        from community_impact`)} as community`,
);

const recount = statement<object>(
  () => sql`
    insert into community_impact (hours, attended, service_hours, partners_helped) ${totals(sql`true`)}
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
