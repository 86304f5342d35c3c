import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import type { CounterRedemption } from '@yvo/contract';
import { Access, Caller, type Staff } from '../../common/access';
import { CancelDto, CounterDto } from './dto/redemption.dto';
import { RedemptionsService } from './redemptions.service';

/** Even the look-up is a POST, to keep codes out of URLs and so out of proxies' logs. */
@Controller('partner/redemptions')
@Access('partner')
export class CounterController {
  constructor(private readonly redemptions: RedemptionsService) {}

  @Post('look-up')
  @HttpCode(200)
  lookUp(
    @Caller() staff: Staff,
    @Body() { code }: CounterDto,
  ): Promise<CounterRedemption> {
    return this.redemptions.lookUp(staff, code);
  }

  @Post('verify')
  @HttpCode(200)
  verify(
    @Caller() staff: Staff,
    @Body() { code }: CounterDto,
  ): Promise<CounterRedemption> {
    return this.redemptions.fulfil(staff, code);
  }

  @Post('cancel')
  @HttpCode(200)
  cancel(
    @Caller() staff: Staff,
    @Body() { code, reason }: CancelDto,
  ): Promise<CounterRedemption> {
    return this.redemptions.cancel(staff, code, reason);
  }
}
