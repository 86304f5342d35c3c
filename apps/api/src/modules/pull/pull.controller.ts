import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import type { PullReply } from '@yvo/contract';
import { Access, Caller, type Account } from '../../common/access';
import { PullDto } from './dto/pull.dto';
import { PullService } from './pull.service';

@Controller('pull')
export class PullController {
  constructor(private readonly pull: PullService) {}

  @Post()
  @Access('account')
  @HttpCode(200)
  compare(
    @Caller() account: Account,
    @Body() body: PullDto,
  ): Promise<PullReply> {
    return this.pull.compare(account, body);
  }
}
