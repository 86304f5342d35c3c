import { Global, Module } from '@nestjs/common';
import { ExpiryJob } from './expiry.job';
import { InboxService } from './inbox.service';
import { NewOpportunitiesJob } from './new-opportunities.job';
import { NotificationsController } from './notifications.controller';
import { Notifier } from './notifier';
import { RemindersJob } from './reminders.job';

@Global()
@Module({
  controllers: [NotificationsController],
  providers: [
    Notifier,
    InboxService,
    RemindersJob,
    NewOpportunitiesJob,
    ExpiryJob,
  ],
  exports: [Notifier, InboxService],
})
export class NotificationsModule {}
