import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';

export interface Tally {
  passed: number;
  failed: number;
}

export type Environment = Record<string, string | undefined>;

const WORKERS = Math.min(6, availableParallelism());

/** Runs a shell command, which counts as one test. */
export async function check(
  command: string,
  env: Environment = {},
): Promise<Tally> {
  const child = spawn(command, {
    shell: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...env },
  });
  const [code] = await once(child, 'exit');
  return code === 0 ? { passed: 1, failed: 0 } : { passed: 0, failed: 1 };
}

/** A runner that fails without a failing test, as when a file does not load, counts as one failure. */
async function withReport<Report>(
  run: (file: string) => Promise<Tally>,
  count: (report: Report) => Tally,
): Promise<Tally> {
  const folder = await mkdtemp(join(tmpdir(), 'yvo-report-'));
  const file = join(folder, 'report.json');
  const exit = await run(file);
  const { passed, failed } = existsSync(file)
    ? count(JSON.parse(await readFile(file, 'utf8')) as Report)
    : { passed: 0, failed: 1 };
  await rm(folder, { recursive: true });
  return { passed, failed: Math.max(failed, exit.failed) };
}

export const jest = (args: string, env: Environment = {}) =>
  withReport<{ numPassedTests: number; numTotalTests: number }>(
    (file) =>
      check(
        `jest --maxWorkers=${WORKERS} --json --outputFile="${file}" ${args}`,
        {
          // PGlite loads its WebAssembly with import().
          NODE_OPTIONS:
            '--experimental-vm-modules --disable-warning=ExperimentalWarning',
          ...env,
        },
      ),
    (report) => ({
      passed: report.numPassedTests,
      failed: report.numTotalTests - report.numPassedTests,
    }),
  );

export const playwright = (env: Environment) =>
  withReport<{
    stats: { expected: number; unexpected: number; skipped: number };
  }>(
    (file) =>
      // Each worker keeps a server and a browser busy.
      check(
        `playwright test -c apps/e2e --workers=${Math.max(2, WORKERS - 1)} --reporter=list,json`,
        {
          PLAYWRIGHT_JSON_OUTPUT_FILE: file,
          ...env,
        },
      ),
    ({ stats }) => ({
      passed: stats.expected,
      failed: stats.unexpected + stats.skipped,
    }),
  );
