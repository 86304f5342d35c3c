import { links } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { audit } from '../../modules/audit/audit';
import { atCounter } from '../../testing/shop-steps';
import { startTestApi } from '../../testing/test-api';
import { migrateDatabase, MIGRATIONS_FOLDER } from '../migrate';
import released from './stored-by-release-1.json';

async function makeReleasedTables(db) {
  const folder = await mkdtemp(join(tmpdir(), 'yvo-migrations-'));
  await cp(MIGRATIONS_FOLDER, folder, { recursive: true });
  const path = join(folder, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(path, 'utf8'));
  await writeFile(
    path,
    JSON.stringify({ entries: entries.slice(0, released.migrations.length) }),
  );
  await migrateDatabase(db, 'demo', folder);
  await rm(folder, { recursive: true });
}

const restoreRows = (db) =>
  db.transaction(async ({ orm }) => {
    await orm.execute(sql`set local session_replication_role = replica`);
    for (const [name, rows] of Object.entries(released.tables)) {
      const table = sql.identifier(name);
      const columns = sql.join(
        Object.keys(rows[0]).map(sql.identifier),
        sql`, `,
      );
      await orm.execute(sql`
        insert into ${table} (${columns}) overriding system value
        select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(rows)}::text::json)`);
    }
    await orm.execute(
      sql`select setval('decisions_id_seq', max(id)) from decisions`,
    );
  });

const isCallOff = ({ target, title }) =>
  target === links.opportunity(released.takenDownId) &&
  title.startsWith('Cancelled: ');

const holdsTakenDownWords = (row) =>
  [row.id, row.about_id].includes(released.takenDownId) || isCallOff(row);

let api;
beforeAll(async () => {
  api = await startTestApi({
    async beforeMigrating(db) {
      await makeReleasedTables(db);
      await restoreRows(db);
    },
  });
  api.clock.moveTo(released.storedAt);
});
afterAll(() => api.stop());

test('no released migration has been edited', () => {
  const hashes = readMigrationFiles({
    migrationsFolder: MIGRATIONS_FOLDER,
  }).map(({ hash }) => hash);
  expect(hashes.slice(0, released.migrations.length)).toEqual(
    released.migrations,
  );
});

test('every row of a released database is kept, and a take-down moves its words aside', async () => {
  await api.db.transaction(async ({ orm }) => {
    await orm.execute(sql`set local time zone 'UTC'`);
    for (const [name, rows] of Object.entries(released.tables)) {
      const now = await orm.execute(
        sql`select to_jsonb(t) as row from ${sql.identifier(name)} t`,
      );
      expect(now).toHaveLength(rows.length);
      for (const row of rows)
        if (!holdsTakenDownWords(row))
          expect(now).toContainEqual({ row: expect.objectContaining(row) });
    }
  });
  const { body } = await api
    .as(released.staff)
    .get(`/partner/opportunities/${released.takenDownId}`)
    .expect(200);
  expect(body).toMatchObject({
    title: 'Sample unsafe event',
    status: 'cancelled',
  });
});

test('its sessions, receipts and codes go on working, and no chip moves', async () => {
  const { member, staff } = released;
  expect(await api.sync(member, member.checkIn)).toMatchObject([
    { status: 'accepted' },
  ]);
  await atCounter(api, staff, 'verify', member.unusedCode).expect(200);
  await api.runJobs();
  expect((await api.as(member).get('/me')).body.balance).toBe(member.balance);
  expect(await audit(api.db)).toEqual([]);
});

test('a member who has not yet read that a taken-down event is off still gets the notice', async () => {
  api.clock.advance(2 * MINUTE_MS);
  await api.runJobs();
  const { body } = await api.as(released.member).get('/notifications');
  expect(body.items).toContainEqual(
    expect.objectContaining({
      title: 'An opportunity was removed',
      target: links.opportunity(released.takenDownId),
      readAt: null,
    }),
  );
  expect(JSON.stringify(body)).not.toContain('Sample unsafe event');
});
