import { Body, Controller, Get, Patch } from '@nestjs/common';
import { anyOf, organisationFields } from '@yvo/rules';
import { Access, Caller, type Staff } from '../../../common/access';
import { DtoOf } from '../../../common/dto';
import { OrganisationService } from './organisation.service';

class OrganisationEditDto extends DtoOf(anyOf(organisationFields)) {}

@Controller('partner/organisation')
@Access('partner')
export class OrganisationController {
  constructor(private readonly organisation: OrganisationService) {}

  @Get()
  read(@Caller() staff: Staff) {
    return this.organisation.read(staff);
  }

  @Patch()
  edit(@Caller() staff: Staff, @Body() body: OrganisationEditDto) {
    return this.organisation.edit(staff, body);
  }
}
