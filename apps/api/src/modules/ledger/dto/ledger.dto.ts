import {
  LEDGER_FILTERS,
  type LedgerFilter,
  type LedgerQuery,
} from '@yvo/contract';
import { choiceField, optional } from '@yvo/rules';
import { Rule } from '../../../common/dto';
import { PageDto } from '../../../common/paging';

export class LedgerQueryDto extends PageDto implements LedgerQuery {
  @Rule(optional(choiceField(LEDGER_FILTERS)))
  filter?: LedgerFilter;
}
