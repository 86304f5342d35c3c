import type { CodeRequest, VerifyRequest } from '@yvo/contract';
import { contactFields, signInCodeField } from '@yvo/rules';
import { Rule } from '../../../common/dto';

export class CodeDto implements CodeRequest {
  @Rule(contactFields.contact)
  contact!: string;
}

export class VerifyDto extends CodeDto implements VerifyRequest {
  @Rule(signInCodeField)
  code!: string;
}
