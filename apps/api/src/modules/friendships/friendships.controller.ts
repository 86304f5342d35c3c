import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Post,
  Query,
  UseGuards,
} from '@nestjs/common';
import type { Friendship, Page, Person } from '@yvo/contract';
import { Access, Caller, type Member } from '../../common/access';
import { IdParam } from '../../common/dto';
import { SocialGuard } from '../activity/social.guard';
import { BlocksService } from './blocks.service';
import { BlockDto, HandleDto } from './dto/friendship.dto';
import { FriendshipsService } from './friendships.service';

@Controller()
@Access('member')
@UseGuards(SocialGuard)
export class FriendshipsController {
  constructor(
    private readonly friendships: FriendshipsService,
    private readonly blocks: BlocksService,
  ) {}

  @Get('members')
  async search(
    @Caller() { id }: Member,
    @Query() { handle }: HandleDto,
  ): Promise<Page<Person>> {
    return {
      items: await this.friendships.search(id, handle),
      nextCursor: null,
    };
  }

  @Post('friendships')
  request(
    @Caller() { id }: Member,
    @Body() { handle }: HandleDto,
  ): Promise<Friendship> {
    return this.friendships.request(id, handle);
  }

  @Post('friendships/:id/accept')
  @HttpCode(200)
  accept(@Caller() caller: Member, @IdParam() id: string): Promise<Friendship> {
    return this.friendships.accept(caller.id, id);
  }

  @Post('friendships/:id/decline')
  @HttpCode(200)
  decline(
    @Caller() caller: Member,
    @IdParam() id: string,
  ): Promise<Friendship> {
    return this.friendships.decline(caller.id, id);
  }

  @Delete('friendships/:id')
  @HttpCode(204)
  end(@Caller() caller: Member, @IdParam() id: string): Promise<void> {
    return this.friendships.end(caller.id, id);
  }

  @Post('blocks')
  block(
    @Caller() { id }: Member,
    @Body() { userId }: BlockDto,
  ): Promise<Person> {
    return this.blocks.block(id, userId);
  }

  @Delete('blocks/:id')
  @HttpCode(204)
  unblock(@Caller() { id }: Member, @IdParam() userId: string): Promise<void> {
    return this.blocks.unblock(id, userId);
  }
}
