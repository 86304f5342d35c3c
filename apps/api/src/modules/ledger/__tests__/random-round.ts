import type { Redemption, SyncResult } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import { milestones, pathways, tasks } from '../../../database/schema/pathways';
import { CHICAGO, type TestAccount } from '../../../testing/fixtures';
import {
  askToRedeem,
  atCounter,
  balanceOf,
  stockOf,
} from '../../../testing/shop-steps';
import type { TestApi } from '../../../testing/test-api';

// Few of each, so that requests keep meeting on the same rows and chips and stock keep running out.
const MEMBERS = 6;
const CHIP_VALUES = [5, 10, 10, 15, 20, 25, 30, 40];
const OFFERS = [
  { cost: 10, stock: 8 },
  { cost: 25, stock: 2 },
  { cost: 60, stock: 20 },
];
const BONUS = 20;

const WEIGHTS = {
  checkIn: 5,
  tick: 1,
  redeem: 7,
  settle: 1,
  fulfil: 2,
  cancel: 4,
  restock: 1,
  replay: 4,
};

export const operation = fc.record({
  kind: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([kind, weight]) =>
      Array<keyof typeof WEIGHTS>(weight).fill(kind as keyof typeof WEIGHTS),
    ),
  ),
  who: fc.noBias(fc.nat(999)),
  what: fc.noBias(fc.nat(999)),
});
export type Operation =
  typeof operation extends fc.Arbitrary<infer Value> ? Value : never;

function pick<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('There is nothing to pick from');
  return item;
}

const sum = (values: number[]) =>
  values.reduce((total, value) => total + value, 0);

async function makeScene(api: TestApi) {
  const { id: partnerId } = await api.make.partner();
  const [pathwayId, milestoneId, taskId] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  const { orm } = api.db;
  await orm.insert(pathways).values({
    id: pathwayId,
    partnerId,
    title: 'Path',
    description: '',
    status: 'live',
    createdAt: api.clock.iso(),
  });
  await orm.insert(milestones).values({
    id: milestoneId,
    pathwayId,
    title: 'Step',
    position: 0,
    chipBonus: BONUS,
  });
  await orm.insert(tasks).values([
    { id: taskId, milestoneId, title: 'Read', position: 0, kind: 'manual' },
    {
      milestoneId,
      title: 'Help',
      position: 1,
      kind: 'checkin',
      opportunityTag: 'service',
    },
  ]);
  return {
    pathwayId,
    taskId,
    members: await Promise.all(
      Array.from({ length: MEMBERS }, () => api.make.member()),
    ),
    staff: [
      await api.make.staff({ id: partnerId }),
      await api.make.staff({ id: partnerId }),
    ],
    events: await Promise.all(
      CHIP_VALUES.map((chipValue) =>
        api.make.opportunity({
          partnerId,
          chipValue,
          startsInMs: -10 * MINUTE_MS,
        }),
      ),
    ),
    rewards: await Promise.all(
      OFFERS.map((offer) => api.make.reward({ partnerId, ...offer })),
    ),
  };
}

/** A small community. It keeps its own books from the server's replies alone, to set against the server's at the end. */
export async function startRound(
  api: TestApi,
  tally: (outcome: string) => void,
) {
  const { members, staff, events, rewards, taskId, pathwayId } =
    await makeScene(api);
  const sent: (() => Promise<void>)[] = [];
  const firstAnswers = new Map<string, SyncResult>();
  const paidCheckIns = new Map<
    string,
    { id: string; memberId: string; chips: number }
  >();
  const ticked = new Set<string>();
  const asked: { id: string; member: TestAccount }[] = [];
  const neverBought = new Set<string>();
  const sales = new Map<string, Redemption & { memberId: string }>();
  const closed = new Map<string, string>();
  const restocked: string[] = [];

  function succeeded(
    kind: string,
    { ok, status, body }: Response,
    refusals: string[],
  ): boolean {
    if (!ok)
      expect({ kind, status, code: body.code }).toEqual({
        kind,
        status: 409,
        code: expect.stringMatching(`^(${refusals.join('|')})$`),
      });
    tally(`${kind} ${ok ? 'ok' : body.code}`);
    return ok;
  }

  async function sync(member: TestAccount, item: { id: string; kind: string }) {
    const result = pick(await api.sync(member, item), 0);
    expect(result).toEqual(firstAnswers.get(item.id) ?? result);
    firstAnswers.set(item.id, result);
    tally(`${item.kind} ${result.rejectCode ?? 'ok'}`);
    return result;
  }

  function recordSale(sale: Redemption, memberId: string) {
    expect(sale.code).toBe(sales.get(sale.id)?.code ?? sale.code);
    sales.set(sale.id, { ...sale, memberId });
  }

  /** A request that can be sent again as it is, or nothing if there is nothing to act on yet. */
  function requestFor({
    kind,
    who,
    what,
  }: Operation): (() => Promise<void>) | undefined {
    const id = randomUUID();
    const member = pick(members, who);
    const reward = pick(rewards, what);
    const now = api.clock.iso();
    // The latest few, which are the ones that other requests are working on.
    const recent = <Item>(items: Item[]) => items.at(-1 - (what % 6));
    switch (kind) {
      case 'checkIn': {
        const event = pick(events, what);
        const item = {
          id,
          kind: 'checkin',
          opportunityId: event.id,
          ...CHICAGO,
          capturedAt: now,
        };
        return async () => {
          const { rejectCode } = await sync(member, item);
          if (rejectCode) return expect(rejectCode).toBe('duplicate');
          expect(paidCheckIns.get(member.id + event.id)?.id ?? id).toBe(id);
          paidCheckIns.set(member.id + event.id, {
            id,
            memberId: member.id,
            chips: event.chipValue,
          });
        };
      }
      case 'tick': {
        const item = { id, kind: 'task', taskId, createdAt: now };
        return async () => {
          expect((await sync(member, item)).status).toBe('accepted');
          ticked.add(member.id);
        };
      }
      case 'redeem':
        asked.push({ id, member });
        return async () => {
          const reply = await askToRedeem(api, member, reward, id);
          if (
            succeeded(kind, reply, [
              'sold_out',
              'insufficient_balance',
              'abandoned',
            ])
          )
            recordSale(reply.body, member.id);
          else neverBought.add(id);
        };
      case 'settle': {
        const lost = recent(asked);
        if (!lost) return undefined;
        return async () => {
          const { redemption } = (
            await api
              .as(lost.member)
              .post(`/redemptions/${lost.id}/settle`)
              .expect(200)
          ).body;
          if (redemption) recordSale(redemption, lost.member.id);
          else neverBought.add(lost.id);
          tally(`settle ${redemption ? 'bought' : 'not_bought'}`);
        };
      }
      case 'fulfil':
      case 'cancel': {
        const sale = recent([...sales.values()]);
        if (!sale) return undefined;
        return async () => {
          const reply = await atCounter(
            api,
            pick(staff, who),
            kind === 'cancel' ? kind : 'verify',
            sale.code,
          );
          if (!succeeded(kind, reply, ['already_used', 'already_cancelled']))
            return;
          expect(closed.get(sale.id)).toBeUndefined();
          closed.set(sale.id, reply.body.status);
        };
      }
      case 'restock':
        return async () => {
          await api
            .as(pick(staff, who))
            .post(`/partner/rewards/${reward.id}/restock`)
            .send({ quantity: 1 })
            .expect(200);
          restocked.push(reward.id);
          tally('restock ok');
        };
      case 'replay':
        return who % 2 === 0 ? recent(sent) : sent[what % sent.length];
    }
  }

  return {
    /** Sends exactly one request. */
    async perform(wanted: Operation): Promise<void> {
      const request = requestFor(wanted);
      if (!request) return this.perform({ ...wanted, kind: 'checkIn' });
      if (wanted.kind === 'replay') tally('(replays among these)');
      else sent.push(request);
      await request();
    },

    async expectBooksToAgree(): Promise<void> {
      expect([...neverBought].filter((id) => sales.has(id))).toEqual([]);
      const standing = [...sales.values()].filter(
        ({ id }) => closed.get(id) !== 'cancelled',
      );
      for (const member of members) {
        const own = ({ memberId }: { memberId: string }) =>
          memberId === member.id;
        const earned = sum(
          [...paidCheckIns.values()].filter(own).map(({ chips }) => chips),
        );
        const bonus = earned > 0 && ticked.has(member.id) ? BONUS : 0;
        const balance =
          earned + bonus - sum(standing.filter(own).map(({ cost }) => cost));
        expect(balance).toBeGreaterThanOrEqual(0);
        expect(await balanceOf(api, member)).toBe(balance);
      }
      for (const reward of rewards) {
        const supplied =
          reward.stock + restocked.filter((id) => id === reward.id).length;
        const stock =
          supplied -
          standing.filter(({ rewardId }) => rewardId === reward.id).length;
        expect(stock).toBeGreaterThanOrEqual(0);
        expect(await stockOf(api, pick(members, 0), reward)).toBe(stock);
      }
      // Every live pathway is open to every member, so the next round must not see this one.
      await api.db.orm
        .update(pathways)
        .set({ status: 'rejected' })
        .where(eq(pathways.id, pathwayId));
    },
  };
}
