import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MINUTE_MS, REMINDER_LEAD_MS, reminderFor } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { statement } from '../../database/statement';
import { Jobs } from '../jobs/jobs';
import { Notifier } from './notifier';

// Whoever showed interest after the reminder was due has only just looked at the start time.
const selectDue = statement<
  { now: string; horizon: string },
  Parameters<typeof reminderFor>[0] & { userIds: string[] }
>(
  ({ now, horizon }) => sql`
    select o.id, o.title, o.address, o.start_at as "startAt", o.time_zone as "timeZone",
      array_agg(s.user_id::text order by s.user_id) as "userIds"
    from opportunities o
    join swipes s on s.opportunity_id = o.id and s.removed_at is null and s.direction = 'interest'
    where o.status = 'published' and o.start_at > ${now} and o.start_at <= ${horizon}
      and s.created_at <= o.start_at - ${REMINDER_LEAD_MS} * interval '1 millisecond'
    group by o.id`,
);

/** Reminds interested members before the start. The unique key on each reminder makes a repeated run send nothing. */
@Injectable()
export class RemindersJob implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly notifier: Notifier,
  ) {}

  onModuleInit(): void {
    this.jobs.every('event-reminders', MINUTE_MS, () => this.run());
  }

  async run(): Promise<void> {
    const due = await this.db.all(selectDue, {
      now: this.clock.iso(),
      horizon: this.clock.iso(REMINDER_LEAD_MS),
    });
    for (const opportunity of due) {
      const { key, title, body, target } = reminderFor(opportunity);
      await this.db.transaction((tx) =>
        this.notifier.send(tx, opportunity.userIds, {
          type: 'event_reminder',
          title,
          body,
          target,
          onceKey: key,
        }),
      );
    }
  }
}
