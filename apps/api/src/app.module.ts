import { Module, type DynamicModule } from '@nestjs/common';
import { CoreModule, type Surroundings } from './common/core.module';
import { AccountsModule } from './modules/accounts/accounts.module';
import { ActivityModule } from './modules/activity/activity.module';
import { AttendanceModule } from './modules/attendance/attendance.module';
import { AuditModule } from './modules/audit/audit.module';
import { AuthModule } from './modules/auth/auth.module';
import { CheckInsModule } from './modules/check-ins/check-ins.module';
import { DecisionsModule } from './modules/decisions/decisions.module';
import { FeedModule } from './modules/feed/feed.module';
import { FriendshipsModule } from './modules/friendships/friendships.module';
import { GrowthModule } from './modules/growth/growth.module';
import { HealthModule } from './modules/health/health.module';
import { JobsModule } from './modules/jobs/jobs.module';
import { LedgerModule } from './modules/ledger/ledger.module';
import { ModerationModule } from './modules/moderation/moderation.module';
import { NotificationsModule } from './modules/notifications/notifications.module';
import { OpportunitiesModule } from './modules/opportunities/opportunities.module';
import { PathwaysModule } from './modules/pathways/pathways.module';
import { PlacesModule } from './modules/places/places.module';
import { PullModule } from './modules/pull/pull.module';
import { RealtimeModule } from './modules/realtime/realtime.module';
import { SwipesModule } from './modules/swipes/swipes.module';
import { RedemptionsModule } from './modules/redemptions/redemptions.module';
import { RewardsModule } from './modules/rewards/rewards.module';
import { SyncModule } from './modules/sync/sync.module';

// Express tries routes in this order, so the busiest come first.
@Module({
  imports: [
    SyncModule,
    PullModule,
    OpportunitiesModule,
    SwipesModule,
    LedgerModule,
    FeedModule,
    RedemptionsModule,
    RewardsModule,
    NotificationsModule,
    ActivityModule,
    CheckInsModule,
    GrowthModule,
    PathwaysModule,
    AttendanceModule,
    FriendshipsModule,
    AccountsModule,
    AuthModule,
    ModerationModule,
    DecisionsModule,
    PlacesModule,
    AuditModule,
    HealthModule,
    JobsModule,
    RealtimeModule,
  ],
})
export class AppModule {
  static with(surroundings: Surroundings): DynamicModule {
    return { module: AppModule, imports: [CoreModule.with(surroundings)] };
  }
}
