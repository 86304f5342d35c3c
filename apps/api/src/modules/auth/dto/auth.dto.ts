import type { CodeRequest, RevokeRequest, VerifyRequest } from '@yvo/contract';
import { contactFields, signInCodeField } from '@yvo/rules';
import { Rule } from '../../../common/dto';

const SHA_256 = /^[\da-fA-F]{64}$/;

export class CodeDto implements CodeRequest {
  @Rule(contactFields.contact)
  contact!: string;
}

export class VerifyDto extends CodeDto implements VerifyRequest {
  @Rule(signInCodeField)
  code!: string;
}

export class RevokeDto implements RevokeRequest {
  @Rule({
    schema: { type: 'string', pattern: SHA_256.source },
    read: (input) =>
      typeof input === 'string' && SHA_256.test(input)
        ? { value: input }
        : { error: "Send the token's SHA-256, in hexadecimal." },
  })
  tokenHash!: string;
}
