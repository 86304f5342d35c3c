import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import type { BirthYearCorrection } from '@yvo/contract';
import { handleField, numberField, optional } from '@yvo/rules';
import { Access, Caller, type Account } from '../../common/access';
import { IdParam, Rule } from '../../common/dto';
import { PageDto } from '../../common/paging';
import { MembersService } from './members.service';
import { ReasonDto } from './moderation.controller';

class MembersDto extends PageDto {
  @Rule(optional(handleField))
  handle?: string;
}

class BirthYearDto extends ReasonDto implements BirthYearCorrection {
  // The service narrows this by the clock's year.
  @Rule(numberField({ min: 1900, max: 9999, whole: true }))
  birthYear!: number;
}

@Controller('moderation/members')
@Access('moderator')
export class ModeratedMembersController {
  constructor(private readonly members: MembersService) {}

  @Get()
  list(@Query() query: MembersDto) {
    return this.members.list(query);
  }

  @Get(':id')
  read(@IdParam() id: string) {
    return this.members.read(id);
  }

  @Post(':id/suspend')
  @HttpCode(200)
  suspend(
    @Caller() moderator: Account,
    @IdParam() id: string,
    @Body() { reason }: ReasonDto,
  ) {
    return this.members.suspend(moderator.id, id, reason);
  }

  @Post(':id/restore')
  @HttpCode(200)
  restore(@Caller() moderator: Account, @IdParam() id: string) {
    return this.members.restore(moderator.id, id);
  }

  @Post(':id/birth-year')
  @HttpCode(200)
  correctBirthYear(
    @Caller() moderator: Account,
    @IdParam() id: string,
    @Body() body: BirthYearDto,
  ) {
    return this.members.correctBirthYear(moderator.id, id, body);
  }
}
