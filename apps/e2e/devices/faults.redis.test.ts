import { afterAll, beforeAll, expect, it } from '@jest/globals';
import { API_PREFIX, type FeedEvent, type Page } from '@yvo/contract';
import { runYvo, type ServerProcess } from '@yvo/testbed';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import request from 'supertest';
import { MIRROR_NAMES } from '@/stores/core/held';
import { chipLedger } from '../../api/src/database/schema/ledger';
import { syncReceipts } from '../../api/src/database/schema/system';
import { Actor } from './faults/actor';
import { type Cluster, startCluster } from './faults/cluster';
import { dice } from './faults/dice';
import { BONUS, makeTown, STARTING_CHIPS, type Town } from './faults/town';
import { killPhones, type Phone, startPhone } from './kit/phone';
import { until } from './kit/until';

// The full run is FAULT_DEVICES=200 FAULT_ROUNDS=3.
const DEVICES = Number(process.env.FAULT_DEVICES ?? 15);
const ROUNDS = Number(process.env.FAULT_ROUNDS ?? 1);
const SEED = process.env.FAULT_SEED ?? '1';

const PACE_MS = DEVICES * 12;
const OUTAGE_MS = 1500;
const PATIENCE_MS = 60 * 60_000;
const timing = {
  firstRetryMs: 250,
  longestRetryMs: 3000,
  hintMs: 100,
  echoMs: 500,
};

let cluster: Cluster;
let town: Town;
let actors: Actor[];

const balancer = dice(`${SEED}/balancer`);
const anyServer = () => balancer.pick(cluster.servers).origin;
const sum = (numbers: Iterable<number>) =>
  [...numbers].reduce((total, one) => total + one, 0);
const confirmed = () => sum(actors.map(({ itemIds }) => itemIds.length));
const mirrorOf = (phone: Phone) =>
  Object.fromEntries(MIRROR_NAMES.map((name) => [name, phone.rows(name)]));

/** Each member's actors together, since a fifth of the devices are somebody's second. */
const byMember = () =>
  town.members.map((member) => ({
    member,
    own: actors.filter((actor) => actor.member === member),
  }));

async function feedOf({ token }: { token: string }, length: number) {
  const events: unknown[] = [];
  for (let cursor; cursor !== null && events.length < length;) {
    const { body }: { body: Page<FeedEvent> } = await request(
      anyServer() + API_PREFIX,
    )
      .get('/feed')
      .query({ cursor, limit: 100 })
      .auth(token, { type: 'bearer' })
      .expect(200);
    events.push(...body.items);
    cursor = body.nextCursor;
  }
  return events.slice(0, length);
}

async function letThemPlay() {
  const goal = confirmed() + 2 * DEVICES;
  await until(() => confirmed() >= goal, PATIENCE_MS);
}

async function outage(server: ServerProcess, signal: NodeJS.Signals) {
  await server.stop(signal);
  await sleep(OUTAGE_MS);
  await server.start();
}

async function breakThings() {
  const { servers, postgres, redis } = cluster;
  const order = dice(`${SEED}/faults`);
  const faults = [
    ...servers.map((server) => () => outage(server, 'SIGKILL')),
    () => outage(postgres, 'SIGINT'),
    () => outage(postgres, 'SIGQUIT'),
    () => outage(redis, 'SIGKILL'),
  ];
  for (let round = 0; round < ROUNDS; round++) {
    for (const fault of order.shuffle(faults)) {
      await letThemPlay();
      await fault();
    }
  }
  await letThemPlay();
}

beforeAll(async () => {
  cluster = await startCluster();
  town = await makeTown(cluster, Math.ceil(DEVICES * 0.8));
  actors = [];
  for (const [n, member] of [...town.members, ...town.members]
    .slice(0, DEVICES)
    .entries()) {
    const phone = await startPhone(anyServer, member, { timing });
    await phone.flush();
    actors.push(new Actor(member, phone, town, dice(`${SEED}/actor/${n}`)));
  }

  const over = new AbortController();
  await Promise.all([
    breakThings().finally(() => over.abort()),
    ...actors.map((actor, n) =>
      actor.play(PACE_MS, dice(`${SEED}/network/${n}`), over.signal),
    ),
  ]);
  for (const actor of actors) await until(() => actor.settle());
}, PATIENCE_MS);

afterAll(async () => {
  await killPhones();
  await cluster.stop();
});

it('met every kind of mishap', () => {
  const figures = {
    devices: DEVICES,
    items: confirmed(),
    redemptions: sum(actors.map(({ redeemed }) => redeemed.size)),
    deviceKills: sum(actors.map(({ mishaps }) => mishaps.kills)),
    faultyRequests: sum(actors.map(({ mishaps }) => mishaps.faultyRequests)),
    outages: 5 * ROUNDS,
  };
  process.stdout.write(`Fault run ${SEED}: ${JSON.stringify(figures)}\n`);
  expect(Math.min(...Object.values(figures))).toBeGreaterThan(0);
});

it(
  'drains every outbox unprompted, from storage too',
  async () => {
    for (const { phone } of actors) {
      await phone.idle();
      await phone.flush();
      expect(phone.outbox).toEqual([]);
      expect(phone.disk.keys('outbox')).toEqual([]);
      expect(phone.session.status).toBe('signedIn');
    }
  },
  PATIENCE_MS,
);

it('answered every confirmed item, and paid and charged for each action exactly once', async () => {
  for (const { member, own } of byMember()) {
    const { orm } = cluster.db;
    const receipts = await orm
      .select()
      .from(syncReceipts)
      .where(eq(syncReceipts.userId, member.id));
    expect(receipts.map(({ id }) => id).sort()).toEqual(
      own.flatMap(({ itemIds }) => itemIds).sort(),
    );

    const ledger = await orm
      .select()
      .from(chipLedger)
      .where(eq(chipLedger.userId, member.id));
    const refused = ledger.filter(({ refId }) =>
      own.some(({ notBought }) => notBought.has(refId)),
    );
    expect(refused).toEqual([]);
    const expected = [
      `checkin ${STARTING_CHIPS}`,
      ...[
        ...new Map(own.flatMap(({ attended }) => [...attended])).values(),
      ].map((chips) => `checkin ${chips}`),
      ...[...new Set(own.flatMap(({ ticked }) => [...ticked]))].map(
        () => `milestone ${BONUS}`,
      ),
      ...own
        .flatMap(({ redeemed }) => [...redeemed.values()])
        .map(({ cost }) => `redemption ${-cost}`),
    ];
    expect(
      ledger.map(({ reason, delta }) => `${reason} ${delta}`).sort(),
    ).toEqual(expected.sort());
  }
});

it(
  "leaves every mirror, in memory and in storage, equal to a new device's, with each member's own actions in it",
  async () => {
    for (const { member, own } of byMember()) {
      const fresh = await startPhone(anyServer, member);
      for (const { phone, read, redeemed } of own) {
        // A scheduled job may add a notification between the two looks.
        await until(async () => {
          await Promise.all([phone.sync(), fresh.sync()]);
          // A new device starts with one page of the feed, and an older one has gathered more.
          const length = Math.max(
            phone.rows('feed').length,
            fresh.rows('feed').length,
          );
          const feed = await feedOf(member, length);
          expect(mirrorOf(phone)).toEqual({ ...mirrorOf(fresh), feed });
        }, 10_000);
        phone.goOffline();
        await phone.flush();
        const before = mirrorOf(phone);
        await phone.restart();
        expect(mirrorOf(phone)).toEqual(before);

        expect(fresh.rows('redemptions')).toEqual(
          expect.arrayContaining([...redeemed.values()]),
        );
        expect(
          fresh
            .rows('notifications')
            .filter(({ id, readAt }) => read.has(id) && !readAt),
        ).toEqual([]);
        await phone.kill();
      }
      for (const { id } of town.cards) {
        const choices = own
          .filter(({ lastChoices }) => lastChoices.has(id))
          .map(({ lastChoices }) => lastChoices.get(id));
        expect(choices.length > 0 ? choices : [null]).toContain(
          fresh.rows('opportunities').find((row) => row.id === id)?.mySwipe,
        );
      }
      const news = fresh
        .rows('notifications')
        .filter(({ type }) => type === 'new_opportunity');
      expect(news.length).toBeLessThanOrEqual(3);
      await fresh.kill();
    }
  },
  PATIENCE_MS,
);

it('fails no write while Redis is away, and is live across processes again once it is back', async () => {
  const { servers, redis } = cluster;
  const [member, card] = [
    balancer.pick(town.members),
    balancer.pick(town.cards),
  ];
  const choose = async (origin: string, direction: string) => {
    const item = {
      id: randomUUID(),
      kind: 'swipe',
      opportunityId: card.id,
      direction,
      createdAt: new Date().toISOString(),
    };
    const reply = await request(origin + API_PREFIX)
      .post('/sync')
      .auth(member.token, { type: 'bearer' })
      .send({ items: [item] });
    expect(reply.body.results).toMatchObject([
      { status: 'accepted', swipe: { mySwipe: direction } },
    ]);
  };
  await choose(servers[0].origin, 'pass');
  const phone = await startPhone(servers[1].origin, member);
  const shows = (direction: string) =>
    until(
      () =>
        phone.opportunities().find(({ id }) => id === card.id)?.mySwipe ===
        direction,
    );

  await redis.stop('SIGKILL');
  await choose(servers[1].origin, 'pass');
  await choose(servers[0].origin, 'interest');
  await redis.start();
  await shows('interest');

  await until(async () => {
    await choose(servers[0].origin, 'interest');
    await choose(servers[0].origin, 'pass');
    await sleep(100);
    return (
      phone.opportunities().find(({ id }) => id === card.id)?.mySwipe === 'pass'
    );
  });
});

it('ends with both processes up and a clean audit', async () => {
  for (const { origin } of cluster.servers)
    await request(origin + API_PREFIX)
      .get('/health')
      .expect(200);
  await expect(
    runYvo(['audit'], { DATABASE_URL: cluster.postgres.url }),
  ).resolves.toMatch(/^ok/m);
});
