import { Controller, Get, Query } from '@nestjs/common';
import type { CheckIn, Page } from '@yvo/contract';
import { Access, Caller, type Member } from '../../common/access';
import { notFound } from '../../common/api-error';
import { IdParam } from '../../common/dto';
import { PageDto } from '../../common/paging';
import { Database } from '../../database/database';
import { readCheckIn, readCheckIns } from './read-check-ins';

@Controller('check-ins')
@Access('member')
export class CheckInsController {
  constructor(private readonly db: Database) {}

  @Get()
  list(
    @Caller() member: Member,
    @Query() page: PageDto,
  ): Promise<Page<CheckIn>> {
    return readCheckIns(this.db, member.id, page);
  }

  @Get(':id')
  async read(
    @Caller() member: Member,
    @IdParam() id: string,
  ): Promise<CheckIn> {
    const checkIn = await readCheckIn(this.db, member.id, id);
    if (!checkIn) throw notFound('check-in');
    return checkIn;
  }
}
