import type { Redemption, Reward } from '@yvo/contract';
import { DAY_MS } from '@yvo/rules';
import { eq } from 'drizzle-orm';
import crypto, { randomUUID } from 'node:crypto';
import { decisions } from '../../../database/schema/moderation';
import { abandonedRedemptions, rewards } from '../../../database/schema/shop';
import {
  askToRedeem,
  atCounter,
  balanceOf,
  issuedCode,
  redeem,
  stockOf,
} from '../../../testing/shop-steps';
import { startTestApi, type TestApi } from '../../../testing/test-api';
import { audit } from '../../audit/audit';
import { RedemptionsService } from '../redemptions.service';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
});
afterEach(async () => {
  api.clock.reset();
  expect(await audit(api.db)).toEqual([]);
});
afterAll(() => api.stop());

const editReward = (
  { id }: { id: string },
  changes: Partial<typeof rewards.$inferInsert>,
) => api.db.orm.update(rewards).set(changes).where(eq(rewards.id, id));

describe('redeeming', () => {
  test('charges the cost, takes one from stock and issues a readable code', async () => {
    const { member, reward, redemption } = await issuedCode(api);

    expect(redemption).toMatchObject({
      status: 'issued',
      code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{6}$/),
      rewardTitle: 'Hot chocolate',
      partnerName: 'Corner Bakery',
      cost: 30,
    });
    expect(await stockOf(api, member, reward)).toBe(9);
    expect((await api.pull(member, 'ledger'))[0]).toMatchObject({
      delta: -30,
      reason: 'redemption',
      refId: redemption.id,
      balanceAfter: 20,
      target: `/redemption/${redemption.id}`,
    });
    expect(await api.pull(member, 'redemptions')).toEqual([redemption]);
  });

  test.each([
    [
      { cost: 30 },
      30,
      {
        code: 'insufficient_balance',
        shortfall: 10,
        message: 'You need 10 more chips.',
      },
    ],
    [
      { cost: 21 },
      21,
      {
        code: 'insufficient_balance',
        shortfall: 1,
        message: 'You need 1 more chip.',
      },
    ],
    [{ cost: 30, stock: 0 }, 30, { code: 'sold_out' }],
    [
      { cost: 15 },
      10,
      { code: 'price_changed', message: 'The price has changed to 15 chips.' },
    ],
    [{ cost: 5 }, 10, { code: 'price_changed' }],
    [{ cost: 5, status: 'paused' as const }, 5, { code: 'paused' }],
  ])(
    'with 20 chips, %j shown at %i is refused and writes nothing',
    async (values, cost, refusal) => {
      const member = await api.make.member({ chips: 20 });
      const reward = await api.make.reward(values);

      const { body } = await askToRedeem(api, member, {
        ...reward,
        cost,
      }).expect(409);

      expect(body).toMatchObject(refusal);
      expect(await api.pull(member, 'ledger')).toHaveLength(1);
      expect(await stockOf(api, member, reward)).toBe(reward.stock);
    },
  );

  test.each(['pending', 'rejected'] as const)(
    'a %s reward cannot be seen or bought',
    async (status) => {
      const member = await api.make.member({ chips: 50 });
      const reward = await api.make.reward({ status });

      await askToRedeem(api, member, reward).expect(404);
      await api.as(member).get(`/rewards/${reward.id}`).expect(404);
      expect(await api.pull(member, 'rewards')).not.toContainEqual(
        expect.objectContaining({ id: reward.id }),
      );
    },
  );

  test('a malformed request names its fields', async () => {
    const { body } = await api
      .as(await api.make.member())
      .post('/redemptions')
      .send({ id: 'x', cost: -30 })
      .expect(400);
    expect(Object.keys(body.fields).sort()).toEqual(['cost', 'id', 'rewardId']);
  });

  test('a retry gives the same code and charges once, even after the reward changed', async () => {
    const member = await api.make.member({ chips: 60 });
    const reward = await api.make.reward({ stock: 1 });
    const first = await redeem(api, member, reward);
    await editReward(reward, { status: 'paused', cost: 99, title: 'Tea' });

    expect(await redeem(api, member, reward, first.id.toUpperCase())).toEqual(
      first,
    );
    expect(await balanceOf(api, member)).toBe(30);
  });

  test('a refusal is final for its id, so a repeated copy cannot buy once chips arrive', async () => {
    const member = await api.make.member({ chips: 20 });
    const reward = await api.make.reward();
    const id = randomUUID();
    const answer = async () =>
      (await askToRedeem(api, member, reward, id).expect(409)).body.code;
    expect([await answer(), await answer()]).toEqual([
      'insufficient_balance',
      'insufficient_balance',
    ]);

    await api.make.chips(member, 10);

    expect(await answer()).toBe('abandoned');
    expect(await balanceOf(api, member)).toBe(30);
    await redeem(api, member, reward);
  });

  test("an id opens neither another reward nor another member's code", async () => {
    const { member, reward, redemption } = await issuedCode(api);
    const other = await api.make.member({ chips: 50 });
    const cheap = await api.make.reward({ cost: 5 });

    expect(
      (await askToRedeem(api, member, cheap, redemption.id).expect(409)).body
        .code,
    ).toBe('id_in_use');
    expect(
      (await askToRedeem(api, other, reward, redemption.id).expect(409)).body
        .code,
    ).toBe('id_in_use');
    await api.as(other).get(`/redemptions/${redemption.id}`).expect(404);
    await api
      .as(other)
      .post(`/redemptions/${redemption.id}/settle`)
      .expect(200, { redemption: null });
    expect([await balanceOf(api, member), await balanceOf(api, other)]).toEqual(
      [20, 50],
    );
  });

  test('a code that is taken is drawn again', async () => {
    const member = await api.make.member({ chips: 60 });
    const reward = await api.make.reward();
    const draws = [...Array(12).fill(0), ...Array(6).fill(1)];
    const dice = jest
      .spyOn(crypto, 'randomInt')
      .mockImplementation(() => draws.shift());

    const codes = [
      (await redeem(api, member, reward)).code,
      (await redeem(api, member, reward)).code,
    ];
    dice.mockRestore();

    expect(codes).toEqual(['222222', '333333']);
    expect(await stockOf(api, member, reward)).toBe(8);
  });

  test("the member's other device and everyone's shop hear of it", async () => {
    const member = await api.make.member({ chips: 50 });
    const reward = await api.make.reward();
    const own = await api.connect(member);
    const stranger = await api.connect(await api.make.member());
    const heard = new Promise((resolve) =>
      stranger.socket.on(
        'stock',
        (news) => news.rewardId === reward.id && resolve(news),
      ),
    );

    await redeem(api, member, reward);

    expect(await heard).toEqual({ rewardId: reward.id, stock: 9 });
    await own.settled();
    expect(own.events).toContainEqual([
      'changed',
      { collections: ['me', 'ledger'] },
    ]);
    expect(own.events).toContainEqual([
      'changed',
      { collections: ['redemptions'] },
    ]);
    expect(stranger.events.filter(([name]) => name !== 'stock')).toEqual([]);
  });
});

describe('settling a lost reply', () => {
  test('finds the code of a request that went through', async () => {
    const { member, redemption } = await issuedCode(api);
    await api
      .as(member)
      .post(`/redemptions/${redemption.id}/settle`)
      .expect(200, { redemption });
  });

  test('stops a request that is still on its way, and forgets it after 30 days', async () => {
    const member = await api.make.member({ chips: 50 });
    const id = randomUUID();
    for (let times = 0; times < 2; times++)
      await api
        .as(member)
        .post(`/redemptions/${id}/settle`)
        .expect(200, { redemption: null });
    await api.runJobs();

    const late = await askToRedeem(
      api,
      member,
      await api.make.reward(),
      id,
    ).expect(409);

    expect(late.body.code).toBe('abandoned');
    expect(await balanceOf(api, member)).toBe(50);
    api.clock.advance(31 * DAY_MS);
    await api.runJobs();
    expect(await api.db.orm.$count(abandonedRedemptions)).toBe(0);
  });
});

describe('the counter', () => {
  const logOf = ({ id }: Redemption) =>
    api.db.orm.select().from(decisions).where(eq(decisions.subjectId, id));

  test('a preview reads the code however it is typed, names the member, and changes nothing', async () => {
    const { staff, member, redemption, code } = await issuedCode(api);
    const typed = ` ${code.slice(0, 3)} - ${code.slice(3)} `.toLowerCase();

    await atCounter(api, staff, 'look-up', typed).expect(200, {
      ...redemption,
      closedByYou: false,
      member: { handle: member.handle, displayName: member.displayName },
    });
    expect(await api.pull(member, 'redemptions')).toEqual([redemption]);
  });

  test('verifying fulfils it once, notifies the member and is logged', async () => {
    const { staff, member, reward, redemption, code } = await issuedCode(api);

    const { body } = await atCounter(api, staff, 'verify', code).expect(200);

    expect(body).toMatchObject({
      status: 'fulfilled',
      fulfilledAt: expect.any(String),
      closedByYou: true,
    });
    for (const action of ['verify', 'cancel'] as const)
      expect(
        (await atCounter(api, staff, action, code).expect(409)).body.code,
      ).toBe('already_used');
    const colleague = await api.make.staff({ id: reward.partnerId });
    await atCounter(api, colleague, 'look-up', code).expect(200, {
      ...body,
      closedByYou: false,
    });
    expect(await api.pull(member, 'notifications')).toMatchObject([
      { type: 'redemption', target: `/redemption/${redemption.id}` },
    ]);
    expect(await logOf(redemption)).toMatchObject([
      { action: 'code_fulfilled', actorId: staff.id },
    ]);
    expect(await balanceOf(api, member)).toBe(20);
  });

  test('cancelling refunds what was paid and restocks, once', async () => {
    const { staff, member, reward, redemption, code } = await issuedCode(api);
    await editReward(reward, { cost: 45 });

    await atCounter(api, staff, 'cancel', code, 'Out of milk').expect(200);

    for (const action of ['verify', 'cancel'] as const)
      expect(
        (await atCounter(api, staff, action, code).expect(409)).body.code,
      ).toBe('already_cancelled');
    expect(await redeem(api, member, reward, redemption.id)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'Out of milk',
    });
    expect([
      await balanceOf(api, member),
      await stockOf(api, member, reward),
    ]).toEqual([50, 10]);
    expect(await api.pull(member, 'notifications')).toMatchObject([
      { type: 'notice', title: 'You got 30 chips back' },
    ]);
    expect(await logOf(redemption)).toMatchObject([
      { action: 'code_cancelled', note: 'Out of milk' },
    ]);
  });

  test.each(['look-up', 'verify', 'cancel'] as const)(
    "%s is for the reward's own partner",
    async (action) => {
      const { member, code } = await issuedCode(api);

      await atCounter(api, await api.make.staff(), action, code).expect(404);
      await atCounter(api, member, action, code).expect(403);
      expect((await api.pull(member, 'redemptions'))[0]?.status).toBe('issued');
    },
  );

  test('a mistyped code says what is wrong', async () => {
    const { body } = await atCounter(
      api,
      await api.make.staff(),
      'look-up',
      'K7M4Q0',
    ).expect(400);
    expect(body.fields.code).toMatch(/never use 0, O, 1, I or L/);
  });

  test('a moderator can refund any code', async () => {
    const { member, code } = await issuedCode(api);
    await api.app
      .get(RedemptionsService)
      .cancel(await api.make.moderator(), code);
    expect(await balanceOf(api, member)).toBe(50);
  });

  test('deleting an account cancels its unused codes only, and hides its name from staff', async () => {
    const { staff, member, reward, code } = await issuedCode(api);
    await atCounter(api, staff, 'verify', code).expect(200);
    await api.make.chips(member, 10);
    const unused = await redeem(api, member, reward);

    await api.as(member).delete('/me');

    expect((await atCounter(api, staff, 'look-up', code)).body).toMatchObject({
      status: 'fulfilled',
      member: null,
    });
    expect(
      (await atCounter(api, staff, 'look-up', unused.code)).body.status,
    ).toBe('cancelled');
    expect(await stockOf(api, staff, reward)).toBe(9);
  });
});

describe('the mirror', () => {
  test('keeps an unused code however old, and the route pages through the rest', async () => {
    const member = await api.make.member({ chips: 53 });
    const reward = await api.make.reward({ cost: 1, stock: 60 });
    const bought: Redemption[] = [];
    for (let count = 0; count < 53; count++) {
      api.clock.advance(1000);
      bought.unshift(await redeem(api, member, reward));
    }
    const ids = bought.map(({ id }) => id);
    const staff = await api.make.staff({ id: reward.partnerId });
    for (const { code } of bought.slice(50, 52))
      await atCounter(api, staff, 'verify', code).expect(200);

    expect((await api.pull(member, 'redemptions')).map(({ id }) => id)).toEqual(
      [ids[52], ...ids.slice(0, 50)],
    );
    const first = (
      await api.as(member).get('/redemptions?limit=40').expect(200)
    ).body;
    const second = (
      await api
        .as(member)
        .get('/redemptions')
        .query({ cursor: first.nextCursor })
    ).body;
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
    expect(second.nextCursor).toBeNull();
  });

  test('keeps the goal reward when it lies past the first page or is paused', async () => {
    const goal = await api.make.reward({ cost: 9000 });
    for (let count = 0; count < 100; count++)
      await api.make.reward({
        partnerId: goal.partnerId,
        cost: 100 + (count % 7),
      });
    const member = await api.make.member();
    const mirroredGoal = async () =>
      (await api.pull(member, 'rewards')).filter(({ id }) => id === goal.id);
    expect(await mirroredGoal()).toEqual([]);

    await api
      .as(member)
      .patch('/me/settings')
      .send({ goalRewardId: goal.id })
      .expect(200);
    expect(await mirroredGoal()).toMatchObject([{ status: 'live' }]);
    await editReward(goal, { status: 'paused' });
    expect(await mirroredGoal()).toMatchObject([{ status: 'paused' }]);

    const listed: Reward[] = [];
    let cursor: string | null | undefined;
    while (cursor !== null) {
      const { body } = await api
        .as(member)
        .get('/rewards')
        .query({ cursor, limit: 30 })
        .expect(200);
      listed.push(...body.items);
      cursor = body.nextCursor;
    }
    const costs = listed.map(({ cost }) => cost);
    expect(costs).toEqual([...costs].sort((a, b) => a - b));
    expect(new Set(listed.map(({ id }) => id)).size).toBe(listed.length);
    expect(listed).toHaveLength(
      await api.db.orm.$count(rewards, eq(rewards.status, 'live')),
    );
  });
});
