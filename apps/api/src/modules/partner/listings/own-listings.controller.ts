import { Get, Query } from '@nestjs/common';
import type { Page } from '@yvo/contract';
import { Caller, type Staff } from '../../../common/access';
import { IdParam } from '../../../common/dto';
import { PageDto } from '../../../common/paging';
import type { Actor } from '../actor';

/** The reads that every kind has. Its writes have bodies of their own. */
export abstract class OwnListingsController<Own> {
  protected abstract readonly listings: {
    list(staff: Actor, page: PageDto): Promise<Page<Own>>;
    read(staff: Actor, id: string): Promise<Own>;
  };

  @Get()
  list(@Caller() staff: Staff, @Query() page: PageDto): Promise<Page<Own>> {
    return this.listings.list(staff, page);
  }

  @Get(':id')
  read(@Caller() staff: Staff, @IdParam() id: string): Promise<Own> {
    return this.listings.read(staff, id);
  }
}
