import { isRecord } from '@yvo/rules';
import { DrizzleQueryError } from 'drizzle-orm';

export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('The database is unavailable', { cause });
  }
}

interface SqlFailure {
  code: string;
  constraint?: unknown;
}

/** The database's own error, wherever in the chain of causes Drizzle put it. */
function sqlFailure(error: unknown): SqlFailure | null {
  if (!isRecord(error)) return null;
  if ('severity' in error && typeof error.code === 'string')
    return { code: error.code, constraint: error.constraint };
  return sqlFailure(error.cause);
}

export const violates = (error: unknown, constraint: string) =>
  sqlFailure(error)?.constraint === constraint;

export const isDuplicateKey = (error: unknown) =>
  sqlFailure(error)?.code === '23505';

/** A deadlock or a serialisation failure: the same transaction can pass on another try. */
export const isRetryable = (error: unknown) =>
  ['40P01', '40001'].includes(sqlFailure(error)?.code ?? '');

export const isUnavailable = (error: unknown): boolean =>
  error instanceof DatabaseUnavailableError ||
  (error instanceof DrizzleQueryError && isUnavailable(error.cause)) ||
  /^(08|57P)/.test(sqlFailure(error)?.code ?? '');

/** Safe to log. Messages can quote a query's parameters, so only the kind of error and its place are kept. */
export function describeError(error: unknown): string {
  if (!isRecord(error)) return typeof error;
  const { code, constraint } = sqlFailure(error) ?? error;
  const stack = String(error.stack).replace(String(error.message), '');
  const frames = stack.split('\n').filter((line) => /^\s+at /.test(line));
  return [
    [error.name, code, constraint].filter(Boolean).join(' '),
    ...frames.slice(0, 8),
  ].join('\n');
}
