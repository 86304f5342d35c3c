import { Logger } from '@nestjs/common';
import { DAY_MS } from '@yvo/rules';
import { sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { atCounter, issuedCode } from '../../../testing/shop-steps';
import { startTestApi, type TestApi } from '../../../testing/test-api';
import { audit, describeAudit } from '../audit';

let api: TestApi;
let sale: Awaited<ReturnType<typeof issuedCode>>;
let opportunityId: string;

beforeAll(async () => {
  api = await startTestApi();
  sale = await issuedCode(api);
  const refunded = await issuedCode(api);
  await atCounter(api, refunded.staff, 'cancel', refunded.code).expect(200);
  opportunityId = (await api.make.opportunity()).id;
  await api.sync(sale.member, {
    kind: 'swipe',
    direction: 'interest',
    opportunityId,
    createdAt: api.clock.iso(),
  });
});
afterAll(() => api.stop());

/** As a bad restore or a hand edit would: with the triggers that prevent it switched off. */
const plant = (write: SQL) =>
  api.db.transaction(async ({ orm }) => {
    await orm.execute(sql`set local session_replication_role = replica`);
    await orm.execute(write);
  });

async function auditWith(error: (amount: SQL) => SQL) {
  await plant(error(sql`1`));
  const failures = await audit(api.db);
  await plant(error(sql`-1`));
  return failures;
}

test('sound books pass', async () => {
  expect(await audit(api.db)).toEqual([]);
  expect(describeAudit([])).not.toContain('FAILED');
});

test.each([
  [
    'balances',
    (by: SQL) =>
      sql`update users set balance = balance + ${by} where id = ${sale.member.id}`,
  ],
  [
    'balances',
    (by: SQL) =>
      sql`update users set ledger_length = ledger_length + ${by} where id = ${sale.staff.id}`,
  ],
  [
    'runningBalances',
    (by: SQL) =>
      sql`update chip_ledger set balance_after = balance_after + ${by} where ref_id = ${sale.redemption.id}`,
  ],
  [
    'runningBalances',
    (by: SQL) =>
      sql`update chip_ledger set position = position + ${by} where ref_id = ${sale.redemption.id}`,
  ],
  [
    'sources',
    (by: SQL) =>
      sql`update redemptions set cost = cost + ${by} where id = ${sale.redemption.id}`,
  ],
  [
    'sources',
    (by: SQL) => sql`
      update check_ins set status = case ${by} when 1 then 'pending' else 'accepted' end where user_id = ${sale.member.id}`,
  ],
  [
    'stock',
    (by: SQL) =>
      sql`update rewards set stock = stock + ${by} where id = ${sale.reward.id}`,
  ],
  [
    'interest',
    (by: SQL) =>
      sql`update opportunities set interest_count = interest_count + ${by} where id = ${opportunityId}`,
  ],
])(
  'catches a planted error in %s (%#), and nothing else',
  async (check, error) => {
    expect(await auditWith(error)).toMatchObject([{ check, count: 1 }]);
    expect(await audit(api.db)).toEqual([]);
  },
);

test('catches a check-in that was never paid, and names it', async () => {
  const id = randomUUID();
  await plant(sql`
    insert into check_ins (id, user_id, opportunity_id, captured_at, synced_at, week, status)
    values (${id}, ${sale.member.id}, ${opportunityId}, now(), now(), 0, 'accepted')`);
  const failures = await audit(api.db);
  await plant(sql`delete from check_ins where id = ${id}`);

  expect(failures).toMatchObject([{ check: 'postings', count: 1 }]);
  expect(describeAudit(failures)).toContain(
    `${id}: has no checkin row in the ledger`,
  );
});

test('catches a cancellation with neither refund nor restock', async () => {
  const failures = await auditWith(
    (by) => sql`
      update redemptions set status = case ${by} when 1 then 'cancelled' else 'issued' end,
        cancelled_at = case ${by} when 1 then now() end
      where id = ${sale.redemption.id}`,
  );
  expect(failures.map(({ check }) => check)).toEqual(['postings', 'stock']);
});

test('catches a ledger row whose amount was edited', async () => {
  const failures = await auditWith(
    (by) =>
      sql`update chip_ledger set delta = delta + ${by} where ref_id = ${sale.redemption.id}`,
  );
  expect(failures.map(({ check }) => check)).toEqual([
    'balances',
    'runningBalances',
    'sources',
  ]);
});

test('the daily job is silent on sound books, and tells the log and the moderators of an error', async () => {
  const moderator = await api.make.moderator();
  const logged = jest.spyOn(Logger.prototype, 'error').mockImplementation();
  await api.runJobs();
  expect(await api.pull(moderator, 'notifications')).toEqual([]);

  await plant(
    sql`update users set balance = balance + 1 where id = ${sale.member.id}`,
  );
  api.clock.advance(DAY_MS);
  await api.runJobs();
  await plant(
    sql`update users set balance = balance - 1 where id = ${sale.member.id}`,
  );

  expect(logged.mock.calls).toMatchObject([
    [{ failures: [{ check: 'balances', examples: [{ id: sale.member.id }] }] }],
  ]);
  expect(await api.pull(moderator, 'notifications')).toMatchObject([
    { type: 'notice', title: 'The daily audit found a problem' },
  ]);
});
