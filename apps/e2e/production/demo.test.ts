import { runYvo, startYvo } from '@yvo/testbed';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database } from '../../api/src/database/database';
import { migrateDatabase } from '../../api/src/database/migrate';
import { openPgliteFolder } from '../../api/src/database/pglite.driver';
import { swipe } from '../../api/src/modules/swipes/__tests__/swipe-items';
import { call } from './site';

const folder = mkdtempSync(join(tmpdir(), 'yvo-demo-'));
const DATA_DIR = join(folder, 'demo');

let demo;
beforeAll(async () => {
  // It would refuse to start if it read this.
  demo = await startYvo(['demo'], { DATA_DIR, DATABASE_URL: 'not an address' });
});
afterAll(async () => {
  await demo?.stop();
  rmSync(folder, { recursive: true });
});

test('a session and a swipe survive a restart', async () => {
  const { body: member } = await call(demo)
    .post('/auth/verify')
    .send({ contact: 'member@example.org', code: '123456' })
    .expect(200);
  const { body: stack } = await call(demo, member).get('/discover').expect(200);
  const card = stack.items.at(-1);
  await call(demo, member)
    .post('/sync')
    .send({ items: [{ id: randomUUID(), ...swipe(card) }] })
    .expect(200);

  expect(await demo.stop()).toBe(0);
  await demo.start();

  const { body: calendar } = await call(demo, member)
    .get('/calendar?limit=100')
    .expect(200);
  expect(calendar.items.map(({ id }) => id)).toContain(card.id);
});

test('a second server on the same folder is refused, and the first carries on', async () => {
  await expect(runYvo(['demo'], { DATA_DIR, PORT: '0' })).rejects.toMatchObject(
    {
      code: 1,
      stderr: expect.stringContaining(`Another server is using ${DATA_DIR}`),
    },
  );
  await call(demo).get('/health').expect(200);
});

test('the demo refuses a production database', async () => {
  const production = join(folder, 'production');
  const driver = await openPgliteFolder(production);
  await migrateDatabase(new Database(driver), 'production');
  await driver.close();

  await expect(
    runYvo(['demo'], { DATA_DIR: production, PORT: '0' }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('This is a production database'),
  });
});
