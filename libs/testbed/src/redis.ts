import { tmpdir } from 'node:os';
import { freePort, LOOPBACK } from './ports';
import { findProgram } from './programs';
import { ServerProcess } from './server-process';

export const findRedis = () => findProgram(['redis-server', 'valkey-server']);

export interface Redis extends ServerProcess {
  url: string;
}

/** A Redis that saves nothing, so it is empty after each start. */
export async function startRedis(
  options: { port?: number } = {},
): Promise<Redis> {
  const command = findRedis();
  if (!command)
    throw new Error('Redis is not installed: redis-server was not found.');
  const port = options.port ?? (await freePort());
  const server = new ServerProcess({
    command,
    args: [
      '--bind',
      LOOPBACK,
      '--port',
      String(port),
      '--save',
      '',
      '--dbfilename',
      `yvo-${port}.rdb`,
    ],
    options: { cwd: tmpdir() },
    isReady: (output) => /ready to accept connections/i.test(output),
  });
  await server.start();
  return Object.assign(server, { url: `redis://${LOOPBACK}:${port}` });
}
