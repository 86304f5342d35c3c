import { Module } from '@nestjs/common';
import { LedgerWriter } from './ledger-writer';
import { LedgerController } from './ledger.controller';
import { LedgerService } from './ledger.service';

@Module({
  controllers: [LedgerController],
  providers: [LedgerService, LedgerWriter],
  exports: [LedgerWriter],
})
export class LedgerModule {}
