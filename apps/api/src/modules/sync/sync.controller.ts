import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import type { SyncReply } from '@yvo/contract';
import { Access, Caller, type Member } from '../../common/access';
import { SyncDto } from './dto/sync.dto';
import { SyncService } from './sync.service';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post()
  @Access('member')
  @HttpCode(200)
  apply(@Caller() member: Member, @Body() body: SyncDto): Promise<SyncReply> {
    return this.sync.apply(member, body.items);
  }
}
