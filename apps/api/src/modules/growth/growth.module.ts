import { Module, type OnModuleInit } from '@nestjs/common';
import { MINUTE_MS } from '@yvo/rules';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { Jobs } from '../jobs/jobs';
import { PullService } from '../pull/pull.service';
import { GrowthController } from './growth.controller';
import { countCommunityImpact, readImpact } from './impact';
import { readProgress } from './progress';
import { readServiceRecord } from './service-record';

const MIRRORED_RECORD_ROWS = 50;

@Module({ controllers: [GrowthController] })
export class GrowthModule implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly pull: PullService,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.pull.provide('impact', async (queries, { id }) => [
      await readImpact(queries, id, this.clock.now()),
    ]);
    this.pull.provide('progress', async (queries, { id }) => [
      await readProgress(queries, id, this.clock.now()),
    ]);
    this.pull.provide('serviceRecord', (queries, { id }) =>
      readServiceRecord(queries, id, { limit: MIRRORED_RECORD_ROWS }),
    );
    this.jobs.every('count-community-impact', 10 * MINUTE_MS, () =>
      countCommunityImpact(this.db),
    );
  }
}
