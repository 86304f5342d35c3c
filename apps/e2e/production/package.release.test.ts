import { freePort, REPOSITORY_ROOT, ServerProcess } from '@yvo/testbed';
import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { call } from './site';

const INSTALL_TIMEOUT_MS = 20 * 60_000;

// Nothing of the checkout, or of the npm command that started these tests, may help the installed package.
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(npm_(?!config_(registry|cafile))|NODE_OPTIONS|NODE_ENV|JEST_)/.test(
          name,
        ),
    ),
  ),
  PATH: process.env.PATH.split(':')
    .filter((folder) => !folder.includes('node_modules/.bin'))
    .join(':'),
};
const npm = (cwd, ...args) =>
  promisify(execFile)('npm', args, { cwd, env, maxBuffer: 2 ** 26 });

let folder, demo;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'yvo-package-'));
  writeFileSync(join(folder, 'package.json'), '{}');
});
afterEach(async () => {
  await demo?.stop();
  rmSync(folder, { recursive: true });
});

async function tarball() {
  await npm(REPOSITORY_ROOT, 'pack', `--pack-destination=${folder}`);
  return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
}

const gitUrl = () => `git+${pathToFileURL(REPOSITORY_ROOT)}`;

const globalFlags = () => ['--global', `--prefix=${folder}`];

async function installInFolder(...args) {
  await npm(folder, 'install', ...args);
  return join(folder, 'node_modules/.bin/yvo');
}

async function installGlobally(...args) {
  await npm(folder, 'install', ...globalFlags(), ...args);
  return join(folder, 'bin/yvo');
}

test.each([
  ['npm pack', async () => installInFolder(await tarball())],
  ['npm pack, globally', async () => installGlobally(await tarball())],
  ['a git URL', () => installInFolder(gitUrl())],
  ['a git URL, globally', () => installGlobally('--install-links', gitUrl())],
])(
  'installed from %s, yvo serves the demo and the web app',
  async (_how, install) => {
    const command = await install();
    const port = await freePort();
    const origin = `http://127.0.0.1:${port}`;
    demo = new ServerProcess({
      command,
      args: ['demo'],
      options: { cwd: folder, env: { PATH: env.PATH, PORT: `${port}` } },
      isReady: (output) => output.includes(origin),
    });
    await demo.start();

    const page = await (await fetch(`${origin}/discover`)).text();
    const script = await fetch(origin + /<script src="([^"]+)"/.exec(page)[1]);
    expect(script.headers.get('content-type')).toContain('javascript');
    const { body: member } = await call({ origin })
      .post('/auth/verify')
      .send({ contact: 'member@example.org', code: '123456' })
      .expect(200);
    expect(
      (await call({ origin }, member).get('/discover')).body.items,
    ).not.toHaveLength(0);
    expect(
      (await call({ origin }, member).get('/places?q=leeds')).body.items[0]
        .name,
    ).toBe('Leeds');
    await call({ origin }).get('/docs/swagger-ui-bundle.js').expect(200);
  },
  INSTALL_TIMEOUT_MS,
);

test('a global install from a git URL that npm would leave broken names the missing flag', async () => {
  await expect(installGlobally(gitUrl())).rejects.toMatchObject({
    stderr: expect.stringContaining('Add --install-links'),
  });
});
