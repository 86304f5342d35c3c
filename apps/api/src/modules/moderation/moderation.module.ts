import { Module } from '@nestjs/common';
import { LISTING_KINDS } from '@yvo/contract';
import { ActivityModule } from '../activity/activity.module';
import { AuthModule } from '../auth/auth.module';
import { PartnerModule } from '../partner/partner.module';
import { RedemptionsModule } from '../redemptions/redemptions.module';
import { FlagsService } from './flags.service';
import { ModeratedMembersController } from './members.controller';
import { MembersService } from './members.service';
import { ModerationController } from './moderation.controller';
import { OverviewService } from './overview.service';
import { PartnersController } from './partners.controller';
import { PartnersService } from './partners.service';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';
import { StaffAccountsService } from './staff-accounts.service';
import { TakeDownSweep } from './take-downs/take-down-sweep';
import { TakeDownService } from './take-downs/take-down.service';
import { takeDownController } from './take-downs/take-downs.controller';

@Module({
  imports: [ActivityModule, AuthModule, PartnerModule, RedemptionsModule],
  controllers: [
    ReportsController,
    ModerationController,
    ModeratedMembersController,
    PartnersController,
    ...LISTING_KINDS.map(takeDownController),
  ],
  providers: [
    FlagsService,
    MembersService,
    OverviewService,
    PartnersService,
    ReportsService,
    StaffAccountsService,
    TakeDownService,
    TakeDownSweep,
  ],
})
export class ModerationModule {}
