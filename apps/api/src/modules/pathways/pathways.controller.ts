import { Controller, Get, Query } from '@nestjs/common';
import type { Page, Pathway } from '@yvo/contract';
import { Access, Caller, type Member } from '../../common/access';
import { notFound } from '../../common/api-error';
import { IdParam } from '../../common/dto';
import { PageDto } from '../../common/paging';
import { Database } from '../../database/database';
import { readPathway, readPathways } from './read-pathways';

@Controller('pathways')
@Access('member')
export class PathwaysController {
  constructor(private readonly db: Database) {}

  @Get()
  list(
    @Caller() member: Member,
    @Query() page: PageDto,
  ): Promise<Page<Pathway>> {
    return readPathways(this.db, member.id, page);
  }

  @Get(':id')
  async read(
    @Caller() member: Member,
    @IdParam() id: string,
  ): Promise<Pathway> {
    const pathway = await readPathway(this.db, member.id, id);
    if (!pathway) throw notFound('pathway');
    return pathway;
  }
}
