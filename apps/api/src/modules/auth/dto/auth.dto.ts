import type { CodeRequest, VerifyRequest } from '@yvo/contract';
import { signInCodeField, textField } from '@yvo/rules';
import { Rule } from '../../../common/dto';

export class CodeDto implements CodeRequest {
  @Rule(textField({ max: 254 }))
  contact!: string;
}

export class VerifyDto extends CodeDto implements VerifyRequest {
  @Rule(signInCodeField)
  code!: string;
}
