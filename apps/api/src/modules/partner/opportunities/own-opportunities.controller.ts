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
  type Coordinates,
  type OpportunityStatus,
  type OwnOpportunitiesQuery,
} from '@yvo/contract';
import {
  anyOf,
  choiceField,
  flagField,
  latitudeField,
  longitudeField,
  opportunityFields,
  optional,
} from '@yvo/rules';
import { Access, Caller, type Staff } from '../../../common/access';
import { DtoOf, IdParam, Rule } from '../../../common/dto';
import { PageDto } from '../../../common/paging';
import {
  OwnOpportunitiesService,
  timeZoneOf,
} from './own-opportunities.service';

class OpportunityDto extends DtoOf(opportunityFields) {}
class OpportunityEditDto extends DtoOf(anyOf(opportunityFields)) {}
class PinDto extends DtoOf<Coordinates>({
  lat: latitudeField,
  lng: longitudeField,
}) {}

class OwnOpportunitiesDto extends PageDto implements OwnOpportunitiesQuery {
  @Rule(optional(choiceField(OPPORTUNITY_STATUSES)))
  status?: OpportunityStatus;

  @Rule(optional(flagField))
  ended?: boolean;
}

@Controller('partner')
@Access('partner')
export class OwnOpportunitiesController {
  constructor(private readonly opportunities: OwnOpportunitiesService) {}

  @Get('opportunities')
  list(@Caller() staff: Staff, @Query() query: OwnOpportunitiesDto) {
    return this.opportunities.list(staff, query);
  }

  @Post('opportunities')
  create(@Caller() staff: Staff, @Body() body: OpportunityDto) {
    return this.opportunities.create(staff, body);
  }

  @Get('opportunities/:id')
  read(@Caller() staff: Staff, @IdParam() id: string) {
    return this.opportunities.read(staff, id);
  }

  @Patch('opportunities/:id')
  edit(
    @Caller() staff: Staff,
    @IdParam() id: string,
    @Body() body: OpportunityEditDto,
  ) {
    return this.opportunities.edit(staff, id, body);
  }

  @Post('opportunities/:id/submit')
  @HttpCode(200)
  submit(@Caller() staff: Staff, @IdParam() id: string) {
    return this.opportunities.submit(staff, id);
  }

  @Post('opportunities/:id/cancel')
  @HttpCode(200)
  cancel(@Caller() staff: Staff, @IdParam() id: string) {
    return this.opportunities.cancel(staff, id);
  }

  @Get('venues')
  async venues(@Caller() staff: Staff) {
    return { items: await this.opportunities.venues(staff), nextCursor: null };
  }

  @Get('time-zone')
  timeZone(@Query() pin: PinDto) {
    return { timeZone: timeZoneOf(pin) };
  }
}
