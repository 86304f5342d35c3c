import { afterAll, afterEach, beforeAll, expect, it } from '@jest/globals';
import { ACTIVITY_TYPES } from '@yvo/contract';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { socialSteps } from '../../api/src/testing/social-steps';
import { startTestApi, type TestApi } from '../../api/src/testing/test-api';
import { checkIn, swipe, unswipe } from './kit/actions';
import { killPhones, startPhone } from './kit/phone';
import { newTown } from './kit/server';
import { until } from './kit/until';

const MEMBERS = 6;
const ROUNDS = 30;

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi({ postgres: true });
});
afterEach(killPhones);
afterAll(() => api.stop());

const weighted = <Name extends string>(weights: Record<Name, number>) =>
  fc.oneof(
    ...Object.entries<number>(weights).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name as Name),
    })),
  );

const aMove = fc.record({
  name: weighted({
    swipe: 9,
    unswipe: 4,
    checkIn: 3,
    redeem: 2,
    share: 1,
    unfriend: 1,
    befriend: 3,
    dropSocket: 5,
    goOffline: 2,
    goOnline: 4,
    loseReply: 2,
    refresh: 3,
    restart: 1,
  }),
  pick: fc.noBias(fc.nat(999)),
});

function nth<Item>(items: readonly Item[], pick: number): Item {
  const item = items[pick % items.length];
  if (item === undefined) throw new Error('Nothing to pick from');
  return item;
}

const times = <Item>(length: number, make: () => Promise<Item>) =>
  Promise.all(Array.from({ length }, make));

it.each([1, 2, 3])(
  "with sockets dropping, every device's feed ends equal to the server's (seed %i)",
  async (seed) => {
    const town = newTown(api);
    const steps = socialSteps(api);
    const members = await times(MEMBERS, () => town.member({ chips: 100 }));
    const upcoming = await times(6, () => town.opportunity());
    const onNow = await times(4, () => town.opportunity({ startsInMs: 0 }));
    const reward = await town.reward({ cost: 5, stock: 1000 });
    for (const [at, member] of members.entries())
      for (const step of [1, 2])
        await town.friends(member, nth(members, at + step));
    const devices = await Promise.all(
      members.map(async (member) => ({
        member,
        phone: await startPhone(api.origin, member),
      })),
    );

    const moves = fc.sample(aMove, { seed, numRuns: ROUNDS * MEMBERS });
    for (let round = 0; round < ROUNDS; round++) {
      // Everyone moves at once, so commits, announcements and catch-ups overlap.
      await Promise.all(
        devices.map(({ member, phone }, at) => {
          const { name, pick } = nth(moves, round * MEMBERS + at);
          const as = api.as(member);
          return {
            swipe: () => swipe(phone, nth(upcoming, pick)),
            unswipe: () => unswipe(phone, nth(upcoming, pick)),
            checkIn: () => checkIn(phone, nth(onNow, pick)),
            redeem: () =>
              as.post('/redemptions').send({
                id: randomUUID(),
                rewardId: reward.id,
                cost: reward.cost,
              }),
            share: () =>
              as.patch('/me/settings').send({
                sharing: { [nth(ACTIVITY_TYPES, pick)]: pick % 2 === 0 },
              }),
            unfriend: () =>
              as.delete(`/friendships/${phone.rows('friendships')[0]?.id}`),
            async befriend() {
              const other = nth(members, pick);
              await as.post('/friendships').send({ handle: other.handle });
              await api
                .as(other)
                .post('/friendships')
                .send({ handle: member.handle });
            },
            dropSocket: () => phone.network.dropSockets(),
            goOffline: () => phone.goOffline(),
            goOnline: () => phone.goOnline(),
            loseReply: () => phone.network.once('/feed', 'loseReply'),
            refresh: () => phone.device.refresh('feed'),
            restart: () => phone.flush().then(() => phone.restart()),
          }[name]();
        }),
      );
    }

    // Nobody refreshes: reconnecting must be enough.
    for (const { phone } of devices) phone.goOnline();
    await until(() =>
      devices.every(
        ({ phone }) => phone.connection.socketOpen && phone.outbox.length === 0,
      ),
    );
    let events = 0;
    for (const { member, phone } of devices) {
      const held = () =>
        phone.rows('feed').map(({ unconfirmed, ...event }) => event);
      const onServer = await steps.wholeFeed(member);
      await until(
        () =>
          expect(held()).toEqual(
            onServer.slice(0, Math.max(50, held().length)),
          ),
        20_000,
      );
      events += onServer.length;
    }
    expect(events).toBeGreaterThan(50);
  },
);
