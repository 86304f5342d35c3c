import { sql } from 'drizzle-orm';

/** The largest value of an `integer` column. */
export const MAX_INTEGER = 2 ** 31 - 1;

/** A time column as `Date.toISOString` writes it, for use inside JSON that SQL builds. */
export const isoText = (column: string) =>
  sql.raw(
    `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  );
