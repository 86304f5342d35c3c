import { Injectable } from '@nestjs/common';
import { links, type Award } from '@yvo/contract';
import { currentStreak, streakNotice, weekIndex } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import type { Tx } from '../../database/database';
import { statement } from '../../database/statement';
import { ActivityAnnouncer } from '../activity/activity-announcer';
import { appendToLedger, LedgerWriter } from '../ledger/ledger-writer';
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

const payOut = statement<
  Attendance &
    Pick<CheckInFacts, 'chipValue' | 'title'> & {
      target: string;
      taskIds: string[];
      now: string;
    }
>(
  (p) => sql`
    with paid as (${appendToLedger(
      sql`values (${p.userId}, ${p.chipValue}, 'checkin', ${p.id}, ${p.title}, ${p.target}, ${p.now})`,
    )}),
    ticked as (
      insert into task_completions (user_id, task_id, completed_at)
      select ${p.userId}, unnest((select ${p.taskIds}::uuid[])), ${p.now})
    insert into activity_events (user_id, type, ref_id, source_id, created_at)
    values (${p.userId}, 'checked_in', ${p.opportunityId}, ${p.id}, least(${p.capturedAt}::timestamptz, ${p.now}))`,
);

/** Everything that follows from an accepted check-in, whether a position or staff confirmed it. */
@Injectable()
export class CheckInPayout {
  constructor(
    private readonly clock: Clock,
    private readonly ledger: LedgerWriter,
    private readonly activity: ActivityAnnouncer,
    private readonly pathways: PathwayProgress,
    private readonly notifier: Notifier,
    private readonly live: LiveUpdates,
  ) {}

  /** `facts` were read before the check-in was accepted. */
  async pay(
    tx: Tx,
    attendance: Attendance,
    facts: CheckInFacts,
  ): Promise<Award> {
    const { id, userId, week } = attendance;
    const { chipValue, title, nextTasks } = facts;
    await tx.all(payOut, {
      ...attendance,
      chipValue,
      title,
      target: links.checkIn(id),
      taskIds: nextTasks.map(({ taskId }) => taskId),
      now: this.clock.iso(),
    });
    tx.afterCommit(() => this.ledger.announce(userId));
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
    tx.afterCommit(() => this.activity.announce([id]));
    return {
      chips: chipValue,
      streakWeeks: await this.extendStreak(tx, userId, week, facts),
      milestones: await this.pathways.reach(
        tx,
        userId,
        nextTasks.flatMap(({ finishes }) => finishes ?? []),
      ),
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
}
