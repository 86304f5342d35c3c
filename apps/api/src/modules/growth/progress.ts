import type { Progress } from '@yvo/contract';
import { currentStreak, longestStreak, weekIndex, weekStart } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { signedOut } from '../../common/api-error';
import type { Queries } from '../../database/database';
import { plannedOnce } from '../../database/planned-once';

const CHART_WEEKS = 12;

interface Row {
  timeZone: string | null;
  weeks: number[];
  recent: [week: number, chips: number][];
  milestones: Progress['milestones'];
}

const selectProgress = plannedOnce<{ userId: string; fromWeek: number }, Row>(
  ({ userId, fromWeek }) => sql`
    select
      (select time_zone from opportunities where id = (
        select opportunity_id from check_ins where user_id = ${userId} and status = 'accepted'
        order by captured_at desc limit 1)) as "timeZone",
      to_json(array(select week from check_ins where user_id = ${userId} and status = 'accepted')) as weeks,
      to_json(array(
        select array[week, (select chip_value from opportunities where id = opportunity_id)] from check_ins
        where user_id = ${userId} and status = 'accepted' and week >= ${fromWeek})) as recent,
      to_json(array(
        select json_build_object('id', m.id, 'pathwayId', m.pathway_id, 'title', m.title, 'pathwayTitle', p.title,
          'completedAt', r.completed_at, 'chips', coalesce((
            select delta from chip_ledger where user_id = ${userId} and reason = 'milestone' and ref_id = m.id), 0))
        from milestone_completions r join milestones m on m.id = r.milestone_id join pathways p on p.id = m.pathway_id
        where r.user_id = ${userId} order by r.completed_at desc, m.id)) as milestones`,
);

/** "This week" is read in the zone of the latest venue, so the device's own zone changes nothing. */
export async function readProgress(
  queries: Queries,
  userId: string,
  now: Date,
): Promise<Progress> {
  const row = await queries.first(selectProgress, {
    userId,
    fromWeek: weekIndex(now.getTime(), 'UTC') - CHART_WEEKS,
  });
  if (!row) throw signedOut();
  const timeZone = row.timeZone ?? 'UTC';
  const thisWeek = weekIndex(now.getTime(), timeZone);
  const firstWeek = thisWeek - CHART_WEEKS + 1;
  const chart = Array.from({ length: CHART_WEEKS }, (_, offset) => ({
    weekStart: weekStart(firstWeek + offset),
    chips: 0,
    checkIns: 0,
  }));
  for (const [week, chips] of row.recent) {
    const bar = chart[week - firstWeek];
    if (!bar) continue;
    bar.chips += chips;
    bar.checkIns += 1;
  }
  for (const { completedAt, chips } of row.milestones) {
    const bar = chart[weekIndex(Date.parse(completedAt), timeZone) - firstWeek];
    // Newest first, so the rest are off the chart too.
    if (!bar) break;
    bar.chips += chips;
  }
  const weeks = new Set(row.weeks);
  return {
    streakWeeks: currentStreak(weeks, thisWeek),
    longestStreakWeeks: longestStreak(weeks),
    weeks: chart,
    milestones: row.milestones.map((milestone) => ({
      ...milestone,
      completedAt: new Date(milestone.completedAt).toISOString(),
    })),
  };
}
