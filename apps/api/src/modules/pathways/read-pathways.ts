import type { Page, PageQuery, Pathway } from '@yvo/contract';
import { sql, type SQL } from 'drizzle-orm';
import { readTimeCursor, timeKey, toPage } from '../../common/paging';
import type { Queries } from '../../database/database';
import { statement } from '../../database/statement';

type Row = Pathway & { createdAt: string };

const isoTime = (column: SQL) =>
  sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const livePathways = (userId: SQL) => sql`
  select p.id, p.title, p.description, p.created_at as "createdAt",
    (select json_build_object('id', id, 'name', name, 'verified', verified, 'logoUrl', logo_url)
      from partners where id = p.partner_id) as partner,
    to_json(array(
      select milestone from (
        select m.id, m.title, m.position as "order", m.chip_bonus as "chipBonus", ${isoTime(sql`reached.completed_at`)} as "completedAt",
          array(
            select task from (
              select t.id, t.title, t.kind, t.opportunity_tag as "opportunityTag", ${isoTime(sql`done.completed_at`)} as "completedAt"
              from tasks t left join task_completions done on done.user_id = ${userId} and done.task_id = t.id
              where t.milestone_id = m.id and t.retired_at is null order by t.position) task) as tasks
        from milestones m left join milestone_completions reached on reached.user_id = ${userId} and reached.milestone_id = m.id
        where m.pathway_id = p.id and m.retired_at is null order by m.position) milestone)) as milestones
  from pathways p where p.status = 'live'`;

const selectPage = statement<
  { userId: string; cursorAt: string; cursorId: string; take: number },
  Row
>(
  (p) => sql`
    ${livePathways(p.userId)} and (p.created_at, p.id) > (${p.cursorAt}, ${p.cursorId})
    order by p.created_at, p.id limit ${p.take}`,
);

const selectOne = statement<{ userId: string; id: string }, Row>(
  (p) => sql`${livePathways(p.userId)} and p.id = ${p.id}`,
);

export async function readPathways(
  queries: Queries,
  userId: string,
  { cursor, limit }: PageQuery & { limit: number },
): Promise<Page<Pathway>> {
  const rows = await queries.all(selectPage, {
    userId,
    ...readTimeCursor(cursor, 'oldest'),
    take: limit + 1,
  });
  return toPage(rows, limit, timeKey);
}

export const readPathway = (queries: Queries, userId: string, id: string) =>
  queries.first(selectOne, { userId, id });
