import { freePort, REPOSITORY_ROOT, ServerProcess } from '@yvo/testbed';
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import request from 'supertest';
import { call } from './site';

const BUNDLING_TIMEOUT_MS = 15 * 60_000;

const folder = mkdtempSync(join(tmpdir(), 'yvo-phones-'));
const env = {
  ...process.env,
  NODE_ENV: undefined,
  NODE_OPTIONS: undefined,
  // Expo then asks its own servers nothing, and announces nothing on the network.
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TELEMETRY: '1',
};
// Stands for the computer's address on a network: a server that listens on 127.0.0.1 alone refuses it too.
const thisComputer = '127.0.0.2';

const answers = (url) =>
  fetch(url).then(
    () => true,
    () => false,
  );

let command;
afterEach(() => command?.stop());
afterAll(() => rmSync(folder, { recursive: true }));

async function startWithLan() {
  const ports = [await freePort(), await freePort()];
  const [demo, bundler] = ports.map((port) => `http://${thisComputer}:${port}`);
  command = new ServerProcess({
    command: 'npm',
    args: ['start', '--', '--lan'],
    options: {
      cwd: REPOSITORY_ROOT,
      env: {
        ...env,
        PORT: `${ports[0]}`,
        RCT_METRO_PORT: `${ports[1]}`,
        DATA_DIR: join(folder, 'demo'),
      },
    },
    isReady: () => answers(`${bundler}/status`),
  });
  await command.start();
  return { demo, bundler };
}

/** Runs the app's own module on what a phone would have loaded. */
function originOnPhone({ launchAsset, extra }, bundle) {
  const [, name, value] =
    /"(EXPO_PUBLIC_DEMO_PORT)":\s*\{[^}]*value:\s*"(\d+)"/.exec(bundle);
  process.env[name] = value;
  globalThis.location = new URL(launchAsset.url);
  jest.doMock('expo-constants', () => ({ expoConfig: extra.expoClient }));
  return jest.requireActual('../../mobile/src/device/serverOrigin')
    .serverOrigin;
}

test(
  'with --lan and any port, the app that a phone loads finds the demo, and stopping the command stops both servers',
  async () => {
    const { demo, bundler } = await startWithLan();
    const manifest = await (
      await fetch(bundler, {
        headers: {
          'expo-platform': 'android',
          accept: 'application/expo+json',
        },
      })
    ).json();
    const bundleUrl = new URL(manifest.launchAsset.url);
    // As text, to read the setting from it.
    bundleUrl.searchParams.delete('transform.bytecode');
    const bundle = await request(bundler)
      .get(bundleUrl.pathname + bundleUrl.search)
      .buffer()
      .expect(200);

    const origin = originOnPhone(manifest, bundle.text);
    expect(origin).toBe(demo);
    const { body: member } = await call({ origin })
      .post('/auth/verify')
      .send({ contact: 'member@example.org', code: '123456' })
      .expect(200);
    await call({ origin }, member).get('/me').expect(200);

    // This waits for every process that holds the command's output.
    expect(await command.stop()).toBe(0);
    expect([await answers(demo), await answers(bundler)]).toEqual([
      false,
      false,
    ]);
  },
  BUNDLING_TIMEOUT_MS,
);

test.each(['android', 'ios'])(
  'the bundling step of a release build for %s fails without API_URL',
  async (platform) => {
    const bundling = promisify(execFile)(
      join(REPOSITORY_ROOT, 'node_modules/.bin/expo'),
      [
        'export:embed',
        '--platform',
        platform,
        '--dev',
        'false',
        '--bundle-output',
        join(folder, 'bundle'),
      ],
      {
        cwd: join(REPOSITORY_ROOT, 'apps/mobile'),
        env: { ...env, API_URL: '' },
      },
    );
    await expect(bundling).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('API_URL is not set'),
    });
  },
  BUNDLING_TIMEOUT_MS,
);
