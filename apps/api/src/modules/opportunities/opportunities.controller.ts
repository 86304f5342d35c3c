import { Controller, Get, Query } from '@nestjs/common';
import type { Opportunity, Page } from '@yvo/contract';
import { Access, Caller, type Member } from '../../common/access';
import { IdParam } from '../../common/dto';
import { PageDto } from '../../common/paging';
import { CalendarDto } from './dto/calendar.dto';
import { OpportunitiesService } from './opportunities.service';

@Controller()
@Access('member')
export class OpportunitiesController {
  constructor(private readonly opportunities: OpportunitiesService) {}

  @Get('discover')
  discover(
    @Caller() member: Member,
    @Query() page: PageDto,
  ): Promise<Page<Opportunity>> {
    return this.opportunities.discover(member, page);
  }

  @Get('opportunities/:id')
  read(@Caller() member: Member, @IdParam() id: string): Promise<Opportunity> {
    return this.opportunities.read(member, id);
  }

  @Get('calendar')
  calendar(
    @Caller() member: Member,
    @Query() page: CalendarDto,
  ): Promise<Page<Opportunity>> {
    return page.when === 'past'
      ? this.opportunities.attended(member, page)
      : this.opportunities.planned(member, page);
  }
}
