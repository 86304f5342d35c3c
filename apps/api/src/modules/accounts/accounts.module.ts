import { Module } from '@nestjs/common';
import { ActivityModule } from '../activity/activity.module';
import { AuthModule } from '../auth/auth.module';
import { RedemptionsModule } from '../redemptions/redemptions.module';
import { SwipesModule } from '../swipes/swipes.module';
import { AccountsController } from './accounts.controller';
import { DeletionService } from './deletion.service';
import { ProfileService } from './profile.service';

@Module({
  imports: [ActivityModule, AuthModule, RedemptionsModule, SwipesModule],
  controllers: [AccountsController],
  providers: [ProfileService, DeletionService],
  exports: [ProfileService],
})
export class AccountsModule {}
