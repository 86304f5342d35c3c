import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { anyOf, pathwayFields } from '@yvo/rules';
import { Access, Caller, type Staff } from '../../../common/access';
import { DtoOf, IdParam } from '../../../common/dto';
import { PageDto } from '../../../common/paging';
import { OwnPathwaysService } from './own-pathways.service';

class PathwayDto extends DtoOf(pathwayFields) {}
class PathwayEditDto extends DtoOf(anyOf(pathwayFields)) {}

@Controller('partner/pathways')
@Access('partner')
export class OwnPathwaysController {
  constructor(private readonly pathways: OwnPathwaysService) {}

  @Get()
  list(@Caller() staff: Staff, @Query() page: PageDto) {
    return this.pathways.list(staff, page);
  }

  @Post()
  create(@Caller() staff: Staff, @Body() body: PathwayDto) {
    return this.pathways.create(staff, body);
  }

  @Get(':id')
  read(@Caller() staff: Staff, @IdParam() id: string) {
    return this.pathways.read(staff, id);
  }

  @Patch(':id')
  edit(
    @Caller() staff: Staff,
    @IdParam() id: string,
    @Body() body: PathwayEditDto,
  ) {
    return this.pathways.edit(staff, id, body);
  }
}
