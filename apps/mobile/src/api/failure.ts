import type { ErrorBody } from '@yvo/contract';

/**
 * `refused` is our server's definite no. `unreachable` is everything else,
 * its own 5xx too: the request may or may not have taken effect.
 */
export class ApiFailure extends Error {
  override readonly name = 'ApiFailure';
  readonly kind: 'unreachable' | 'refused';
  /** Null unless our own server answered. */
  readonly status: number | null;
  readonly code: string;
  readonly fields: Record<string, string> | undefined;
  readonly shortfall: number | undefined;

  constructor(answer?: { status: number; body: Omit<ErrorBody, 'requestId'> }) {
    super(
      answer?.body.message ??
        "Can't reach the server. Check your connection and try again.",
    );
    this.kind = answer && answer.status < 500 ? 'refused' : 'unreachable';
    this.status = answer?.status ?? null;
    this.code = answer?.body.code ?? 'unreachable';
    this.fields = answer?.body.fields;
    this.shortfall = answer?.body.shortfall;
  }
}
