import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Post,
  Query,
} from '@nestjs/common';
import { optional, organisationFields, retryable, textField } from '@yvo/rules';
import { Access, Caller, type Account } from '../../common/access';
import { DtoOf, IdParam, Rule } from '../../common/dto';
import { PageDto } from '../../common/paging';
import { CodeDto } from '../auth/dto/auth.dto';
import { PartnersService } from './partners.service';
import { StaffAccountsService } from './staff-accounts.service';

class PartnerDto extends DtoOf(
  retryable<{ name: string }>({ name: organisationFields.name }),
) {}

class PartnersDto extends PageDto {
  @Rule(optional(textField({ min: 0, max: 80 })))
  name?: string;
}

@Controller('moderation/partners')
@Access('moderator')
export class PartnersController {
  constructor(
    private readonly partners: PartnersService,
    private readonly staff: StaffAccountsService,
  ) {}

  @Get()
  list(@Query() query: PartnersDto) {
    return this.partners.list(query);
  }

  @Post()
  create(@Caller() moderator: Account, @Body() { name, id }: PartnerDto) {
    return this.partners.create(moderator.id, name, id);
  }

  @Get(':id')
  read(@IdParam() id: string) {
    return this.partners.read(id);
  }

  @Get(':id/listings')
  listings(@IdParam() id: string, @Query() page: PageDto) {
    return this.partners.listings(id, page);
  }

  @Post(':id/verify')
  @HttpCode(200)
  verify(@Caller() moderator: Account, @IdParam() id: string) {
    return this.partners.setVerified(moderator.id, id, true);
  }

  @Post(':id/unverify')
  @HttpCode(200)
  unverify(@Caller() moderator: Account, @IdParam() id: string) {
    return this.partners.setVerified(moderator.id, id, false);
  }

  @Post(':id/staff')
  invite(
    @Caller() moderator: Account,
    @IdParam() id: string,
    @Body() { contact }: CodeDto,
  ) {
    return this.staff.invite(moderator.id, id, contact);
  }

  @Delete(':id/staff/:userId')
  remove(
    @Caller() moderator: Account,
    @IdParam() id: string,
    @IdParam('userId') userId: string,
  ) {
    return this.staff.remove(moderator.id, id, userId);
  }
}
