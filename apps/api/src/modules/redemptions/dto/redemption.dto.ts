import { cancelFields, counterFields, redeemFields } from '@yvo/rules';
import { DtoOf } from '../../../common/dto';

export class RedeemDto extends DtoOf(redeemFields) {}

export class CounterDto extends DtoOf(counterFields) {}

export class CancelDto extends DtoOf(cancelFields) {}
