import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import { abandonedRedemptions } from '../../../database/schema/shop';
import { overtake } from '../../../testing/overtake';
import {
  askToRedeem,
  atCounter,
  balanceOf,
  issuedCode,
  stockOf,
} from '../../../testing/shop-steps';
import { startTestApi, type TestApi } from '../../../testing/test-api';
import { audit } from '../../audit/audit';

const TRIALS = 10;

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi({ postgres: true });
});
afterEach(async () => expect(await audit(api.db)).toEqual([]));
afterAll(() => api.stop());

const times = <Result>(count: number, make: () => PromiseLike<Result>) =>
  Promise.all(Array.from({ length: count }, make));

/** Such as `{ issued: 1, sold_out: 49 }`. */
function outcomes(replies: Response[]) {
  const counts: Record<string, number> = {};
  for (const { ok, body } of replies) {
    const outcome = ok ? body.status : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

test('50 members at once all get one of 100, and one of them gets the last one', async () => {
  const members = await times(50, () => api.make.member({ chips: 60 }));
  const rush = async (stock: number) => {
    const reward = await api.make.reward({ stock });
    const replies = await Promise.all(
      members.map((member) => askToRedeem(api, member, reward)),
    );
    return {
      ...outcomes(replies),
      left: await stockOf(api, await api.make.member(), reward),
    };
  };

  expect(await rush(100)).toEqual({ issued: 50, left: 50 });
  expect(await rush(1)).toEqual({ issued: 1, sold_out: 49, left: 0 });
});

test('with 30 chips, two different 30-chip rewards at once give one code', () =>
  times(TRIALS, async () => {
    const member = await api.make.member({ chips: 30 });
    const rewards = await times(2, () => api.make.reward());

    const replies = await Promise.all(
      rewards.map((reward) => askToRedeem(api, member, reward)),
    );

    expect(outcomes(replies)).toEqual({ issued: 1, insufficient_balance: 1 });
    expect(await balanceOf(api, member)).toBe(0);
  }));

test('one request sent five times at once gives one code', async () => {
  const member = await api.make.member({ chips: 60 });
  const reward = await api.make.reward({ stock: 1 });
  const id = randomUUID();

  const replies = await times(5, () =>
    askToRedeem(api, member, reward, id).expect(201),
  );

  expect(new Set(replies.map(({ body }) => body.code)).size).toBe(1);
  expect(await balanceOf(api, member)).toBe(30);
});

test('two members who send one id at once get one code between them', () =>
  times(TRIALS, async () => {
    const id = randomUUID();
    const buyers = await times(
      2,
      async () =>
        [
          await api.make.member({ chips: 30 }),
          await api.make.reward(),
        ] as const,
    );

    const replies = await Promise.all(
      buyers.map(([member, reward]) => askToRedeem(api, member, reward, id)),
    );

    expect(outcomes(replies)).toEqual({ issued: 1, id_in_use: 1 });
  }));

test('a settlement that races its own request tells the truth', () =>
  times(TRIALS, async () => {
    const member = await api.make.member({ chips: 30 });
    const reward = await api.make.reward();
    const id = randomUUID();

    const [bought, settled] = await Promise.all([
      askToRedeem(api, member, reward, id),
      api.as(member).post(`/redemptions/${id}/settle`).expect(200),
    ]);

    expect(settled.body.redemption).toEqual(bought.ok ? bought.body : null);
    expect(await balanceOf(api, member)).toBe(bought.ok ? 0 : 30);
  }));

test('of several counters that confirm and cancel one code at once, one wins', () =>
  times(TRIALS, async () => {
    const { staff, member, code } = await issuedCode(api);

    const replies = await Promise.all(
      (['cancel', 'verify', 'verify', 'cancel'] as const).map((action) =>
        atCounter(api, staff, action, code),
      ),
    );

    const refunded = (await balanceOf(api, member)) === 50;
    expect(outcomes(replies)).toEqual(
      refunded
        ? { cancelled: 1, already_cancelled: 3 }
        : { fulfilled: 1, already_used: 3 },
    );
    expect(await api.pull(member, 'notifications')).toHaveLength(1);
  }));

test('a request that waited behind its own settlement does not buy', async () => {
  const member = await api.make.member({ chips: 30 });
  const reward = await api.make.reward();
  const id = randomUUID();

  const reply = await overtake(
    api,
    member,
    () => askToRedeem(api, member, reward, id).then(({ body }) => body),
    (tx) =>
      tx.orm
        .insert(abandonedRedemptions)
        .values({ userId: member.id, id, createdAt: api.clock.iso() }),
  );

  expect(reply).toMatchObject({ code: 'abandoned' });
});
