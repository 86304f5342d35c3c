import { Module } from '@nestjs/common';
import { ActivityModule } from '../activity/activity.module';
import { LedgerModule } from '../ledger/ledger.module';
import { RewardsModule } from '../rewards/rewards.module';
import { CounterController } from './counter.controller';
import { MyRedemptionsService } from './my-redemptions.service';
import { RedeemService } from './redeem.service';
import { RedemptionsController } from './redemptions.controller';
import { RedemptionsService } from './redemptions.service';

@Module({
  imports: [ActivityModule, LedgerModule, RewardsModule],
  controllers: [RedemptionsController, CounterController],
  providers: [MyRedemptionsService, RedeemService, RedemptionsService],
  exports: [RedeemService, RedemptionsService],
})
export class RedemptionsModule {}
