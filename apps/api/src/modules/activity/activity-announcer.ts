import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { statement } from '../../database/statement';
import { LiveUpdates } from '../realtime/live-updates';
import {
  eventColumns,
  joinSubject,
  toChanges,
  type EventRow,
} from './event-rows';
import { friendsOf, isShared } from './visibility';

/** The events of some sources, each with the friends who may see it. */
const deliveriesOf = statement<
  { sourceIds: string[]; now: string },
  EventRow & { audience: string }
>(
  (p) => sql`
    -- The subquery hides the list's length, or PostgreSQL would plan afresh for each call.
    with news as materialized (select * from activity_events where source_id = any((select ${p.sourceIds}::uuid[])::uuid[]))
    select ${eventColumns('shown', 'author')}, shown.audience
    from users author cross join lateral (
      with friend as materialized ${friendsOf(sql`author.id`, p.now)}
      select news.*,
        (select string_agg(friend.id::text, ',') from friend where ${isShared('news', 'friend', 'author')}) as audience
      from news where news.user_id = author.id offset 0) shown
      ${joinSubject('shown')}
    where author.id = any(array(select user_id from news)) and shown.audience is not null
    order by shown.created_at desc, shown.id desc`,
);

/** Sends committed events to the friends who may see them now. */
@Injectable()
export class ActivityAnnouncer {
  private gathering?: { sourceIds: string[]; sent: Promise<void> };
  private sending: Promise<void> = Promise.resolve();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: LiveUpdates,
  ) {}

  /**
   * Takes the ids of swipes, check-ins or redemptions, and never rejects. One look-up runs at a time,
   * which keeps an undo behind its swipe, and serves all who committed during the one before.
   */
  announce(sourceIds: string[]): Promise<void> {
    if (sourceIds.length === 0) return Promise.resolve();
    this.gathering ??= this.gather();
    this.gathering.sourceIds.push(...sourceIds);
    return this.gathering.sent;
  }

  private gather() {
    const sourceIds: string[] = [];
    this.sending = this.sending.then(() => {
      this.gathering = undefined;
      return this.db.announce(() => this.send(sourceIds));
    });
    return { sourceIds, sent: this.sending };
  }

  private async send(sourceIds: string[]): Promise<void> {
    const deliveries = await this.db.all(deliveriesOf, {
      sourceIds,
      now: this.clock.iso(),
    });
    const byAudience = new Map<string, EventRow[]>();
    for (const row of deliveries) {
      const rows = byAudience.get(row.audience) ?? [];
      byAudience.set(row.audience, rows);
      rows.push(row);
    }
    for (const [audience, rows] of byAudience)
      this.live.send(audience.split(','), 'activity', toChanges(rows));
  }
}
