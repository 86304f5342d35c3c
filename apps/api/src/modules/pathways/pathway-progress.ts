import { Injectable } from '@nestjs/common';
import { links, type Award, type TaskItem } from '@yvo/contract';
import { sql, type SQL } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Database, type Tx } from '../../database/database';
import { lockMember } from '../../database/lock-member';
import { statement } from '../../database/statement';
import { LedgerWriter } from '../ledger/ledger-writer';
import { Notifier } from '../notifications/notifier';
import { LiveUpdates } from '../realtime/live-updates';

type Reached = Award['milestones'][number];

const LIVE_TASKS = sql`
  tasks t join milestones m on m.id = t.milestone_id and m.retired_at is null and t.retired_at is null
  join pathways p on p.id = m.pathway_id and p.status = 'live'`;

const hasOpenTask = (
  userId: SQL,
  milestoneId: SQL,
  except: SQL = sql`false`,
) => sql`
  exists (
    select from tasks other where other.milestone_id = ${milestoneId} and other.retired_at is null and not (${except})
      and not exists (select from task_completions done where done.user_id = ${userId} and done.task_id = other.id))`;

/** A task that a check-in completes. */
export interface NextTask {
  taskId: string;
  /** Its milestone, when this is the last open task there. */
  finishes: string | null;
}

/** SQL for `NextTask[]`: the first open task in each pathway that matches an opportunity with these tags. */
export const nextCheckInTasks = (userId: SQL, tags: SQL) => sql`(
  select coalesce(json_agg(json_build_object('taskId', next.id, 'finishes',
    case when not ${hasOpenTask(userId, sql`next.milestone_id`, sql`other.id = next.id`)} then next.milestone_id end)), '[]')
  from (
    select distinct on (p.id) t.id, t.milestone_id from ${LIVE_TASKS}
    where t.kind = 'checkin' and (t.opportunity_tag is null or t.opportunity_tag = any(${tags}))
      and not exists (select from task_completions done where done.user_id = ${userId} and done.task_id = t.id)
    order by p.id, m.position, t.position) next)`;

const tickManualTask = statement<
  { userId: string; taskId: string; now: string },
  { milestoneId: string; kind: string }
>(
  ({ userId, taskId, now }) => sql`
    with task as (select t.id, t.milestone_id, t.kind from ${LIVE_TASKS} where t.id = ${taskId}),
    ticked as (
      insert into task_completions (user_id, task_id, completed_at)
      select ${userId}, id, ${now} from task where kind = 'manual' on conflict do nothing)
    select milestone_id as "milestoneId", kind from task`,
);

const reachMilestones = statement<
  { userId: string; milestoneIds: string[]; now: string },
  Reached
>(
  ({ userId, milestoneIds, now }) => sql`
    with reached as (
      insert into milestone_completions (user_id, milestone_id, completed_at)
      select ${userId}, m.id, ${now} from milestones m
      where m.id = any(${milestoneIds}) and not ${hasOpenTask(userId, sql`m.id`)}
      on conflict do nothing returning milestone_id)
    select m.id, m.pathway_id as "pathwayId", m.title, m.chip_bonus as "chipBonus"
    from reached join milestones m on m.id = reached.milestone_id order by m.pathway_id, m.position`,
);

const findUnpaid = statement<
  { pathwayId: string | null },
  { userId: string; milestoneId: string }
>(
  ({ pathwayId }) => sql`
    select c.user_id as "userId", m.id as "milestoneId"
    from ${LIVE_TASKS} cross join lateral (select user_id from task_completions where task_id = t.id offset 0) c
    where (${pathwayId}::uuid is null or p.id = ${pathwayId})
      and exists (select from tasks gone where gone.milestone_id = m.id and gone.retired_at is not null)
      and not exists (select from milestone_completions r where r.user_id = c.user_id and r.milestone_id = m.id)
    group by c.user_id, m.id having not ${hasOpenTask(sql`c.user_id`, sql`m.id`)}`,
);

/** Completes tasks and pays milestone bonuses. Every `tx` here has the member locked. */
@Injectable()
export class PathwayProgress {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly ledger: LedgerWriter,
    private readonly notifier: Notifier,
    private readonly live: LiveUpdates,
  ) {}

  /** The milestones that the tick reached, or why it does not count. Ticking twice is harmless. */
  async tick(
    tx: Tx,
    userId: string,
    { taskId }: Pick<TaskItem, 'taskId'>,
  ): Promise<Reached[] | 'cancelled' | 'not_allowed'> {
    const task = await tx.first(tickManualTask, {
      userId,
      taskId,
      now: this.clock.iso(),
    });
    if (!task) return 'cancelled';
    if (task.kind !== 'manual') return 'not_allowed';
    tx.afterCommit(() => this.live.changed(userId, 'pathways'));
    return this.reach(tx, userId, [task.milestoneId]);
  }

  /** Completes those of the milestones that have no open task, and pays each bonus once ever. */
  async reach(
    tx: Tx,
    userId: string,
    milestoneIds: string[],
  ): Promise<Reached[]> {
    if (milestoneIds.length === 0) return [];
    const reached = await tx.all(reachMilestones, {
      userId,
      milestoneIds,
      now: this.clock.iso(),
    });
    for (const milestone of reached) await this.reward(tx, userId, milestone);
    return reached;
  }

  /** An edit that removes a member's last open task finishes the milestone. Call it after the edit has committed. */
  async settlePathway(pathwayId: string | null = null): Promise<void> {
    for (const { userId, milestoneId } of await this.db.all(findUnpaid, {
      pathwayId,
    }))
      await this.db.transaction(async (tx) => {
        if ((await lockMember(tx, userId))?.active)
          await this.reach(tx, userId, [milestoneId]);
      });
  }

  private async reward(
    tx: Tx,
    userId: string,
    { id, pathwayId, title, chipBonus }: Reached,
  ): Promise<void> {
    const target = links.pathway(pathwayId);
    if (chipBonus > 0)
      await this.ledger.post(tx, {
        userId,
        delta: chipBonus,
        reason: 'milestone',
        refId: id,
        title,
        target,
      });
    await this.notifier.send(tx, userId, {
      type: 'milestone',
      title: 'Milestone reached',
      body:
        chipBonus > 0
          ? `You finished ${title} and earned a ${chipBonus}-chip bonus.`
          : `You finished ${title}.`,
      target,
    });
    tx.afterCommit(() => this.live.changed(userId, 'pathways', 'progress'));
  }
}
