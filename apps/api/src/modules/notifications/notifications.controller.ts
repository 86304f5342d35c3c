import { Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { links, type NotificationPage } from '@yvo/contract';
import { HOUR_MS } from '@yvo/rules';
import { Access, Caller, type Member } from '../../common/access';
import { PageDto } from '../../common/paging';
import { RateLimiter } from '../../common/rate-limiter';
import { Database } from '../../database/database';
import { InboxService } from './inbox.service';
import { Notifier } from './notifier';

const TEST_LIMIT = {
  name: 'test-notification',
  allowed: 20,
  perMs: HOUR_MS,
  message: 'You can send 20 test notifications an hour.',
};

@Controller('notifications')
@Access('member')
export class NotificationsController {
  constructor(
    private readonly db: Database,
    private readonly inbox: InboxService,
    private readonly notifier: Notifier,
    private readonly limiter: RateLimiter,
  ) {}

  @Get()
  list(
    @Caller() { id }: Member,
    @Query() query: PageDto,
  ): Promise<NotificationPage> {
    return this.inbox.page(id, query);
  }

  /** Sends the caller a notification, to try the way from the server to a phone. */
  @Post('test')
  @HttpCode(204)
  async sendTest(@Caller() { id }: Member): Promise<void> {
    await this.limiter.spend(TEST_LIMIT, id);
    await this.db.transaction((tx) =>
      this.notifier.send(tx, id, {
        type: 'notice',
        title: 'Test notification',
        body: 'Notifications are working. Tap to open your chips.',
        target: links.chips,
      }),
    );
  }
}
