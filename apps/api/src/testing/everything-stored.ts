import { sql } from 'drizzle-orm';
import type { Database } from '../database/database';

/** Every row of every table, as text. */
export async function everythingStored({
  orm,
}: Database): Promise<Record<string, unknown[]>> {
  const stored: Record<string, unknown[]> = {};
  for (const { name } of await orm.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  )) {
    stored[name] = await orm.execute(
      sql`select t::text from ${sql.identifier(name)} t order by 1`,
    );
  }
  return stored;
}
