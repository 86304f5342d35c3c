import { askToRedeem } from '../../../testing/shop-steps';
import { StaffSteps } from '../../../testing/staff-steps';
import { startTestApi } from '../../../testing/test-api';

const ROUNDS = 8;

let api, steps;
beforeAll(async () => {
  api = await startTestApi({ postgres: true });
  steps = await StaffSteps.start(api);
});
afterAll(() => api.stop());

test.each(['opportunity', 'reward', 'pathway'])(
  'an edit that races an approval never goes live unread: %s',
  async (kind) => {
    for (let round = 0; round < ROUNDS; round++) {
      const { id, version } = await steps.submit(kind, { title: 'Read' });
      const requests = [
        steps.approve(kind, id, version),
        steps.edit(kind, id, { title: 'Unread' }),
      ];
      await Promise.all(round % 2 ? requests : requests.toReversed());

      const { status, title } = await steps.read(kind, id);
      expect(title).toBe(status === 'pending' ? 'Unread' : 'Read');
      expect((await steps.queued(id)).content.title).toBe('Unread');
    }
  },
);

test('of two moderators deciding at once, one decides and one is told', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { id } = await steps.submit('reward', { title: `Round ${round}` });
    const [approval, rejection] = await Promise.all([
      steps.approve('reward', id),
      steps.reject('reward', id),
    ]);
    expect([approval.status, rejection.status].sort()).toEqual([200, 409]);
    expect((await steps.read('reward', id)).status).toBe(
      approval.ok ? 'live' : 'rejected',
    );
    expect(
      (await steps.listed('decisions')).filter(
        ({ title }) => title === `Round ${round}`,
      ),
    ).toHaveLength(1);
  }
});

test('a cancellation that races an approval leaves it cancelled', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { id } = await steps.submit('opportunity');
    await Promise.all([
      steps.approve('opportunity', id),
      steps.act('opportunity', id, 'cancel').expect(200),
    ]);
    expect((await steps.read('opportunity', id)).status).toBe('cancelled');
  }
});

test('restocks and an approved edit never overwrite sales made meanwhile', async () => {
  const reward = await steps.publish('reward', { stock: 20 });
  await steps.edit('reward', reward.id, { title: 'Renamed' }).expect(200);
  const buyers = await Promise.all(
    Array.from({ length: 15 }, () => api.make.member({ chips: 30 })),
  );
  await Promise.all([
    steps.approve('reward', reward.id).expect(200),
    ...buyers.flatMap((buyer) => [
      askToRedeem(api, buyer, reward).expect(201),
      steps.act('reward', reward.id, 'restock', { quantity: 2 }).expect(200),
    ]),
  ]);
  expect((await steps.read('reward', reward.id)).stock).toBe(20 - 15 + 30);
});
