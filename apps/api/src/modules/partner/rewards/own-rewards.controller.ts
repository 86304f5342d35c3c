import {
  Body,
  Controller,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import type { OwnReward } from '@yvo/contract';
import {
  anyOf,
  optional,
  restockFields,
  retryable,
  rewardContentFields,
  rewardFields,
} from '@yvo/rules';
import { Access, Caller, type Staff } from '../../../common/access';
import { DtoOf, IdParam, Rule } from '../../../common/dto';
import { PageDto } from '../../../common/paging';
import { OwnListingsController } from '../listings/own-listings.controller';
import { OwnRewardsService } from './own-rewards.service';

class RewardDto extends DtoOf(retryable(rewardFields)) {}
class RestockDto extends DtoOf(retryable(restockFields)) {}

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
export class OwnRewardsController extends OwnListingsController<OwnReward> {
  constructor(protected readonly listings: OwnRewardsService) {
    super();
  }

  @Post()
  create(@Caller() staff: Staff, @Body() body: RewardDto) {
    return this.listings.create(staff, body);
  }

  @Patch(':id')
  edit(
    @Caller() staff: Staff,
    @IdParam() id: string,
    @Body() body: RewardEditDto,
  ) {
    return this.listings.edit(staff, id, body);
  }

  @Get(':id/redemptions')
  redemptions(
    @Caller() staff: Staff,
    @IdParam() id: string,
    @Query() page: PageDto,
  ) {
    return this.listings.redemptions(staff, id, page);
  }

  @Post(':id/restock')
  @HttpCode(200)
  restock(
    @Caller() staff: Staff,
    @IdParam() id: string,
    @Body() body: RestockDto,
  ) {
    return this.listings.restock(staff, id, body);
  }

  @Post(':id/pause')
  @HttpCode(200)
  pause(@Caller() staff: Staff, @IdParam() id: string) {
    return this.listings.setPaused(staff, id, true);
  }

  @Post(':id/resume')
  @HttpCode(200)
  resume(@Caller() staff: Staff, @IdParam() id: string) {
    return this.listings.setPaused(staff, id, false);
  }
}
