import { MINUTE_MS } from '@yvo/rules';
import { checkInItem, claimItem, onNow } from '../../../testing/check-in-steps';
import {
  askToRedeem,
  atCounter,
  balanceOf,
  redeem,
} from '../../../testing/shop-steps';
import { StaffSteps } from '../../../testing/staff-steps';
import { startTestApi } from '../../../testing/test-api';

const ROUNDS = 4;

let api, steps;
beforeAll(async () => {
  api = await startTestApi({ postgres: true });
  steps = await StaffSteps.start(api);
});
afterAll(() => api.stop());

const crowd = (values) =>
  Promise.all(Array.from({ length: 9 }, () => api.make.member(values)));

test('sales, hand-overs and refunds that race a take-down lose and double no chip', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const reward = await steps.publish('reward', { stock: 100 });
    const members = await crowd({ chips: 60 });
    const codes = await Promise.all(
      members.map((member) => redeem(api, member, reward)),
    );
    const requests = members.flatMap((member, at) => [
      askToRedeem(api, member, reward),
      atCounter(
        api,
        steps.staff,
        ['verify', 'cancel', 'look-up'][at % 3],
        codes[at].code,
      ),
    ]);
    const replies = await Promise.all(
      requests.toSpliced(
        round * 3,
        0,
        steps.takeDown('reward', reward.id).expect(200),
      ),
    );
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);

    for (const member of members) {
      const statuses = (await api.pull(member, 'redemptions')).map(
        ({ status }) => status,
      );
      expect(statuses).not.toContain('issued');
      expect(await balanceOf(api, member)).toBe(
        statuses.includes('fulfilled') ? 30 : 60,
      );
    }
  }
}, 60_000);

test('check-ins and claims that race a take-down keep no title, and each member learns how theirs ended', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const venue = await onNow(api, { title: 'UNSAFE' });
    const members = await crowd();
    await Promise.all([
      steps.takeDown('opportunity', venue.id).expect(200),
      ...members.map((member, at) =>
        api.sync(member, (at % 2 ? checkInItem : claimItem)(api, venue)),
      ),
    ]);
    api.clock.advance(MINUTE_MS + 1000);
    await api.runJobs();

    for (const member of members) {
      const outcome = [
        ...(await api.pull(member, 'ledger')),
        ...(await api.pull(member, 'notifications')),
      ];
      expect(outcome).toHaveLength(1);
      expect(JSON.stringify(outcome)).not.toContain('UNSAFE');
    }
  }
}, 60_000);
