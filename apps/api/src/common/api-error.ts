import type { ErrorBody } from '@yvo/contract';
import { describeErrors, type FieldErrors } from '@yvo/rules';

/** A refusal whose message is fit to show to a member. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Pick<ErrorBody, 'fields' | 'shortfall'> = {},
  ) {
    super(message);
  }
}

export const invalid = (
  fields: FieldErrors,
  message = describeErrors(fields),
) => new ApiError(400, 'invalid', message, { fields });

export const signedOut = () =>
  new ApiError(401, 'signed_out', 'Sign in to carry on.');

export const forbidden = (message: string, code = 'forbidden') =>
  new ApiError(403, code, message);

/** Also for a record that exists but is not the caller's to see. */
export const notFound = (what: string) =>
  new ApiError(404, 'not_found', `We couldn't find that ${what}.`);

export const conflict = (
  code: string,
  message: string,
  details?: ApiError['details'],
) => new ApiError(409, code, message, details);

export const overLimit = (message: string) =>
  new ApiError(429, 'rate_limited', message);
