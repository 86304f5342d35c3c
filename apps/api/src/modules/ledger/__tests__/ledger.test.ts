import type { LedgerPage, LedgerQuery } from '@yvo/contract';
import { DAY_MS } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { TestAccount } from '../../../testing/fixtures';
import { atCounter, balanceOf, issuedCode } from '../../../testing/shop-steps';
import { startTestApi, type TestApi } from '../../../testing/test-api';
import { audit } from '../../audit/audit';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
});
afterEach(() => api.clock.reset());
afterAll(() => api.stop());

const page = async (
  member: TestAccount,
  query: LedgerQuery = {},
): Promise<LedgerPage> =>
  (await api.as(member).get('/ledger').query(query).expect(200)).body;

const deltas = ({ items }: LedgerPage) => items.map(({ delta }) => delta);

describe('GET /ledger', () => {
  test('is empty for a new member', async () => {
    expect(await page(await api.make.member())).toEqual({
      items: [],
      nextCursor: null,
      balance: 0,
    });
  });

  test('lists newest first with a running balance, and keeps a refund with the spending', async () => {
    const { member, staff, code } = await issuedCode(api);
    await atCounter(api, staff, 'cancel', code).expect(200);
    await api.make.chips(member, 5);

    const all = await page(member);

    expect(
      all.items.map(({ reason, delta, balanceAfter }) => [
        reason,
        delta,
        balanceAfter,
      ]),
    ).toEqual([
      ['checkin', 5, 55],
      ['refund', 30, 50],
      ['redemption', -30, 20],
      ['checkin', 50, 50],
    ]);
    for (const { createdAt } of all.items)
      expect(new Date(createdAt).toISOString()).toBe(createdAt);
    expect(deltas(await page(member, { filter: 'earned' }))).toEqual([5, 50]);
    const spent = await page(member, { filter: 'spent', limit: 1 });
    expect([deltas(spent), spent.balance]).toEqual([[30], 55]);
    expect(
      await page(member, { filter: 'spent', cursor: String(spent.nextCursor) }),
    ).toMatchObject({
      items: [{ delta: -30 }],
      nextCursor: null,
    });
  });

  test('pages skip and repeat nothing, though rows arrive meanwhile and the clock steps back', async () => {
    const member = await api.make.member();
    for (const chips of [1, 2, 3, 4]) {
      await api.make.chips(member, chips);
      api.clock.advance(-DAY_MS);
    }

    const first = await page(member, { limit: 2 });
    await api.make.chips(member, 5);
    const second = await page(member, {
      limit: 2,
      cursor: String(first.nextCursor),
    });

    expect([deltas(first), deltas(second), second.nextCursor]).toEqual([
      [4, 3],
      [2, 1],
      null,
    ]);
  });

  test.each([
    ['cursor', 'later'],
    ['cursor', '99999999999'],
    ['filter', 'all'],
    ['limit', '101'],
  ])('refuses %s=%s by name', async (name, value) => {
    const { body } = await api
      .as(await api.make.member())
      .get('/ledger')
      .query({ [name]: value })
      .expect(400);
    expect(Object.keys(body.fields)).toEqual([name]);
  });
});

describe('the database itself refuses', () => {
  let sale: Awaited<ReturnType<typeof issuedCode>>;
  beforeAll(async () => {
    sale = await issuedCode(api);
  });

  const row = (
    delta: number,
    reason: string,
    refId: string = randomUUID(),
  ) => sql`
    insert into chip_ledger (user_id, delta, reason, ref_id, title, target, created_at)
    values (${sale.member.id}, ${delta}, ${reason}, ${refId}, '', '', now())`;

  test.each([
    [
      'editing a ledger row',
      () => sql`update chip_ledger set delta = 99`,
      /append-only/,
    ],
    [
      'deleting a ledger row',
      () => sql`delete from chip_ledger`,
      /append-only/,
    ],
    [
      'retitling a row',
      () => sql`update chip_ledger set title = 'Other'`,
      /append-only/,
    ],
    ['emptying the ledger', () => sql`truncate chip_ledger`, /append-only/],
    [
      'editing a balance',
      () => sql`update users set balance = 999 where id = ${sale.member.id}`,
      /only with a ledger row/,
    ],
    [
      'a member who starts rich',
      () => sql`insert into users (balance, created_at) values (5, now())`,
      /only with a ledger row/,
    ],
    [
      'an overdraft',
      () => row(-21, 'redemption'),
      /users_balance_not_negative/,
    ],
    [
      'a second charge',
      () => row(-1, 'redemption', sale.redemption.id),
      /chip_ledger_once_per_source/,
    ],
    [
      'a check-in that takes chips',
      () => row(-1, 'checkin'),
      /chip_ledger_sign/,
    ],
    ['chips for no check-in', () => row(10, 'checkin'), /needs its source/],
    [
      'a bonus for no milestone',
      () => row(10, 'milestone'),
      /needs its source/,
    ],
    [
      'a refund of a code that still stands',
      () => row(30, 'refund', sale.redemption.id),
      /needs its source/,
    ],
    [
      'a code that was not paid for',
      () => sql`
        insert into redemptions (id, user_id, reward_id, title, description, cost, code, created_at)
        values (${randomUUID()}, ${sale.member.id}, ${sale.reward.id}, '', '', 30, 'AAAAAA', now())`,
      /is paid for/,
    ],
    [
      'a cancellation with no refund',
      () =>
        sql`update redemptions set status = 'cancelled', cancelled_at = now() where id = ${sale.redemption.id}`,
      /is refunded/,
    ],
    [
      'changing what was paid',
      () => sql`update redemptions set cost = 1`,
      /keeps its terms/,
    ],
    [
      'reviving a cancelled code',
      () =>
        sql`update redemptions set status = 'issued', cancelled_at = null where status = 'cancelled'`,
      /cancelled once/,
    ],
    [
      'deleting a redemption',
      () => sql`delete from redemptions`,
      /never deleted/,
    ],
    [
      'a restock that overwrites a sale',
      () => sql`update rewards set stock = 10 where id = ${sale.reward.id}`,
      /same amount/,
    ],
    [
      'stock below zero',
      () =>
        sql`update rewards set stock = stock - 10, supplied = supplied - 10 where id = ${sale.reward.id}`,
      /rewards_stock_not_negative/,
    ],
  ])('%s', async (_name, write, reason) => {
    const cancelled = await issuedCode(api);
    await atCounter(api, cancelled.staff, 'cancel', cancelled.code).expect(200);

    const error = await api.db.orm
      .execute(write())
      .catch((failure: Error) => failure);

    expect(String(Object(error).cause ?? error)).toMatch(reason);
    expect(await balanceOf(api, sale.member)).toBe(20);
    expect(await audit(api.db)).toEqual([]);
  });
});
