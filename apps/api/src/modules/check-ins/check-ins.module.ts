import { Module, type OnModuleInit } from '@nestjs/common';
import {
  EARTH_RADIUS_M,
  flagField,
  HOUR_MS,
  idField,
  instantField,
  latitudeField,
  longitudeField,
  nullable,
  numberField,
  optional,
} from '@yvo/rules';
import { ActivityModule } from '../activity/activity.module';
import { Jobs } from '../jobs/jobs';
import { LedgerModule } from '../ledger/ledger.module';
import { PathwaysModule } from '../pathways/pathways.module';
import { PullService } from '../pull/pull.service';
import { SyncService } from '../sync/sync.service';
import { CheckInPayout } from './check-in-payout';
import { CheckInsController } from './check-ins.controller';
import { CheckInsService } from './check-ins.service';
import { PlainCheckIns } from './plain-check-ins';
import { readMirroredCheckIns } from './read-check-ins';

const ITEM_FIELDS = {
  checkin: {
    opportunityId: idField,
    lat: latitudeField,
    lng: longitudeField,
    accuracyM: optional(
      nullable(numberField({ min: 0, max: Math.round(EARTH_RADIUS_M) })),
    ),
    capturedAt: instantField,
    mocked: optional(flagField),
  },
  claim: { opportunityId: idField, createdAt: instantField },
};

@Module({
  imports: [LedgerModule, ActivityModule, PathwaysModule],
  controllers: [CheckInsController],
  providers: [CheckInsService, CheckInPayout, PlainCheckIns],
  exports: [CheckInsService, CheckInPayout],
})
export class CheckInsModule implements OnModuleInit {
  constructor(
    private readonly checkIns: CheckInsService,
    private readonly plain: PlainCheckIns,
    private readonly sync: SyncService,
    private readonly pull: PullService,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.sync.handleEach(
      ITEM_FIELDS,
      (tx, member, item) => this.checkIns.answer(tx, member, item),
      async (member, item) =>
        item.kind === 'checkin' ? this.plain.accept(member, item) : null,
    );
    this.pull.provide('checkIns', (queries, member) =>
      readMirroredCheckIns(queries, member.id),
    );
    this.jobs.every('erase-check-in-positions', HOUR_MS, () =>
      this.checkIns.eraseOldPositions(),
    );
  }
}
