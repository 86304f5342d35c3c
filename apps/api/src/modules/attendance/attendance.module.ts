import { Module } from '@nestjs/common';
import { CheckInsModule } from '../check-ins/check-ins.module';
import { AttendanceController } from './attendance.controller';
import { ClaimsService } from './claims.service';

@Module({
  imports: [CheckInsModule],
  controllers: [AttendanceController],
  providers: [ClaimsService],
  exports: [ClaimsService],
})
export class AttendanceModule {}
