import { Controller, Get, Query, UseGuards } from '@nestjs/common';
import type { FeedEvent, FeedReply, Page } from '@yvo/contract';
import { Access, Caller, type Member } from '../../common/access';
import { IdParam } from '../../common/dto';
import { PageDto } from '../../common/paging';
import { SocialGuard } from '../activity/social.guard';
import { FeedDto } from './dto/feed.dto';
import { FeedService } from './feed.service';

@Controller()
@Access('member')
@UseGuards(SocialGuard)
export class FeedController {
  constructor(private readonly feed: FeedService) {}

  @Get('feed')
  read(@Caller() { id }: Member, @Query() query: FeedDto): Promise<FeedReply> {
    return this.feed.read(id, query);
  }

  @Get('friends/:id/activity')
  ofFriend(
    @Caller() { id }: Member,
    @IdParam() friendId: string,
    @Query() query: PageDto,
  ): Promise<Page<FeedEvent>> {
    return this.feed.ofFriend(id, friendId, query);
  }
}
