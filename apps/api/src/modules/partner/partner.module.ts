import { Module, type OnModuleInit } from '@nestjs/common';
import { ModuleRef } from '@nestjs/core';
import { AttendanceModule } from '../attendance/attendance.module';
import { ImagesModule } from '../images/images.module';
import { PathwaysModule } from '../pathways/pathways.module';
import { RewardsModule } from '../rewards/rewards.module';
import { VettingModule } from '../vetting/vetting.module';
import { VettingService } from '../vetting/vetting.service';
import { OpportunityRecords } from './opportunities/opportunity-records';
import { OwnOpportunitiesController } from './opportunities/own-opportunities.controller';
import { OwnOpportunitiesService } from './opportunities/own-opportunities.service';
import { VenuesController } from './opportunities/venues.controller';
import { OrganisationRecords } from './organisation/organisation-records';
import { OrganisationController } from './organisation/organisation.controller';
import { OrganisationService } from './organisation/organisation.service';
import { OwnPathwaysController } from './pathways/own-pathways.controller';
import { OwnPathwaysService } from './pathways/own-pathways.service';
import { PathwayRecords } from './pathways/pathway-records';
import { OwnRewardsController } from './rewards/own-rewards.controller';
import { OwnRewardsService } from './rewards/own-rewards.service';
import { RewardRecords } from './rewards/reward-records';

const RECORDS = [
  OpportunityRecords,
  RewardRecords,
  PathwayRecords,
  OrganisationRecords,
];

@Module({
  imports: [
    VettingModule,
    AttendanceModule,
    ImagesModule,
    PathwaysModule,
    RewardsModule,
  ],
  controllers: [
    OwnOpportunitiesController,
    VenuesController,
    OwnRewardsController,
    OwnPathwaysController,
    OrganisationController,
  ],
  providers: [
    ...RECORDS,
    OwnOpportunitiesService,
    OwnRewardsService,
    OwnPathwaysService,
    OrganisationService,
  ],
  exports: RECORDS,
})
export class PartnerModule implements OnModuleInit {
  constructor(
    private readonly vetting: VettingService,
    private readonly providers: ModuleRef,
  ) {}

  onModuleInit(): void {
    for (const records of RECORDS)
      this.vetting.register(this.providers.get(records));
  }
}
