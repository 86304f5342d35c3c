import { execFileSync } from 'node:child_process';
import { REPOSITORY_ROOT } from './programs';

/** Builds workspaces, or all of them. Nx restores from its cache those whose sources have not changed. */
export function build(...workspaces: string[]): void {
  console.error(
    'Building what has changed. The first web build takes a minute or two.',
  );
  execFileSync(
    process.execPath,
    [
      require.resolve('nx/bin/nx.js'),
      'run-many',
      '--targets=build',
      '--output-style=stream',
      ...workspaces.map((name) => `--projects=${name}`),
    ],
    { cwd: REPOSITORY_ROOT, stdio: ['ignore', process.stderr, process.stderr] },
  );
}
