import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/pg-proxy/migrator';
import { join } from 'node:path';
import { StartupError } from '../common/startup-error';
import type { Mode } from '../config/settings';
import type { Database } from './database';
import { installation } from './schema/system';

export const MIGRATIONS_FOLDER = join(__dirname, '../../migrations');

/** Brings the tables up to date, and marks a new database with its mode. Processes that start together take turns. */
export function migrateDatabase(
  db: Database,
  mode: Mode,
  migrationsFolder = MIGRATIONS_FOLDER,
): Promise<void> {
  return db.transaction(async ({ orm }) => {
    await orm.execute(
      sql`select pg_advisory_xact_lock(hashtext('migrations'))`,
    );
    await migrate(
      orm,
      async (queries) => {
        for (const query of queries) await orm.execute(sql.raw(query));
      },
      { migrationsFolder },
    );
    await orm.insert(installation).values({ mode }).onConflictDoNothing();
    const [marked] = await orm.select().from(installation);
    if (marked?.mode !== mode) {
      throw new StartupError(
        `This is a ${marked?.mode} database, so a ${mode} server will not use it. Give the ${mode} server its own.`,
      );
    }
  });
}
