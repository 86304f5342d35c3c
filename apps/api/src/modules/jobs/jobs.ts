import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { Interval } from '@nestjs/schedule';
import { MINUTE_MS } from '@yvo/rules';
import { eq, lte } from 'drizzle-orm';
import { Clock } from '../../common/clock';
import { Settings } from '../../config/settings';
import { Database } from '../../database/database';
import { describeError } from '../../database/errors';
import { jobRuns } from '../../database/schema/system';

const TICK_MS = 20_000;
const RETRY_MS = 15 * MINUTE_MS;

interface Job {
  name: string;
  periodMs: number;
  work: () => PromiseLike<unknown>;
}

/** Recurring work. The database hands each run to one process. A run that fails or dies is repeated, so work must be safe to repeat. */
@Injectable()
export class Jobs implements OnModuleDestroy {
  private readonly logger = new Logger('Jobs');
  readonly all: Job[] = [];
  private running: Promise<unknown> | null = null;
  private stopping = false;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly host: HttpAdapterHost,
  ) {}

  every(name: string, periodMs: number, work: Job['work']): void {
    this.all.push({ name, periodMs, work });
  }

  /** Runs whatever is due by the clock, and gives the names of the jobs that failed. */
  async runDue(): Promise<string[]> {
    const failed: string[] = [];
    for (const job of this.all) {
      if (this.stopping) break;
      await this.runIfDue(job).catch((error: unknown) => {
        failed.push(job.name);
        this.logger.error(`${job.name} failed: ${describeError(error)}`);
      });
    }
    return failed;
  }

  /** Only a server that is listening runs jobs: not a command, nor the demo while it writes its history. */
  @Interval(TICK_MS)
  tick(): void {
    if (this.settings.runsJobs && this.host.listening)
      this.running ??= this.runDue().finally(() => (this.running = null));
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping = true;
    await this.running;
  }

  private async runIfDue({ name, periodMs, work }: Job): Promise<void> {
    const retryAt = this.clock.iso(Math.min(periodMs, RETRY_MS));
    const nextAt = this.clock.iso(periodMs);
    const claimed = await this.db.orm
      .insert(jobRuns)
      .values({ name, dueAt: retryAt })
      .onConflictDoUpdate({
        target: jobRuns.name,
        set: { dueAt: retryAt },
        setWhere: lte(jobRuns.dueAt, this.clock.iso()),
      })
      .returning();
    if (claimed.length === 0) return;
    await work();
    await this.db.orm
      .update(jobRuns)
      .set({ dueAt: nextAt })
      .where(eq(jobRuns.name, name));
  }
}
