import { choiceField, optional } from '@yvo/rules';
import { Rule } from '../../../common/dto';
import { PageDto } from '../../../common/paging';

const PERIODS = ['upcoming', 'past'] as const;

export class CalendarDto extends PageDto {
  @Rule(optional(choiceField(PERIODS)))
  when: (typeof PERIODS)[number] = 'upcoming';
}
