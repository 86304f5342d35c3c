import type { NestExpressApplication } from '@nestjs/platform-express';
import { Clock } from '../common/clock';
import { StartupError } from '../common/startup-error';
import { productionEnvironment } from '../config/environment';
import { createApp } from '../create-app';
import { Database } from '../database/database';
import { DatabaseUnavailableError } from '../database/errors';
import { migrateDatabase } from '../database/migrate';
import { openPostgres } from '../database/postgres.driver';

export async function openProductionApp(options: {
  serving: boolean;
}): Promise<NestExpressApplication> {
  const { databaseUrl, poolSize, settings } = productionEnvironment(
    process.env,
    options,
  );
  const db = new Database(openPostgres(databaseUrl, poolSize));
  await migrateDatabase(db, settings.mode).catch((error: unknown) => {
    if (!(error instanceof DatabaseUnavailableError)) throw error;
    const { message, code } = error.cause as NodeJS.ErrnoException;
    throw new StartupError(
      `Can't reach the database at DATABASE_URL: ${message || code}`,
    );
  });
  return createApp({ settings, db, clock: new Clock() });
}

/** For a command that does one thing to the production database and ends. */
export async function withProductionApp(
  work: (app: NestExpressApplication) => Promise<void>,
): Promise<void> {
  const app = await openProductionApp({ serving: false });
  await work(app).finally(() => app.close());
}
