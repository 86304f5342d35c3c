import { Controller, Get, Query } from '@nestjs/common';
import type { Coordinates } from '@yvo/contract';
import { latitudeField, longitudeField } from '@yvo/rules';
import { Access, Caller, type Staff } from '../../../common/access';
import { DtoOf } from '../../../common/dto';
import {
  OwnOpportunitiesService,
  timeZoneOf,
} from './own-opportunities.service';

class PinDto extends DtoOf<Coordinates>({
  lat: latitudeField,
  lng: longitudeField,
}) {}

@Controller('partner')
@Access('partner')
export class VenuesController {
  constructor(private readonly opportunities: OwnOpportunitiesService) {}

  @Get('venues')
  async venues(@Caller() staff: Staff) {
    return { items: await this.opportunities.venues(staff), nextCursor: null };
  }

  @Get('time-zone')
  timeZone(@Query() pin: PinDto) {
    return { timeZone: timeZoneOf(pin) };
  }
}
