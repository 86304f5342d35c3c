import { textField } from '@yvo/rules';
import { Rule } from '../../../common/dto';
import { PageDto } from '../../../common/paging';

export class PlacesDto extends PageDto {
  @Rule(textField({ min: 0, max: 100 }))
  q!: string;
}
