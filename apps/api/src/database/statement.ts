import { sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';

export interface Statement<Params, Row> {
  name: string;
  text: string;
  keys: (keyof Params)[];
  /** Carries the row type only. */
  row?: Row;
}

export type Placeholders<Params> = { [Key in keyof Params]-?: SQL };

const dialect = new PgDialect({ casing: 'snake_case' });
let count = 0;

/**
 * SQL that is built once and prepared once a connection, for routes where building a query costs more than running it.
 * Call it at module level. Values written into the SQL become constants, so input goes through `Params` only.
 */
export function statement<Params, Row = unknown>(
  build: (params: Placeholders<Params>) => SQL,
): Statement<Params, Row> {
  const keys: (keyof Params)[] = [];
  const placeholders = new Proxy({} as Placeholders<Params>, {
    get(_target, property) {
      const key = property as keyof Params;
      if (!keys.includes(key)) keys.push(key);
      return sql.raw(`$${keys.indexOf(key) + 1}`);
    },
  });
  const text = dialect.sqlToQuery(build(placeholders).inlineParams()).sql;
  return { name: `s${++count}`, text, keys };
}
