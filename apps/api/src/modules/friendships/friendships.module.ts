import { Module } from '@nestjs/common';
import { ActivityModule } from '../activity/activity.module';
import { BlocksService } from './blocks.service';
import { FriendshipsController } from './friendships.controller';
import { FriendshipsService } from './friendships.service';

@Module({
  imports: [ActivityModule],
  controllers: [FriendshipsController],
  providers: [FriendshipsService, BlocksService],
  exports: [FriendshipsService],
})
export class FriendshipsModule {}
