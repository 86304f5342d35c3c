import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort, LOOPBACK } from './ports';
import { REPOSITORY_ROOT } from './programs';
import { ServerProcess } from './server-process';

export const BUILT_COMMAND = [
  '--conditions=built',
  join(REPOSITORY_ROOT, 'apps/api/dist/main.js'),
];

/** The command sees only the settings given, and none of the developer's own. */
type Settings = Record<string, string>;

export interface Yvo extends ServerProcess {
  /** Such as `http://127.0.0.1:41234`. The API is under `/api/v1`. */
  origin: string;
}

/** Starts the built `yvo demo` or `yvo serve` on a free port, and waits until it is healthy. */
export async function startYvo(
  args: string[],
  settings: Settings,
  nodeFlags: string[] = [],
): Promise<Yvo> {
  const port = await freePort();
  const origin = `http://${LOOPBACK}:${port}`;
  const server = new ServerProcess({
    command: process.execPath,
    args: [...nodeFlags, ...BUILT_COMMAND, ...args],
    options: { env: { HOST: LOOPBACK, PORT: String(port), ...settings } },
    isReady: () =>
      fetch(`${origin}/api/v1/health`).then(
        (reply) => reply.ok,
        () => false,
      ),
  });
  await server.start();
  return Object.assign(server, { origin });
}

/** Runs a built `yvo` command to its end. Resolves with its output, and rejects if it fails. */
export async function runYvo(
  args: string[],
  settings: Settings,
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [...BUILT_COMMAND, ...args],
    {
      env: settings,
      // Such as a server that should have refused to start.
      timeout: 90_000,
    },
  );
  return stdout;
}
