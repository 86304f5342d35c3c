import { Controller, Get, Query } from '@nestjs/common';
import type {
  Impact,
  Page,
  PrintablePage,
  Progress,
  ServiceRecordRow,
} from '@yvo/contract';
import { Access, Caller, type Member } from '../../common/access';
import { Clock } from '../../common/clock';
import { CsvFile, venueTime } from '../../common/csv';
import { PageDto } from '../../common/paging';
import { Database } from '../../database/database';
import { readImpact } from './impact';
import { readProgress } from './progress';
import { readServiceRecord, readWholeServiceRecord } from './service-record';
import { serviceRecordCsv, serviceRecordPage } from './service-record-files';

@Controller()
@Access('member')
export class GrowthController {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  @Get('impact')
  impact(@Caller() { id }: Member): Promise<Impact> {
    return readImpact(this.db, id, this.clock.now());
  }

  @Get('progress')
  progress(@Caller() { id }: Member): Promise<Progress> {
    return readProgress(this.db, id, this.clock.now());
  }

  @Get('service-record')
  serviceRecord(
    @Caller() { id }: Member,
    @Query() page: PageDto,
  ): Promise<Page<ServiceRecordRow>> {
    return readServiceRecord(this.db, id, page);
  }

  @Get('service-record/csv')
  @CsvFile('service-record')
  async csv(@Caller() { id }: Member): Promise<string> {
    return serviceRecordCsv(await readWholeServiceRecord(this.db, id));
  }

  @Get('service-record/page')
  async page(@Caller() member: Member): Promise<PrintablePage> {
    const rows = await readWholeServiceRecord(this.db, member.id);
    const today = venueTime(this.clock.iso(), rows[0]?.timeZone ?? 'UTC').slice(
      0,
      10,
    );
    return { html: serviceRecordPage(member, rows, today) };
  }
}
