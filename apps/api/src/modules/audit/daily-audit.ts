import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { links } from '@yvo/contract';
import { DAY_MS } from '@yvo/rules';
import { eq } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { users } from '../../database/schema/accounts';
import { Jobs } from '../jobs/jobs';
import { Notifier } from '../notifications/notifier';
import { audit } from './audit';

@Injectable()
export class DailyAudit implements OnModuleInit {
  private readonly logger = new Logger('Audit');

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly notifier: Notifier,
  ) {}

  onModuleInit(): void {
    this.jobs.every('audit', DAY_MS, () => this.run());
  }

  private async run(): Promise<void> {
    const failures = await audit(this.db);
    if (failures.length === 0) return this.logger.log('The audit is clean.');
    this.logger.error({ message: 'The audit failed.', failures });
    // A small operator may never read the log.
    await this.db.transaction(async (tx) => {
      const moderators = await tx.orm
        .select({ id: users.id })
        .from(users)
        .where(eq(users.role, 'moderator'));
      await this.notifier.send(
        tx,
        moderators.map(({ id }) => id),
        {
          type: 'notice',
          title: 'The daily audit found a problem',
          body: 'Some chips, stock or interest counts do not add up. Ask whoever runs the server to run "yvo audit".',
          target: links.moderation,
          onceKey: `audit:${this.clock.iso().slice(0, 10)}`,
        },
      );
    });
  }
}
