import { Module } from '@nestjs/common';
import { VETTED_KINDS } from '@yvo/contract';
import { QueueService } from './queue.service';
import { SubmissionsService } from './submissions.service';
import { QueueController, vettingController } from './vetting.controller';
import { VettingService } from './vetting.service';

@Module({
  controllers: [QueueController, ...VETTED_KINDS.map(vettingController)],
  providers: [QueueService, SubmissionsService, VettingService],
  exports: [SubmissionsService, VettingService],
})
export class VettingModule {}
