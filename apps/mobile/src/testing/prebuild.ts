import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const APP = join(__dirname, '../..');

export const MODULES = join(APP, '../../node_modules');

/** Generates a native project in a throwaway copy of the app, which needs no native SDK, and returns some of its files. */
export function prebuiltFiles(platform: 'ios' | 'android', ...paths: string[]) {
  const copy = mkdtempSync(join(tmpdir(), 'yvo-prebuild-'));
  try {
    for (const name of ['app.config.ts', 'package.json', 'assets', 'release'])
      cpSync(join(APP, name), join(copy, name), { recursive: true });
    symlinkSync(MODULES, join(copy, 'node_modules'));
    execFileSync(
      join(MODULES, '.bin/expo'),
      ['prebuild', '--no-install', '--platform', platform],
      {
        cwd: copy,
        stdio: 'pipe',
        env: {
          ...process.env,
          CI: '1',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
        },
      },
    );
    return paths.map((path) =>
      readFileSync(join(copy, platform, path), 'utf8'),
    );
  } finally {
    rmSync(copy, { recursive: true });
  }
}
