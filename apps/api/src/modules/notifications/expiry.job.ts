import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DAY_MS, HOUR_MS } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { statement } from '../../database/statement';
import { Jobs } from '../jobs/jobs';
import { LiveUpdates } from '../realtime/live-updates';

const KEPT_MS = 90 * DAY_MS;
const BATCH = 2000;

const deleteOld = statement<{ before: string }, { userId: string }>(
  ({ before }) => sql`
    delete from notifications
    where id = any(array(select id from notifications where created_at < ${before} limit ${BATCH}))
    returning user_id as "userId"`,
);

@Injectable()
export class ExpiryJob implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly live: LiveUpdates,
  ) {}

  onModuleInit(): void {
    this.jobs.every('notification-expiry', HOUR_MS, () => this.run());
  }

  private async run(): Promise<void> {
    const before = this.clock.iso(-KEPT_MS);
    for (let deleted = BATCH; deleted === BATCH;) {
      const rows = await this.db.all(deleteOld, { before });
      const owners = [...new Set(rows.map(({ userId }) => userId))];
      await this.db.announce(() =>
        this.live.changed(owners, 'notifications', 'inbox'),
      );
      deleted = rows.length;
    }
  }
}
