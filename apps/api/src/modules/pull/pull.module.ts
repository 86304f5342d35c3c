import { Global, Module } from '@nestjs/common';
import { PullController } from './pull.controller';
import { PullService } from './pull.service';

@Global()
@Module({
  controllers: [PullController],
  providers: [PullService],
  exports: [PullService],
})
export class PullModule {}
