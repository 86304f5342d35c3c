import { Injectable } from '@nestjs/common';
import { links, type Award } from '@yvo/contract';
import { currentStreak, streakNotice, weekIndex } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import type { Tx } from '../../database/database';
import { statement } from '../../database/statement';
import { ActivityRecorder } from '../activity/activity-recorder';
import { LedgerWriter } from '../ledger/ledger-writer';
import { Notifier } from '../notifications/notifier';
import { PathwayProgress } from '../pathways/pathway-progress';
import { LiveUpdates } from '../realtime/live-updates';
import type { CheckInFacts } from './check-in-facts';

export interface Attendance {
  id: string;
  userId: string;
  opportunityId: string;
  capturedAt: string;
  week: number;
}

const completeTasks = statement<{
  userId: string;
  taskIds: string[];
  now: string;
}>(
  ({ userId, taskIds, now }) => sql`
    insert into task_completions (user_id, task_id, completed_at)
    select ${userId}, unnest(${taskIds}::uuid[]), ${now}`,
);

/** Everything that follows from an accepted check-in, whether a position or staff confirmed it. */
@Injectable()
export class CheckInPayout {
  constructor(
    private readonly clock: Clock,
    private readonly ledger: LedgerWriter,
    private readonly activity: ActivityRecorder,
    private readonly pathways: PathwayProgress,
    private readonly notifier: Notifier,
    private readonly live: LiveUpdates,
  ) {}

  /** `facts` were read before the check-in was accepted. */
  async pay(
    tx: Tx,
    { id, userId, opportunityId, capturedAt, week }: Attendance,
    facts: CheckInFacts,
  ): Promise<Award> {
    await this.ledger.post(tx, {
      userId,
      delta: facts.chipValue,
      reason: 'checkin',
      refId: id,
      title: facts.title,
      target: links.checkIn(id),
    });
    await this.activity.record(tx, {
      userId,
      type: 'checked_in',
      refId: opportunityId,
      sourceId: id,
      at: capturedAt,
    });
    tx.afterCommit(() =>
      this.live.changed(
        userId,
        'checkIns',
        'opportunities',
        'pathways',
        'impact',
        'progress',
        'serviceRecord',
      ),
    );
    return {
      chips: facts.chipValue,
      streakWeeks: await this.extendStreak(tx, userId, week, facts),
      milestones: await this.advancePathways(tx, userId, facts),
    };
  }

  private async extendStreak(
    tx: Tx,
    userId: string,
    week: number,
    facts: CheckInFacts,
  ): Promise<number> {
    const weeks = new Set(facts.weeks);
    const crossed = streakNotice(weeks, week);
    if (crossed)
      await this.notifier.send(tx, userId, {
        type: 'streak',
        title: `${crossed}-week streak`,
        body: `You've checked in ${crossed} weeks in a row. Keep it going!`,
        target: links.progress,
      });
    return currentStreak(
      weeks.add(week),
      weekIndex(this.clock.now().getTime(), facts.timeZone),
    );
  }

  private async advancePathways(
    tx: Tx,
    userId: string,
    { nextTasks }: CheckInFacts,
  ): Promise<Award['milestones']> {
    if (nextTasks.length === 0) return [];
    await tx.all(completeTasks, {
      userId,
      taskIds: nextTasks.map(({ taskId }) => taskId),
      now: this.clock.iso(),
    });
    return this.pathways.reach(
      tx,
      userId,
      nextTasks.flatMap(({ finishes }) => finishes ?? []),
    );
  }
}
