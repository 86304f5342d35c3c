import { Body, Controller, HttpCode, Post, type Type } from '@nestjs/common';
import { VETTING_PATHS, type ListingKind } from '@yvo/contract';
import { Access, Caller, type Account } from '../../../common/access';
import { IdParam } from '../../../common/dto';
import { ReasonDto } from '../moderation.controller';
import { TakeDownService } from './take-down.service';

/** The same route under each kind's own path. */
export function takeDownController(kind: ListingKind): Type {
  @Controller(`moderation/${VETTING_PATHS[kind]}/:id`)
  @Access('moderator')
  class TakeDownController {
    constructor(private readonly takeDowns: TakeDownService) {}

    @Post('take-down')
    @HttpCode(200)
    takeDown(
      @Caller() moderator: Account,
      @IdParam() id: string,
      @Body() { reason }: ReasonDto,
    ) {
      return this.takeDowns.takeDown(moderator.id, kind, id, reason);
    }
  }
  return Object.defineProperty(TakeDownController, 'name', {
    value: `TakeDown_${kind}`,
  });
}
