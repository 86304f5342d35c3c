import { BUILT_COMMAND, build } from '@yvo/testbed';
import { spawn } from 'node:child_process';

/** Builds what has changed, then hands this terminal, its signals and its exit code to a `yvo` command. */
export function launch(args: string[], notice?: string): void {
  build();
  if (notice) console.log(notice);
  const server = spawn(process.execPath, [...BUILT_COMMAND, ...args], {
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => server.kill(signal));
  server.on('exit', (code) => process.exit(code ?? 1));
}
