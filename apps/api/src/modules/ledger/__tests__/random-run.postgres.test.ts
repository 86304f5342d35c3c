import { HOUR_MS } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { startTestApi, type TestApi } from '../../../testing/test-api';
import { audit } from '../../audit/audit';
import { operation, startRound } from './random-round';

const OPERATIONS = Number(process.env.OPERATIONS ?? 1000);
const SEED = Number(process.env.SEED ?? 1);
const PER_ROUND = 250;
const AT_ONCE = 16;

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi({ postgres: true });
});
afterAll(() => api.stop());

test(
  `${OPERATIONS} random operations, ${AT_ONCE} at a time, leave sound books (seed ${SEED})`,
  async () => {
    const outcomes: Record<string, number> = {};
    const tally = (outcome: string) =>
      (outcomes[outcome] = (outcomes[outcome] ?? 0) + 1);
    const operations = fc.sample(operation, {
      seed: SEED,
      numRuns: OPERATIONS,
      unbiased: true,
    });

    while (operations.length > 0) {
      const round = await startRound(api, tally);
      const queue = operations.splice(0, PER_ROUND).values();
      const worker = async () => {
        for (const next of queue) await round.perform(next);
      };
      await Promise.all(Array.from({ length: AT_ONCE }, worker));
      await round.expectBooksToAgree();
    }

    expect(await audit(api.db)).toEqual([]);
    // A deadlock is retried and would not show in any reply.
    expect(
      await api.db.orm.execute(
        sql`select deadlocks from pg_stat_database where datname = current_database()`,
      ),
    ).toEqual([{ deadlocks: 0 }]);
    expect(Object.keys(outcomes)).toEqual(
      expect.arrayContaining([
        'checkin ok',
        'checkin duplicate',
        'redeem ok',
        'redeem sold_out',
        'redeem insufficient_balance',
        'fulfil ok',
        'cancel ok',
      ]),
    );
    if (process.env.OPERATIONS)
      console.table(Object.fromEntries(Object.entries(outcomes).sort()));
  },
  HOUR_MS,
);
