import { Controller, Get, Query } from '@nestjs/common';
import { Access, Caller, type Member } from '../../common/access';
import { IdParam } from '../../common/dto';
import { JsonText } from '../../common/json-text';
import { PageDto } from '../../common/paging';
import { pageJson } from './card.sql';
import { CalendarDto } from './dto/calendar.dto';
import { OpportunitiesService } from './opportunities.service';

@Controller()
@Access('member')
export class OpportunitiesController {
  constructor(private readonly opportunities: OpportunitiesService) {}

  @Get('discover')
  @JsonText()
  async discover(@Caller() member: Member, @Query() page: PageDto) {
    return pageJson(await this.opportunities.discover(member, page));
  }

  @Get('opportunities/:id')
  @JsonText()
  async read(@Caller() member: Member, @IdParam() id: string) {
    return (await this.opportunities.read(member, id)).json;
  }

  @Get('calendar')
  @JsonText()
  async calendar(@Caller() member: Member, @Query() page: CalendarDto) {
    return pageJson(
      await (page.when === 'past'
        ? this.opportunities.attended(member, page)
        : this.opportunities.planned(member, page)),
    );
  }
}
