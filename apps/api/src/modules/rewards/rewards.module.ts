import { Module } from '@nestjs/common';
import { RewardsController } from './rewards.controller';
import { RewardsService } from './rewards.service';
import { StockAnnouncer } from './stock-announcer';

@Module({
  controllers: [RewardsController],
  providers: [RewardsService, StockAnnouncer],
  exports: [StockAnnouncer],
})
export class RewardsModule {}
