import { Module } from '@nestjs/common';
import { DailyAudit } from './daily-audit';

@Module({ providers: [DailyAudit] })
export class AuditModule {}
