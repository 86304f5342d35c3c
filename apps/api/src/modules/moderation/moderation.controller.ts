import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { reasonFields } from '@yvo/rules';
import { Access, Caller, type Account } from '../../common/access';
import { DtoOf, IdParam } from '../../common/dto';
import { PageDto } from '../../common/paging';
import { CancelDto, CounterDto } from '../redemptions/dto/redemption.dto';
import { RedemptionsService } from '../redemptions/redemptions.service';
import { FlagsService } from './flags.service';
import { OverviewService } from './overview.service';
import { ReportsService } from './reports.service';

export class ReasonDto extends DtoOf(reasonFields) {}

@Controller('moderation')
@Access('moderator')
export class ModerationController {
  constructor(
    private readonly overview: OverviewService,
    private readonly reports: ReportsService,
    private readonly flags: FlagsService,
    private readonly redemptions: RedemptionsService,
  ) {}

  @Get('summary')
  summary() {
    return this.overview.summary();
  }

  @Get('decisions')
  decisions(@Query() page: PageDto) {
    return this.overview.decisions(page);
  }

  @Get('reports')
  openReports(@Query() page: PageDto) {
    return this.reports.listOpen(page);
  }

  @Post('reports/:id/close')
  @HttpCode(204)
  closeReport(@Caller() moderator: Account, @IdParam() id: string) {
    return this.reports.close(moderator.id, id);
  }

  @Get('flags')
  openFlags(@Query() page: PageDto) {
    return this.flags.listOpen(page);
  }

  @Post('flags/:id/close')
  @HttpCode(204)
  closeFlag(@Caller() moderator: Account, @IdParam() id: string) {
    return this.flags.close(moderator.id, id);
  }

  @Post('redemptions/look-up')
  @HttpCode(200)
  lookUp(@Caller() moderator: Account, @Body() { code }: CounterDto) {
    return this.redemptions.lookUp(moderator, code);
  }

  @Post('redemptions/cancel')
  @HttpCode(200)
  refund(@Caller() moderator: Account, @Body() { code, reason }: CancelDto) {
    return this.redemptions.cancel(moderator, code, reason);
  }
}
