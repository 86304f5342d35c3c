import { Body, Controller, Patch, Post } from '@nestjs/common';
import type { OwnPathway } from '@yvo/contract';
import { anyOf, pathwayFields, retryable } from '@yvo/rules';
import { Access, Caller, type Staff } from '../../../common/access';
import { DtoOf, IdParam } from '../../../common/dto';
import { OwnListingsController } from '../listings/own-listings.controller';
import { OwnPathwaysService } from './own-pathways.service';

class PathwayDto extends DtoOf(retryable(pathwayFields)) {}
class PathwayEditDto extends DtoOf(anyOf(pathwayFields)) {}

@Controller('partner/pathways')
@Access('partner')
export class OwnPathwaysController extends OwnListingsController<OwnPathway> {
  constructor(protected readonly listings: OwnPathwaysService) {
    super();
  }

  @Post()
  create(@Caller() staff: Staff, @Body() body: PathwayDto) {
    return this.listings.create(staff, body);
  }

  @Patch(':id')
  edit(
    @Caller() staff: Staff,
    @IdParam() id: string,
    @Body() body: PathwayEditDto,
  ) {
    return this.listings.edit(staff, id, body);
  }
}
