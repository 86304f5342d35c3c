import { expect, it } from '@jest/globals';
import type { Opportunity, SwipeDirection } from '@yvo/contract';
import { HOUR_MS, MINUTE_MS } from '@yvo/rules';
import { and, eq, isNull } from 'drizzle-orm';
import fc from 'fast-check';
import { setTimeout as sleep } from 'node:timers/promises';
import { selectCalendar } from '@/features/calendar/selectors';
import { selectStack } from '@/features/discover/selectors';
import { swipes } from '../../api/src/database/schema/opportunities';
import type { TestApi } from '../../api/src/testing/test-api';
import { checkIn, history, swipe, unswipe } from './kit/actions';
import { killPhones, type Phone, startPhone } from './kit/phone';
import { newTown, withServer } from './kit/server';
import { until } from './kit/until';

let api: TestApi;
withServer((started) => (api = started));

const CARDS = 4;
const OTHERS = 3;

/** A member in a new town, where three others are interested in every card. */
async function scene() {
  const make = newTown(api);
  const cards = [];
  for (let n = 1; n <= CARDS; n++)
    cards.push(await make.opportunity({ startsInMs: (24 + n) * HOUR_MS }));
  for (let n = 0; n < OTHERS; n++) {
    const items = cards.map(({ id }) => ({
      kind: 'swipe',
      opportunityId: id,
      direction: 'interest',
      createdAt: api.clock.iso(),
    }));
    await api.sync(await make.member(), ...items);
  }
  return {
    make,
    cards,
    first: { id: cards[0]?.id ?? '' },
    member: await make.member(),
  };
}

const shown = (phone: Phone, { id }: { id: string }) =>
  phone.opportunities().find((row) => row.id === id);
const states = (rows: readonly Opportunity[]) =>
  rows.map(({ id, mySwipe, interestCount }) => ({
    id,
    mySwipe,
    interestCount,
  }));

const device = fc.constantFrom(0, 1);
const step = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      device,
      card: fc.nat(CARDS - 1),
      choice: fc.constantFrom<SwipeDirection | null>(
        'interest',
        'interest',
        'pass',
        null,
        null,
      ),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      device,
      fate: fc.constantFrom('loseRequest', 'loseReply', 'repeat', 'portal'),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      device,
      event: fc.constantFrom(
        'goOffline',
        'goOnline',
        'goOnline',
        'restart',
        'dropSocket',
      ),
    }),
  },
  { weight: 3, arbitrary: fc.record({ waitMs: fc.nat(25) }) },
);

it('after any swipes, undos, retries and disconnections on two devices, both agree with the server', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 40 }),
    async (steps) => {
      const { member, cards } = await scene();
      const phones = [
        await startPhone(api.origin, member),
        await startPhone(api.origin, member),
      ] as const;
      for (const phone of phones) await phone.flush();
      /** Each device's last choice on each card. */
      const choices = cards.map(() => new Map<number, SwipeDirection | null>());

      for (const next of steps) {
        if ('waitMs' in next) await sleep(next.waitMs);
        else if ('fate' in next)
          phones[next.device].network.once('/sync', next.fate);
        else if ('event' in next) {
          const phone = phones[next.device];
          if (next.event === 'dropSocket') phone.network.dropSockets();
          else await phone[next.event]();
        } else {
          const [phone, card] = [
            phones[next.device],
            { id: cards[next.card]?.id ?? '' },
          ];
          await (next.choice
            ? swipe(phone, card, next.choice)
            : unswipe(phone, card));
          choices[next.card]?.set(next.device, next.choice);
          expect(shown(phone, card)?.mySwipe).toBe(next.choice);
        }
        for (const { mySwipe, interestCount } of phones.flatMap((phone) =>
          phone.opportunities(),
        )) {
          expect(interestCount).toBe(OTHERS + Number(mySwipe === 'interest'));
        }
      }

      for (const phone of phones) phone.goOnline();
      for (const phone of phones) await phone.idle();
      const list = async (path: string) =>
        states((await api.as(member).get(path).expect(200)).body.items);
      const [stack, calendar] = [
        await list('/discover'),
        await list('/calendar'),
      ];
      // No refresh: the socket and the catch-up must bring them there.
      await until(() => {
        for (const phone of phones) {
          const [me] = phone.rows('me');
          const [rows, now] = [
            phone.opportunities(),
            phone.device.stores.clock.now(),
          ];
          expect(me && states(selectStack(rows, me, {}, now))).toEqual(stack);
          expect(states(selectCalendar(rows, now).upcoming)).toEqual(calendar);
        }
      }, 20_000);

      for (const [at, { id }] of cards.entries()) {
        const { body } = await api
          .as(member)
          .get(`/opportunities/${id}`)
          .expect(200);
        const live = await api.db.orm
          .select()
          .from(swipes)
          .where(
            and(
              eq(swipes.opportunityId, id),
              eq(swipes.direction, 'interest'),
              isNull(swipes.removedAt),
            ),
          );
        expect(body.interestCount).toBe(live.length);
        const made = [...(choices[at]?.values() ?? [])];
        expect(made.length > 0 ? made : [null]).toContain(body.mySwipe);
      }
    },
  );
  await fc.assert(property.afterEach(killPhones), {
    seed: 3,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 25),
    endOnFailure: true,
  });
});

it.each(['deliver', 'loseReply', 'repeat'] as const)(
  'a swipe and its undo show 3, 4, 3 with no pull when the sync meets "%s"',
  async (fate) => {
    const { member, first } = await scene();
    const phone = await startPhone(api.origin, member, {
      timing: { echoMs: 1000 },
    });
    const counts = history(phone, () => shown(phone, first)?.interestCount);
    const requests = phone.network.record();
    phone.network.once('/sync', fate);

    await swipe(phone, first);
    await unswipe(phone, first);
    await phone.idle();

    expect(counts).toEqual([3, 4, 3]);
    expect(new Set(requests.map(({ path }) => path))).toEqual(
      new Set(['/sync']),
    );
  },
);

it('an interest in something cancelled meanwhile rolls back, and is reported', async () => {
  const { make, member } = await scene();
  const staff = await make.staff();
  const card = await make.opportunity({
    partnerId: staff.partnerId ?? undefined,
  });
  const phone = await startPhone(api.origin, member);
  const told: unknown[] = [];
  phone.device.onRejected(({ result }) => told.push(result.rejectCode));
  phone.goOffline();
  await swipe(phone, card);
  await api
    .as(staff)
    .post(`/partner/opportunities/${card.id}/cancel`)
    .expect(200);

  phone.goOnline();
  await phone.idle();

  expect(told).toEqual(['cancelled']);
  expect(shown(phone, card)?.mySwipe ?? null).toBeNull();
});

it.each(['deliver', 'loseReply'] as const)(
  'a check-in is pending or in the balance, never both or neither, when the sync meets "%s"',
  async (fate) => {
    const make = newTown(api);
    const event = await make.opportunity({
      startsInMs: -10 * MINUTE_MS,
      chipValue: 10,
    });
    const phone = await startPhone(api.origin, await make.member());
    const owed = () => {
      const known = new Set(phone.rows('checkIns').map(({ id }) => id));
      const pending =
        phone.outbox.filter(({ id }) => !known.has(id)).length * 10;
      return `${phone.rows('me')[0]?.balance} + ${pending}`;
    };
    const seen = history(phone, owed);
    phone.network.once('/sync', fate);

    const id = await checkIn(phone, event);
    await phone.idle();

    expect(seen).toEqual(['0 + 0', '0 + 10', '10 + 0']);
    expect(phone.resultOf(id)).toMatchObject({
      status: 'accepted',
      award: { chips: 10 },
    });
    expect(phone.outbox).toEqual([]);
  },
);
