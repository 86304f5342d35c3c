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
  OPPORTUNITY_STATUSES,
  type OpportunityStatus,
  type OwnOpportunitiesQuery,
  type OwnOpportunity,
} from '@yvo/contract';
import {
  anyOf,
  choiceField,
  flagField,
  opportunityFields,
  optional,
  retryable,
} from '@yvo/rules';
import { Access, Caller, type Staff } from '../../../common/access';
import { DtoOf, IdParam, Rule } from '../../../common/dto';
import { PageDto } from '../../../common/paging';
import { OwnListingsController } from '../listings/own-listings.controller';
import { OwnOpportunitiesService } from './own-opportunities.service';

class OpportunityDto extends DtoOf(retryable(opportunityFields)) {}
class OpportunityEditDto extends DtoOf(anyOf(opportunityFields)) {}

class OwnOpportunitiesDto extends PageDto implements OwnOpportunitiesQuery {
  @Rule(optional(choiceField(OPPORTUNITY_STATUSES)))
  status?: OpportunityStatus;

  @Rule(optional(flagField))
  ended?: boolean;
}

@Controller('partner/opportunities')
@Access('partner')
export class OwnOpportunitiesController extends OwnListingsController<OwnOpportunity> {
  constructor(protected readonly listings: OwnOpportunitiesService) {
    super();
  }

  @Get()
  override list(@Caller() staff: Staff, @Query() query: OwnOpportunitiesDto) {
    return this.listings.list(staff, query);
  }

  @Post()
  create(@Caller() staff: Staff, @Body() body: OpportunityDto) {
    return this.listings.create(staff, body);
  }

  @Patch(':id')
  edit(
    @Caller() staff: Staff,
    @IdParam() id: string,
    @Body() body: OpportunityEditDto,
  ) {
    return this.listings.edit(staff, id, body);
  }

  @Post(':id/submit')
  @HttpCode(200)
  submit(@Caller() staff: Staff, @IdParam() id: string) {
    return this.listings.submit(staff, id);
  }

  @Post(':id/cancel')
  @HttpCode(200)
  cancel(@Caller() staff: Staff, @IdParam() id: string) {
    return this.listings.cancel(staff, id);
  }
}
