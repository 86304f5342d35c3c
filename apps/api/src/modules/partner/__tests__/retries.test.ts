import { HOUR_MS } from '@yvo/rules';
import { randomUUID } from 'node:crypto';
import { everythingStored } from '../../../testing/everything-stored';
import { redeem } from '../../../testing/shop-steps';
import { REWARD, StaffSteps } from '../../../testing/staff-steps';
import { startTestApi } from '../../../testing/test-api';

const KINDS = ['opportunity', 'reward', 'pathway'];

let api, steps;
beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  api.clock.reset();
  steps = await StaffSteps.start(api);
});
afterAll(() => api.stop());

describe.each(KINDS)('creating one %s', (kind) => {
  test('several times at once under one id makes one', async () => {
    const id = randomUUID();
    const replies = await Promise.all(
      Array.from({ length: 6 }, () => steps.create(kind, { id })),
    );
    expect(replies).toEqual(Array(6).fill(await steps.read(kind, id)));
  });

  test('a try that arrives late changes nothing, whatever it holds', async () => {
    const id = randomUUID();
    const input = { ...steps.opportunityInput(HOUR_MS), id };
    const published = await steps.publish(kind, input);
    api.clock.advance(2 * HOUR_MS);
    const before = await everythingStored(api.db);
    expect(await steps.create(kind, { ...input, title: 'Late' })).toEqual(
      published,
    );
    expect(await everythingStored(api.db)).toEqual(before);
  });

  test('twice without an id makes two', async () => {
    expect((await steps.create(kind)).id).not.toBe(
      (await steps.create(kind)).id,
    );
  });
});

test("an id that names another organisation's record, or another kind, is refused", async () => {
  const others = await StaffSteps.start(api);
  const taken = [
    ...(await Promise.all(KINDS.map((kind) => others.submit(kind)))),
    await steps.submit('opportunity'),
    { id: steps.staff.partnerId },
  ];
  const before = await everythingStored(api.db);
  for (const { id } of taken) {
    const { body } = await api
      .as(steps.staff)
      .post('/partner/rewards')
      .send({ ...REWARD, id })
      .expect(409);
    expect(body.code).toBe('id_in_use');
  }
  await steps
    .moderate('partners', { id: taken[0].id, name: 'Twin' })
    .expect(409);
  expect(await everythingStored(api.db)).toEqual(before);
});

test('a partner is created and logged once', async () => {
  const input = { id: randomUUID(), name: 'Only once' };
  await Promise.all(
    [1, 2, 3].map(() => steps.moderate('partners', input).expect(201)),
  );
  const named = (item) => (item.name ?? item.title) === input.name;
  expect((await steps.listed('partners')).filter(named)).toMatchObject([input]);
  expect((await steps.listed('decisions')).filter(named)).toHaveLength(1);
});

describe('a restock', () => {
  let reward;
  beforeEach(async () => {
    reward = await steps.publish('reward', { stock: 10 });
  });
  const restock = (body) => steps.act('reward', reward.id, 'restock', body);
  const stock = async () => (await steps.read('reward', reward.id)).stock;

  test('counts once for each id, and every time without one', async () => {
    const once = { id: randomUUID(), quantity: 5 };
    await Promise.all([1, 2, 3, 4].map(() => restock(once).expect(200)));
    await redeem(api, await api.make.member({ chips: 30 }), reward);
    expect((await restock(once).expect(200)).body.stock).toBe(14);
    await restock({ quantity: 1 }).expect(200);
    await restock({ quantity: 1 }).expect(200);
    expect(await stock()).toBe(16);
  });

  test('with a known id and another quantity says what the first did', async () => {
    const id = randomUUID();
    await restock({ id, quantity: -4 }).expect(200);
    expect((await restock({ id, quantity: 7 }).expect(409)).body).toMatchObject(
      {
        code: 'id_in_use',
        message: expect.stringContaining('took away 4. There are 6 in stock'),
      },
    );
    expect(await stock()).toBe(6);
  });

  test('that was refused leaves its id free', async () => {
    const id = randomUUID();
    await restock({ id, quantity: -11 }).expect(409);
    await restock({ id, quantity: -10 }).expect(200);
    expect(await stock()).toBe(0);
  });
});
