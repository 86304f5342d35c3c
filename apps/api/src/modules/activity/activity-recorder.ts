import { Injectable } from '@nestjs/common';
import type { ActivityType } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import type { Tx } from '../../database/database';
import { statement } from '../../database/statement';

export interface Activity {
  userId: string;
  type: ActivityType;
  /** The opportunity, or the reward for `redeemed`. */
  refId: string;
  /** The swipe, check-in or redemption. */
  sourceId: string;
}

const insertEvent = statement<Activity & { now: string }>(
  (p) => sql`
    insert into activity_events (user_id, type, ref_id, source_id, created_at)
    values (${p.userId}, ${p.type}, ${p.refId}, ${p.sourceId}, ${p.now})`,
);

const removeEvent = statement<Activity & { now: string }>(
  (p) =>
    sql`update activity_events set removed_at = ${p.now} where source_id = ${p.sourceId} and type = ${p.type}`,
);

@Injectable()
export class ActivityRecorder {
  constructor(private readonly clock: Clock) {}

  async record(tx: Tx, activity: Activity): Promise<void> {
    await tx.all(insertEvent, { ...activity, now: this.clock.iso() });
  }

  async retract(tx: Tx, activity: Activity): Promise<void> {
    await tx.all(removeEvent, { ...activity, now: this.clock.iso() });
  }
}
