import { findPostgres, runYvo } from '@yvo/testbed';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { Client } from 'pg';
import { Database } from '../../api/src/database/database';
import { migrateDatabase } from '../../api/src/database/migrate';
import { openPostgres } from '../../api/src/database/postgres.driver';
import { until } from '../devices/kit/until';
import { call, Site } from './site';

let site, server, make;
beforeAll(async () => {
  site = await Site.open();
  // All three find an empty database, and must take turns to migrate it.
  const servers = await Promise.all([site.serve(), site.serve(), site.serve()]);
  server = servers.pop();
  await Promise.all(servers.map((other) => other.stop()));
  make = await site.fixtures();
});
afterAll(() => site.close());

const program = (name, ...args) =>
  execFileSync(join(findPostgres(), name), args);

function createDatabase(name) {
  program('createdb', `--maintenance-db=${site.postgres.url}`, name);
  return site.postgres.urlOf(name);
}

const redeem = (at, member, reward, id = randomUUID()) =>
  call(at, member)
    .post('/redemptions')
    .send({ id, rewardId: reward.id, cost: reward.cost });

const balance = async (at, member) =>
  (await call(at, member).get('/me').expect(200)).body.balance;

test('production has no sample data and no stand-in, and signs in with a texted code', async () => {
  expect((await call(server).get('/server')).body.demo).toBeNull();
  const guess = await call(server)
    .post('/auth/verify')
    .send({ contact: 'member@example.org', code: '123456' });
  expect(guess.body.token).toBeUndefined();

  const account = await site.signIn(server, '(312) 555-0101');
  expect((await call(server, account).get('/me')).body).toMatchObject({
    contact: '+13125550101',
    role: 'youth',
  });
});

test('grant-moderator makes the first moderator', async () => {
  await runYvo(['grant-moderator', '312 555 0102'], {
    DATABASE_URL: site.postgres.url,
  });
  const account = await site.signIn(server, '+13125550102');
  expect((await call(server, account).get('/me')).body.role).toBe('moderator');
});

test('migrate makes the tables, with no way to send codes set', async () => {
  const DATABASE_URL = createDatabase('migrated');
  await runYvo(['migrate'], { DATABASE_URL });
  expect(
    String(program('psql', '-XAtc', 'table installation', DATABASE_URL)),
  ).toContain('production');
});

test('serve refuses a demo database', async () => {
  const DATABASE_URL = createDatabase('demo');
  const driver = openPostgres(DATABASE_URL);
  await migrateDatabase(new Database(driver), 'demo');
  await driver.close();

  await expect(
    runYvo(['serve'], { ...site.settings, DATABASE_URL, PORT: '0' }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('This is a demo database'),
  });
});

test('SIGTERM lets a redemption in flight finish, then the process ends cleanly', async () => {
  const [leaving, member, reward] = await Promise.all([
    site.serve(),
    make.member({ chips: 50 }),
    make.reward(),
  ]);
  const blocker = new Client(site.postgres.url);
  await blocker.connect();
  await blocker.query('begin');
  await blocker.query('select from rewards where id = $1 for update', [
    reward.id,
  ]);
  const inFlight = redeem(leaving, member, reward).then((reply) => reply);
  await until(
    async () =>
      (await blocker.query('select from pg_locks where not granted')).rowCount >
      0,
  );

  const exitCode = leaving.stop('SIGTERM');
  await until(() =>
    call(leaving)
      .get('/health')
      .then(
        () => false,
        () => true,
      ),
  );
  await blocker.end();

  expect((await inFlight).body).toMatchObject({ status: 'issued' });
  expect(await exitCode).toBe(0);
  expect(await balance(server, member)).toBe(20);
});

test.each([
  ['a restart', 'SIGINT'],
  ['a crash', 'SIGQUIT'],
])(
  'during %s of PostgreSQL a write gets 503, and afterwards none fails',
  async (_what, signal) => {
    const [member, reward] = await Promise.all([
      make.member({ chips: 100 }),
      make.reward({ cost: 5, stock: 20 }),
    ]);
    await Promise.all(
      Array.from({ length: 10 }, () =>
        redeem(server, member, reward).expect(201),
      ),
    );

    await site.postgres.stop(signal);
    await redeem(server, member, reward).expect(503);
    await call(server).get('/health').expect(503);
    await call(server).get('/health/live').expect(200);
    await site.postgres.start();

    await Promise.all(
      Array.from({ length: 10 }, () =>
        redeem(server, member, reward).expect(201),
      ),
    );
    expect(await balance(server, member)).toBe(0);
  },
);

test('a backup restores as docs/operating.md says, and the restored site works', async () => {
  const [member, reward] = await Promise.all([
    make.member({ chips: 70 }),
    make.reward(),
  ]);
  const { body: before } = await redeem(server, member, reward).expect(201);
  const dump = join(site.postgres.folder, 'yvo.dump');

  program('pg_dump', '--format=custom', `--file=${dump}`, site.postgres.url);
  const DATABASE_URL = createDatabase('restored');
  program(
    'pg_restore',
    '--no-owner',
    '--single-transaction',
    `--dbname=${DATABASE_URL}`,
    dump,
  );

  const restored = await site.serve({ DATABASE_URL });
  expect((await redeem(restored, member, reward, before.id)).body.code).toBe(
    before.code,
  );
  await redeem(restored, member, reward).expect(201);
  expect(await balance(restored, member)).toBe(10);
  expect(await runYvo(['audit'], { DATABASE_URL })).toMatch(/^ok /);
});

test('every log line is JSON, and none holds a contact or a token', async () => {
  const logging = await site.serve({ LOG_LEVEL: 'http' });
  const account = await site.signIn(logging, '+13125550103');
  await call(logging, account).get('/places?q=Evanston').expect(200);
  await logging.stop();

  const lines = logging.output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ route: '/api/v1/auth/verify', status: 200 }),
  );
  for (const secret of ['5550103', account.token, 'Evanston'])
    expect(logging.output).not.toContain(secret);
});
