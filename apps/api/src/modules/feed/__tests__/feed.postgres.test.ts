import { findPostgres, startPostgres } from '@yvo/testbed';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Client } from 'pg';
import { Clock } from '../../../common/clock';
import { Database } from '../../../database/database';
import { openPostgres } from '../../../database/postgres.driver';
import { socialSteps } from '../../../testing/social-steps';
import { startTestApi } from '../../../testing/test-api';
import { ActivityRecorder } from '../../activity/activity-recorder';
import { FeedService } from '../feed.service';
import { afterField } from '../position';

let api, steps;
beforeAll(async () => {
  api = await startTestApi({ postgres: true });
  steps = socialSteps(api);
});
afterAll(() => api.stop());

const subjectsOf = ({ items }) => items.map(({ refId }) => refId);

/** Does `work` now, in a transaction that stays open until the returned function is called. */
function holdOpen(work) {
  return new Promise((ready, fail) => {
    const committed = api.db.transaction(async (tx) => {
      await work(tx);
      await new Promise((commit) => ready(() => (commit(), committed)));
    });
    committed.catch(fail);
  });
}

describe.each([
  ['the last event id', ({ items }) => items[0].id],
  ['a position', ({ position }) => position],
])('catch-up from %s', (_from, afterOf) => {
  async function scene() {
    const { reader, author: slow } = await steps.friends();
    const quick = await api.make.member();
    await steps.befriend(reader, quick);
    const [first, second] = [
      await api.make.opportunity(),
      await api.make.opportunity(),
    ];
    const activity = {
      userId: slow.id,
      type: 'interested',
      refId: first.id,
      sourceId: randomUUID(),
    };
    return {
      reader,
      quick,
      first,
      second,
      activity,
      recorder: api.app.get(ActivityRecorder),
    };
  }

  test('finds an event that began first and committed last', async () => {
    const { reader, quick, first, second, activity, recorder } = await scene();
    const commit = await holdOpen((tx) => recorder.record(tx, activity));
    await steps.interest(quick, second);
    const held = await steps.feed(reader);
    const meanwhile = await steps.feed(reader, { after: afterOf(held) });
    await commit();
    expect(subjectsOf(held)).toEqual([second.id]);
    expect(meanwhile).toMatchObject({ fresh: false, items: [] });

    for (const after of [afterOf(held), meanwhile.position]) {
      const late = await steps.feed(reader, { after });
      expect(late).toMatchObject({
        fresh: false,
        items: [{ refId: first.id }],
      });
      expect(
        (await steps.feed(reader, { after: late.position })).items,
      ).toEqual([]);
    }
  });

  test('finds a removal that began first and committed last', async () => {
    const { reader, quick, first, second, activity, recorder } = await scene();
    await api.db.transaction((tx) => recorder.record(tx, activity));
    const commit = await holdOpen((tx) => recorder.retract(tx, activity));
    await steps.interest(quick, second);
    const held = await steps.feed(reader);
    await commit();
    expect(subjectsOf(held)).toEqual([second.id, first.id]);
    expect(await steps.feed(reader, { after: afterOf(held) })).toMatchObject({
      fresh: false,
      items: [],
      removed: [{ refId: first.id }],
    });
  });
});

test('after pg_dump into a new cluster, old cursors load afresh and new ones miss nothing', async () => {
  // Puts this cluster's transaction ids well ahead of a new one's.
  await api.db.orm.execute(
    'do $$ begin for n in 1..2000 loop perform pg_current_xact_id(); commit; end loop; end $$',
  );
  const { reader, author } = await steps.friends();
  const [before, after] = [
    await api.make.opportunity(),
    await api.make.opportunity(),
  ];
  await steps.interest(author, before);
  const held = await steps.feed(reader);

  const cluster = await startPostgres();
  const db = new Database(openPostgres(cluster.url));
  const client = new Client(cluster.url);
  try {
    const dump = join(cluster.folder, 'test.dump');
    const run = (program, ...args) =>
      promisify(execFile)(join(findPostgres(), program), args);
    await run('pg_dump', '--format=custom', `--file=${dump}`, api.databaseUrl);
    await run('pg_restore', '--no-owner', `--dbname=${cluster.url}`, dump);
    await client.connect();
    const restored = new FeedService(db, new Clock());
    const catchUp = (from) =>
      restored.read(reader.id, {
        after: afterField.read(from).value,
        limit: 20,
      });
    const {
      rows: [{ ahead }],
    } = await client.query(
      'select max(stamp::text::bigint) > pg_current_xact_id()::text::bigint as ahead from activity_events',
    );
    expect(ahead).toBe(true);

    expect(await catchUp(held.items[0].id)).toMatchObject({
      fresh: true,
      items: held.items,
    });
    const reloaded = await catchUp(held.position);
    expect(reloaded).toMatchObject({ fresh: true, items: held.items });
    expect(await catchUp(reloaded.position)).toMatchObject({
      fresh: false,
      items: [],
      removed: [],
    });

    await client.query(
      'update activity_events set removed_at = now() where id = $1',
      [held.items[0].id],
    );
    await client.query(
      "insert into activity_events (user_id, type, ref_id, source_id, created_at) values ($1, 'interested', $2, gen_random_uuid(), now())",
      [author.id, after.id],
    );
    expect(await catchUp(reloaded.position)).toMatchObject({
      fresh: false,
      items: [{ refId: after.id }],
      removed: [{ refId: before.id }],
    });
  } finally {
    await Promise.all([client.end(), db.close()]);
    await cluster.close();
  }
});

describe('at the same moment', () => {
  const ROUNDS = 10;
  const request = (from, to) =>
    api.as(from).post('/friendships').send({ handle: to.handle });

  test('two crossed requests make one friendship', async () => {
    for (let round = 0; round < ROUNDS; round++) {
      const [one, other] = [await api.make.member(), await api.make.member()];
      const replies = await Promise.all([
        request(one, other).expect(201),
        request(other, one).expect(201),
      ]);
      expect(replies.map(({ body }) => body.status).sort()).toEqual([
        'accepted',
        'pending',
      ]);
      expect(await api.pull(one, 'friendships')).toMatchObject([
        { status: 'accepted' },
      ]);
    }
  });

  test('a block beats an acceptance, whichever lands first', async () => {
    const opportunity = await api.make.opportunity();
    for (let round = 0; round < ROUNDS; round++) {
      const [child, other] = [await api.make.member(), await api.make.member()];
      await steps.interest(child, opportunity);
      const { id } = await steps.ask(child, other);
      const accept = () => api.as(other).post(`/friendships/${id}/accept`);
      const block = () => steps.block(child, other);
      await Promise.all(
        (round % 2 ? [accept, block] : [block, accept]).map((send) => send()),
      );
      expect((await steps.feed(other)).items).toEqual([]);
      for (const member of [child, other]) {
        expect(await api.pull(member, 'friendships')).toEqual([]);
        expect(await api.pull(member, 'notifications')).toEqual([]);
      }
    }
  });
});
