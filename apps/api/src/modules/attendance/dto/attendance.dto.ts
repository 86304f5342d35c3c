import { ATTENDANCE_VIEWS, type AttendanceView } from '@yvo/contract';
import { choiceField, optional } from '@yvo/rules';
import { Rule } from '../../../common/dto';
import { PageDto } from '../../../common/paging';

export class AttendanceDto extends PageDto {
  @Rule(optional(choiceField(ATTENDANCE_VIEWS)))
  view: AttendanceView = 'all';
}
