import { Controller, Get, Query } from '@nestjs/common';
import type { LedgerPage } from '@yvo/contract';
import { Access, Caller, type Account } from '../../common/access';
import { LedgerQueryDto } from './dto/ledger.dto';
import { LedgerService } from './ledger.service';

@Controller('ledger')
@Access('account')
export class LedgerController {
  constructor(private readonly ledger: LedgerService) {}

  @Get()
  list(
    @Caller() { id }: Account,
    @Query() query: LedgerQueryDto,
  ): Promise<LedgerPage> {
    return this.ledger.page(id, query);
  }
}
