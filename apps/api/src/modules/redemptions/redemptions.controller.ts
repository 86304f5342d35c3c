import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import type { Page, Redemption, Settlement } from '@yvo/contract';
import { Access, Caller, type Account } from '../../common/access';
import { IdParam } from '../../common/dto';
import { PageDto } from '../../common/paging';
import { RedeemDto } from './dto/redemption.dto';
import { MyRedemptionsService } from './my-redemptions.service';
import { RedeemService } from './redeem.service';

@Controller('redemptions')
@Access('member')
export class RedemptionsController {
  constructor(
    private readonly sales: RedeemService,
    private readonly mine: MyRedemptionsService,
  ) {}

  @Post()
  redeem(
    @Caller() member: Account,
    @Body() body: RedeemDto,
  ): Promise<Redemption> {
    return this.sales.redeem(member.id, body);
  }

  @Post(':id/settle')
  @HttpCode(200)
  settle(
    @Caller() member: Account,
    @IdParam() id: string,
  ): Promise<Settlement> {
    return this.sales.settle(member.id, id);
  }

  @Get()
  list(
    @Caller() member: Account,
    @Query() query: PageDto,
  ): Promise<Page<Redemption>> {
    return this.mine.page(member.id, query);
  }

  @Get(':id')
  read(@Caller() member: Account, @IdParam() id: string): Promise<Redemption> {
    return this.mine.read(member.id, id);
  }
}
