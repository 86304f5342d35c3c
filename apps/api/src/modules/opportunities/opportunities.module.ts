import { Module } from '@nestjs/common';
import { OpportunitiesController } from './opportunities.controller';
import { OpportunitiesService } from './opportunities.service';
import { OpportunityMirror } from './opportunity-mirror';

@Module({
  controllers: [OpportunitiesController],
  providers: [OpportunitiesService, OpportunityMirror],
})
export class OpportunitiesModule {}
