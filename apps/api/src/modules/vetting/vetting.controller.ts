import {
  Body,
  Controller,
  Get,
  HttpCode,
  Post,
  Query,
  type Type,
} from '@nestjs/common';
import {
  VETTING_PATHS,
  type Approval,
  type Page,
  type QueueItem,
  type Rejection,
  type VettedKind,
} from '@yvo/contract';
import { numberField, optional, reasonFields } from '@yvo/rules';
import { Access, Caller, type Account } from '../../common/access';
import { DtoOf, IdParam } from '../../common/dto';
import { PageDto } from '../../common/paging';
import { QueueService } from './queue.service';
import { VettingService } from './vetting.service';

const version = optional(numberField({ min: 0, max: 2 ** 31, whole: true }));
class ApprovalDto extends DtoOf<Approval>({ version }) {}
class RejectionDto extends DtoOf<Rejection>({ version, ...reasonFields }) {}

@Controller('moderation/queue')
@Access('moderator')
export class QueueController {
  constructor(private readonly queue: QueueService) {}

  @Get()
  list(@Query() page: PageDto): Promise<Page<QueueItem>> {
    return this.queue.list(page);
  }
}

/** The same two routes under each kind's own path. */
export function vettingController(kind: VettedKind): Type {
  @Controller(`moderation/${VETTING_PATHS[kind]}/:id`)
  @Access('moderator')
  class VettingController {
    constructor(private readonly vetting: VettingService) {}

    @Post('approve')
    @HttpCode(200)
    approve(
      @Caller() moderator: Account,
      @IdParam() id: string,
      @Body() body: ApprovalDto,
    ) {
      return this.vetting.approve(moderator.id, kind, id, body);
    }

    @Post('reject')
    @HttpCode(200)
    reject(
      @Caller() moderator: Account,
      @IdParam() id: string,
      @Body() body: RejectionDto,
    ) {
      return this.vetting.reject(moderator.id, kind, id, body);
    }
  }
  // The API's reference page names operations after their class.
  return Object.defineProperty(VettingController, 'name', {
    value: `Vetting_${kind}`,
  });
}
