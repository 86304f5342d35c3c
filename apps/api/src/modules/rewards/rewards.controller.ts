import { Controller, Get, Query } from '@nestjs/common';
import type { Page, Reward } from '@yvo/contract';
import { Access } from '../../common/access';
import { IdParam } from '../../common/dto';
import { PageDto } from '../../common/paging';
import { RewardsService } from './rewards.service';

@Controller('rewards')
@Access('account')
export class RewardsController {
  constructor(private readonly rewards: RewardsService) {}

  @Get()
  list(@Query() query: PageDto): Promise<Page<Reward>> {
    return this.rewards.page(query);
  }

  @Get(':id')
  read(@IdParam() id: string): Promise<Reward> {
    return this.rewards.read(id);
  }
}
