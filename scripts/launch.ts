import { BUILT_COMMAND, build } from '@yvo/testbed';
import { type ChildProcess, spawn } from 'node:child_process';

const running = new Set<ChildProcess>();
let stopping = false;

function stopAll() {
  stopping = true;
  for (const child of running) child.kill('SIGTERM');
}

/** Ties a program to this command: a signal or the end of any one stops them all, and the first failure is the exit code. */
export function supervise(child: ChildProcess): void {
  if (running.size === 0)
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
      process.on(signal, stopAll);
  running.add(child);
  child.on('exit', (code) => {
    running.delete(child);
    process.exitCode ||= code ?? (stopping ? 0 : 1);
    stopAll();
  });
  if (stopping) stopAll();
}

/** Builds what has changed, then runs a `yvo` command in this terminal. */
export function launch(args: string[], stdout: 'inherit' | 'pipe' = 'inherit') {
  build();
  const server = spawn(process.execPath, [...BUILT_COMMAND, ...args], {
    stdio: ['ignore', stdout, 'inherit'],
  });
  supervise(server);
  return server;
}
