import { Module } from '@nestjs/common';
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
import { TakeDownService } from './take-down.service';

@Module({
  imports: [ActivityModule, AuthModule, PartnerModule, RedemptionsModule],
  controllers: [
    ReportsController,
    ModerationController,
    ModeratedMembersController,
    PartnersController,
  ],
  providers: [
    FlagsService,
    MembersService,
    OverviewService,
    PartnersService,
    ReportsService,
    StaffAccountsService,
    TakeDownService,
  ],
})
export class ModerationModule {}
