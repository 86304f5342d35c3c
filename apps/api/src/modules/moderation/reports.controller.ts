import { Body, Controller, Post } from '@nestjs/common';
import type { ReportInput } from '@yvo/contract';
import { idField, optional, reportTextField } from '@yvo/rules';
import { Access, Caller, type Account } from '../../common/access';
import { DtoOf } from '../../common/dto';
import { ReportsService } from './reports.service';

class ReportDto extends DtoOf<ReportInput>({
  opportunityId: optional(idField),
  userId: optional(idField),
  text: reportTextField,
}) {}

@Controller('reports')
@Access('member')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post()
  file(@Caller() member: Account, @Body() body: ReportDto) {
    return this.reports.file(member.id, body);
  }
}
