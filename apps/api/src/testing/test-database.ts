import { PGlite } from '@electric-sql/pglite';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Client } from 'pg';
import type { Driver } from '../database/driver';
import { pgliteDriver } from '../database/pglite.driver';
import { openPostgres } from '../database/postgres.driver';

export interface TestDatabase {
  driver: Driver;
  /** Null on PGlite. */
  url: string | null;
  drop(): Promise<void>;
}

// Beside PGlite itself, so that an upgrade drops it.
const EMPTY_CLUSTER = join(
  dirname(require.resolve('@electric-sql/pglite')),
  '.cache',
  'empty-cluster.tar',
);

/** Restoring an empty cluster takes a tenth of the time that making one does. */
async function emptyCluster(): Promise<Blob> {
  if (!existsSync(EMPTY_CLUSTER)) {
    const pglite = await PGlite.create();
    const dump = await pglite.dumpDataDir('none');
    await pglite.close();
    const unfinished = `${EMPTY_CLUSTER}.${randomUUID()}`;
    await mkdir(dirname(EMPTY_CLUSTER), { recursive: true });
    await writeFile(unfinished, Buffer.from(await dump.arrayBuffer()));
    await rename(unfinished, EMPTY_CLUSTER);
  }
  return new Blob([await readFile(EMPTY_CLUSTER)]);
}

export async function pgliteTestDatabase(): Promise<TestDatabase> {
  return {
    driver: pgliteDriver(
      await PGlite.create({ loadDataDir: await emptyCluster() }),
    ),
    url: null,
    drop: async () => {},
  };
}

export async function postgresTestDatabase(
  serverUrl: string,
): Promise<TestDatabase> {
  const onServer = async (command: string) => {
    const client = new Client(serverUrl);
    await client.connect();
    await client.query(command).finally(() => client.end());
  };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
  return {
    driver: openPostgres(url),
    url,
    drop: () => onServer(`drop database ${name} with (force)`),
  };
}
