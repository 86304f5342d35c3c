import {
  freePort,
  LOOPBACK,
  startPostgres,
  startRedis,
  startYvo,
} from '@yvo/testbed';
import { Clock } from '../../../api/src/common/clock';
import { Settings } from '../../../api/src/config/settings';
import { createApp } from '../../../api/src/create-app';
import { Database } from '../../../api/src/database/database';
import { openPostgres } from '../../../api/src/database/postgres.driver';

/** Production as it is run: two built API processes on one PostgreSQL and one Redis, all of this test's own. */
export async function startCluster() {
  const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
  const settings = {
    DATABASE_URL: postgres.url,
    REDIS_URL: redis.url,
    // Required, though nobody signs in by code here.
    SMS_URL: `http://${LOOPBACK}:${await freePort()}`,
    LOG_LEVEL: 'warn',
  };
  const servers = await Promise.all([
    startYvo(['serve'], settings),
    startYvo(['serve'], settings),
  ]);
  const db = new Database(openPostgres(postgres.url));
  // Serves nothing. Its services set the scene.
  const app = await createApp({
    settings: new Settings({ runsJobs: false, logLevel: 'error' }),
    db,
    clock: new Clock(),
  });

  return {
    postgres,
    redis,
    servers,
    db,
    app,
    async stop() {
      await Promise.all([
        app.close(),
        ...servers.map((server) => server.stop()),
      ]);
      await Promise.all([redis.stop(), postgres.close()]);
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
