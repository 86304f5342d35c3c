import {
  Body,
  Controller,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import {
  anyOf,
  optional,
  restockFields,
  rewardContentFields,
  rewardFields,
} from '@yvo/rules';
import { Access, Caller, type Staff } from '../../../common/access';
import { DtoOf, IdParam, Rule } from '../../../common/dto';
import { PageDto } from '../../../common/paging';
import { OwnRewardsService } from './own-rewards.service';

class RewardDto extends DtoOf(rewardFields) {}
class RestockDto extends DtoOf(restockFields) {}

class RewardEditDto extends DtoOf(anyOf(rewardContentFields)) {
  // Refused, not ignored: a new total could overwrite a sale.
  @Rule(
    optional({
      schema: { type: 'integer', readOnly: true },
      read: () => ({ error: 'Change the stock with a restock.' }),
    }),
  )
  stock?: number;
}

@Controller('partner/rewards')
@Access('partner')
export class OwnRewardsController {
  constructor(private readonly rewards: OwnRewardsService) {}

  @Get()
  list(@Caller() staff: Staff, @Query() page: PageDto) {
    return this.rewards.list(staff, page);
  }

  @Post()
  create(@Caller() staff: Staff, @Body() body: RewardDto) {
    return this.rewards.create(staff, body);
  }

  @Get(':id')
  read(@Caller() staff: Staff, @IdParam() id: string) {
    return this.rewards.read(staff, id);
  }

  @Patch(':id')
  edit(
    @Caller() staff: Staff,
    @IdParam() id: string,
    @Body() body: RewardEditDto,
  ) {
    return this.rewards.edit(staff, id, body);
  }

  @Get(':id/redemptions')
  redemptions(
    @Caller() staff: Staff,
    @IdParam() id: string,
    @Query() page: PageDto,
  ) {
    return this.rewards.redemptions(staff, id, page);
  }

  @Post(':id/restock')
  @HttpCode(200)
  restock(
    @Caller() staff: Staff,
    @IdParam() id: string,
    @Body() { quantity }: RestockDto,
  ) {
    return this.rewards.restock(staff, id, quantity);
  }

  @Post(':id/pause')
  @HttpCode(200)
  pause(@Caller() staff: Staff, @IdParam() id: string) {
    return this.rewards.setPaused(staff, id, true);
  }

  @Post(':id/resume')
  @HttpCode(200)
  resume(@Caller() staff: Staff, @IdParam() id: string) {
    return this.rewards.setPaused(staff, id, false);
  }
}
