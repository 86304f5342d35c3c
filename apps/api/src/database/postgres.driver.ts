import { Logger } from '@nestjs/common';
import { Pool, TypeOverrides, type PoolClient } from 'pg';
import { COLUMN_PARSERS, type Driver, type RunQuery } from './driver';
import { DatabaseUnavailableError, describeError } from './errors';

export function openPostgres(url: string, poolSize = 10): Driver {
  const types = new TypeOverrides();
  for (const [oid, parse] of Object.entries(COLUMN_PARSERS))
    types.setTypeParser(Number(oid), parse);

  const pool = new Pool({
    connectionString: url,
    max: poolSize,
    types,
    keepAlive: true,
    connectionTimeoutMillis: 20_000,
    idleTimeoutMillis: 300_000,
    // A process that vanishes mid-transaction must not keep a member's row locked.
    idle_in_transaction_session_timeout: 60_000,
    // Compiling a plan takes longer than any of our queries runs.
    options: '-c jit=off',
  });
  const logger = new Logger('Database');
  const broken = new WeakSet<PoolClient>();
  // Without both listeners a database restart is an uncaught exception.
  pool.on('error', (error) =>
    logger.warn(`Lost a connection: ${describeError(error)}`),
  );
  pool.on('connect', (client) => client.on('error', () => broken.add(client)));

  async function withConnection<Result>(
    work: (query: RunQuery) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new DatabaseUnavailableError(cause);
    });
    try {
      return await work(async (query) => (await client.query(query)).rows);
    } catch (error) {
      throw broken.has(client) ? new DatabaseUnavailableError(error) : error;
    } finally {
      client.release(broken.has(client));
    }
  }

  return {
    withConnection,
    query: (query) => withConnection((run) => run(query)),
    close: () => pool.end(),
  };
}
