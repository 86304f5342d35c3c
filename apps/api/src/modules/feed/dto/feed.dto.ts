import { optional } from '@yvo/rules';
import { Rule } from '../../../common/dto';
import { PageDto } from '../../../common/paging';
import { afterField, type Position } from '../position';

export class FeedDto extends PageDto {
  @Rule(optional(afterField))
  after?: string | Position;
}
