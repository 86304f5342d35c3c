import { Module, type OnModuleInit } from '@nestjs/common';
import { LIMITS } from '@yvo/contract';
import { DAY_MS, idField, instantField } from '@yvo/rules';
import { Jobs } from '../jobs/jobs';
import { LedgerModule } from '../ledger/ledger.module';
import { PullService } from '../pull/pull.service';
import { ACCEPTED, rejected, SyncService } from '../sync/sync.service';
import { PathwayProgress } from './pathway-progress';
import { PathwaysController } from './pathways.controller';
import { readPathways } from './read-pathways';

@Module({
  imports: [LedgerModule],
  controllers: [PathwaysController],
  providers: [PathwayProgress],
  exports: [PathwayProgress],
})
export class PathwaysModule implements OnModuleInit {
  constructor(
    private readonly progress: PathwayProgress,
    private readonly sync: SyncService,
    private readonly pull: PullService,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.sync.handleEach(
      { task: { taskId: idField, createdAt: instantField } },
      async (tx, member, item) => {
        const outcome = await this.progress.tick(tx, member.id, item);
        return Array.isArray(outcome) ? ACCEPTED : rejected(outcome);
      },
    );
    this.pull.provide('pathways', (queries, member) =>
      readPathways(queries, member.id, { limit: LIMITS.pageItems }),
    );
    // Catches an edit whose server stopped between the commit and the payout.
    this.jobs.every('pay-finished-milestones', DAY_MS, () =>
      this.progress.settlePathway(),
    );
  }
}
