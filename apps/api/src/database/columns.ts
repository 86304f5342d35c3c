import { sql } from 'drizzle-orm';
import { check, customType, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

/** Read and written as an ISO 8601 string, as on the wire. */
export const instant = customType<{ data: string }>({
  dataType: () => 'timestamp(3) with time zone',
});

export const bytes = customType<{ data: Uint8Array }>({
  dataType: () => 'bytea',
});

export const primaryId = () => uuid().primaryKey().defaultRandom();

export const oneOf = (
  name: string,
  column: AnyPgColumn,
  values: readonly string[],
) => check(name, sql`${column} in ${values}`.inlineParams());
