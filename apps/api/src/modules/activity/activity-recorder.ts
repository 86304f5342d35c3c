import { Injectable } from '@nestjs/common';
import type { ActivityType } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import type { Tx } from '../../database/database';
import { statement } from '../../database/statement';
import { ActivityAnnouncer } from './activity-announcer';

export interface Activity {
  userId: string;
  type: ActivityType;
  /** The opportunity, or the reward for `redeemed`. */
  refId: string;
  /** The swipe, check-in or redemption. */
  sourceId: string;
  /** When it happened, if that was before now. */
  at?: string;
}

const recordOne = statement<Activity & { now: string }>(
  (p) => sql`
    insert into activity_events (user_id, type, ref_id, source_id, created_at)
    values (${p.userId}, ${p.type}, ${p.refId}, ${p.sourceId}, least(${p.at}::timestamptz, ${p.now}))`,
);

const retractOne = statement<Activity & { now: string }>(
  (p) => sql`
    update activity_events set removed_at = ${p.now}
    where source_id = ${p.sourceId} and type = ${p.type} and removed_at is null`,
);

@Injectable()
export class ActivityRecorder {
  constructor(
    private readonly clock: Clock,
    private readonly announcer: ActivityAnnouncer,
  ) {}

  async record(tx: Tx, activity: Activity): Promise<void> {
    await tx.all(recordOne, { ...activity, now: this.clock.iso() });
    tx.afterCommit(() => this.announcer.announce([activity.sourceId]));
  }

  async retract(tx: Tx, activity: Activity): Promise<void> {
    await tx.all(retractOne, { ...activity, now: this.clock.iso() });
    tx.afterCommit(() => this.announcer.announce([activity.sourceId]));
  }
}
