import { Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import type { AttendancePage, Attendee } from '@yvo/contract';
import { Access, Caller, type Staff } from '../../common/access';
import { CsvFile } from '../../common/csv';
import { IdParam } from '../../common/dto';
import { Database } from '../../database/database';
import { attendanceCsv, readAttendance } from './attendance-list';
import { ClaimsService } from './claims.service';
import { AttendanceDto } from './dto/attendance.dto';

type Decided = Pick<Attendee, 'id' | 'status'>;

@Controller('partner')
@Access('partner')
export class AttendanceController {
  constructor(
    private readonly db: Database,
    private readonly claims: ClaimsService,
  ) {}

  @Get('opportunities/:id/check-ins')
  list(
    @Caller() { partnerId }: Staff,
    @IdParam() opportunityId: string,
    @Query() query: AttendanceDto,
  ): Promise<AttendancePage> {
    return readAttendance(this.db, { opportunityId, partnerId }, query);
  }

  @Get('opportunities/:id/check-ins/csv')
  @CsvFile('check-ins')
  csv(
    @Caller() { partnerId }: Staff,
    @IdParam() opportunityId: string,
  ): Promise<string> {
    return attendanceCsv(this.db, { opportunityId, partnerId });
  }

  @Post('check-ins/:id/confirm')
  @HttpCode(200)
  async confirm(
    @Caller() staff: Staff,
    @IdParam() id: string,
  ): Promise<Decided> {
    await this.claims.confirm(staff, id);
    return { id, status: 'accepted' };
  }

  @Post('check-ins/:id/decline')
  @HttpCode(200)
  async decline(
    @Caller() staff: Staff,
    @IdParam() id: string,
  ): Promise<Decided> {
    await this.claims.decline(staff, id);
    return { id, status: 'rejected' };
  }
}
