import { Injectable } from '@nestjs/common';
import { links, type Award } from '@yvo/contract';
import { currentStreak, streakNotice, weekIndex } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import type { Tx } from '../../database/database';
import { statement, type Placeholders } from '../../database/statement';
import { ActivityAnnouncer } from '../activity/activity-announcer';
import { anyFriendListens } from '../activity/friend-ids';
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

export type Payment = Attendance &
  Pick<CheckInFacts, 'chipValue' | 'title'> & {
    target: string;
    taskIds: string[];
    now: string;
  };

/** `with` queries for the ledger row, the tasks and the feed event. With a `from` clause they are written for each of its rows. */
export const paymentWrites = (p: Placeholders<Payment>, from = sql``) => sql`
  paid as (${appendToLedger(
    sql`select ${p.userId}, ${p.chipValue}, 'checkin', ${p.id}, ${p.title}, ${p.target}, ${p.now} ${from}`,
  )}),
  ticked as (
    insert into task_completions (user_id, task_id, completed_at)
    select ${p.userId}, unnest((select ${p.taskIds}::uuid[])), ${p.now} ${from}),
  shared as (
    insert into activity_events (user_id, type, ref_id, source_id, created_at)
    select ${p.userId}, 'checked_in', ${p.opportunityId}, ${p.id}, least(${p.capturedAt}::timestamptz, ${p.now}) ${from})`;

const payOut = statement<Payment>((p) => sql`with ${paymentWrites(p)} select`);

const finishedMilestones = ({ nextTasks }: CheckInFacts) =>
  nextTasks.flatMap(({ finishes }) => finishes ?? []);

const streakCrossed = ({ week }: Attendance, { weeks }: CheckInFacts) =>
  streakNotice(new Set(weeks), week);

/** Whether `paymentWrites` are all that is owed, with no bonus or notice on top. */
export const isPlainPayment = (attendance: Attendance, facts: CheckInFacts) =>
  finishedMilestones(facts).length === 0 && !streakCrossed(attendance, facts);

/** Everything that follows from an accepted check-in, whether a position or staff confirmed it. `facts` are from before it. */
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

  async pay(
    tx: Tx,
    attendance: Attendance,
    facts: CheckInFacts,
  ): Promise<Award> {
    const { userId } = attendance;
    await tx.all(payOut, this.payment(attendance, facts));
    tx.afterCommit(() => this.announce(attendance, facts));
    const crossed = streakCrossed(attendance, facts);
    if (crossed)
      await this.notifier.send(tx, userId, {
        type: 'streak',
        title: `${crossed}-week streak`,
        body: `You've checked in ${crossed} weeks in a row. Keep it going!`,
        target: links.progress,
      });
    const finished = finishedMilestones(facts);
    return {
      ...this.plainAward(attendance, facts),
      milestones: await this.pathways.reach(tx, userId, finished),
    };
  }

  payment(
    { id, userId, opportunityId, capturedAt, week }: Attendance,
    { chipValue, title, nextTasks }: CheckInFacts,
  ): Payment {
    return {
      id,
      userId,
      opportunityId,
      capturedAt,
      week,
      chipValue,
      title,
      target: links.checkIn(id),
      taskIds: nextTasks.map(({ taskId }) => taskId),
      now: this.clock.iso(),
    };
  }

  plainAward({ week }: Attendance, facts: CheckInFacts): Award {
    const thisWeek = weekIndex(this.clock.now().getTime(), facts.timeZone);
    return {
      chips: facts.chipValue,
      streakWeeks: currentStreak(new Set(facts.weeks).add(week), thisWeek),
      milestones: [],
    };
  }

  async announce(
    { id, userId }: Attendance,
    { friends }: CheckInFacts,
  ): Promise<void> {
    this.ledger.announce(userId);
    this.live.changed(
      userId,
      'checkIns',
      'opportunities',
      'pathways',
      'impact',
      'progress',
      'serviceRecord',
    );
    if (anyFriendListens(this.live, friends))
      await this.activity.announce([id]);
  }
}
