import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { launch, supervise } from './launch';

const READY = /^The demo is ready at .*:(\d+)$/;

/** Serves the app's code to Expo Go and development builds, and shows the code to scan. */
function serveToPhones(demoPort: string) {
  supervise(
    spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start'], {
      cwd: 'apps/mobile',
      env: { ...process.env, API_URL: '', EXPO_PUBLIC_DEMO_PORT: demoPort },
      stdio: 'inherit',
    }),
  );
}

export function run(args: string[]): void {
  const lan = args.includes('--lan');
  const { stdout } = launch(['demo', ...args], lan ? 'pipe' : 'inherit');
  if (!stdout) return;
  createInterface(stdout).on('line', (line) => {
    console.log(line);
    const [, port] = READY.exec(line) ?? [];
    if (port) serveToPhones(port);
  });
}
