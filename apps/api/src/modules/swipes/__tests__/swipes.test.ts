import { DAY_MS, HOUR_MS } from '@yvo/rules';
import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { lockMember } from '../../../database/lock-member';
import { activityEvents } from '../../../database/schema/social';
import { startTestApi } from '../../../testing/test-api';
import { SwipesService } from '../swipes.service';
import { swipe, unswipe } from './swipe-items';

let api;
let member;
let row;
beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  api.clock.reset();
  member = await api.make.member();
  row = await api.make.opportunity({ startsInMs: 9 * DAY_MS });
});
afterAll(() => api.stop());

async function standing(viewer = member) {
  const { body } = await api.as(viewer).get(`/opportunities/${row.id}`);
  const events = await api.db.orm
    .select()
    .from(activityEvents)
    .where(
      and(eq(activityEvents.refId, row.id), isNull(activityEvents.removedAt)),
    );
  return {
    count: body.interestCount,
    mine: body.mySwipe,
    events: events.length,
  };
}
const INTERESTED = { count: 1, mine: 'interest', events: 1 };
const PASSED = { count: 0, mine: 'pass', events: 0 };
const UNSWIPED = { count: 0, mine: null, events: 0 };

test('count 3, swipe right, undo: 3, 4, 3', async () => {
  for (let others = 0; others < 3; others++)
    await api.sync(await api.make.member(), swipe(row));

  const results = await api.sync(member, swipe(row), unswipe(row));
  expect(results.map((result) => result.swipe)).toEqual([
    { opportunityId: row.id, interestCount: 4, mySwipe: 'interest' },
    { opportunityId: row.id, interestCount: 3, mySwipe: null },
  ]);
  expect(await standing()).toEqual({ count: 3, mine: null, events: 3 });
});

test('every change of mind moves the count and the feed event with it', async () => {
  for (const [item, expected] of [
    [unswipe(row), UNSWIPED],
    [swipe(row, 'pass'), PASSED],
    [swipe(row), INTERESTED],
    [swipe(row), INTERESTED],
    [swipe(row, 'pass'), PASSED],
    [unswipe(row), UNSWIPED],
    [swipe(row), INTERESTED],
    [unswipe(row), UNSWIPED],
    [unswipe(row), UNSWIPED],
  ]) {
    expect(await api.sync(member, item)).toMatchObject([
      { status: 'accepted' },
    ]);
    expect(await standing()).toEqual(expected);
  }
});

test('a repeated item gets its first answer and the state now, and does nothing', async () => {
  const first = { id: randomUUID(), ...swipe(row) };
  await api.sync(member, first, unswipe(row));

  expect(await api.sync(member, first)).toEqual([
    {
      id: first.id,
      status: 'accepted',
      rejectCode: null,
      swipe: { opportunityId: row.id, interestCount: 0, mySwipe: null },
    },
  ]);
  expect(await standing()).toEqual(UNSWIPED);
});

test("another member's item id is a new item", async () => {
  const item = { id: randomUUID(), ...swipe(row) };
  await api.sync(await api.make.member(), item);
  await api.sync(member, item);
  expect(await standing()).toEqual({ count: 2, mine: 'interest', events: 2 });
});

test('refused items say why, and hold up no others', async () => {
  const draft = await api.make.opportunity({ status: 'draft' });
  const cancelled = await api.make.opportunity({ status: 'cancelled' });
  const over = await api.make.opportunity({ startsInMs: -DAY_MS });

  const results = await api.sync(
    member,
    swipe(draft),
    swipe({ id: randomUUID() }),
    swipe(cancelled),
    swipe(over),
    { ...swipe(row), direction: 'up' },
    swipe(row),
  );
  expect(results.map((result) => result.rejectCode)).toEqual([
    'invalid',
    'invalid',
    'cancelled',
    'outside_window',
    'invalid',
    null,
  ]);
  expect({ ...results[0], id: null }).toEqual({ ...results[1], id: null });
  expect(await standing()).toEqual(INTERESTED);
});

describe('a device that was offline', () => {
  const ago = (ms) => api.clock.iso(-ms);

  test('does not overturn a later choice', async () => {
    await api.sync(member, swipe(row));
    const [result] = await api.sync(
      member,
      swipe(row, 'pass', ago(DAY_MS)),
      unswipe(row, ago(HOUR_MS)),
    );
    expect(result).toMatchObject({
      status: 'accepted',
      swipe: { mySwipe: 'interest' },
    });
    expect(await standing()).toEqual(INTERESTED);
  });

  test('does not bring back an interest that was removed later', async () => {
    await api.sync(
      member,
      swipe(row, 'interest', ago(2 * DAY_MS)),
      unswipe(row),
    );
    await api.sync(member, swipe(row, 'interest', ago(DAY_MS)));
    expect(await standing()).toEqual(UNSWIPED);
  });

  test('can undo after its clock was set back, and cannot claim the future', async () => {
    await api.sync(member, swipe(row), unswipe(row, ago(DAY_MS)));
    expect(await standing()).toEqual(UNSWIPED);

    await api.sync(member, swipe(row, 'interest', api.clock.iso(DAY_MS)));
    await api.sync(member, unswipe(row));
    expect(await standing()).toEqual(UNSWIPED);
  });

  test('tells no friends of an interest in something that is over by now', async () => {
    api.clock.advance(10 * DAY_MS);
    await api.sync(member, swipe(row));
    expect(await standing()).toEqual({ ...INTERESTED, events: 0 });
  });
});

test("a swipe reaches the member's other devices and nobody else's", async () => {
  const own = await api.connect(member);
  const strangers = await api.connect(await api.make.member());
  await api.sync(member, swipe(row), swipe(row, 'pass'));
  await Promise.all([own.settled(), strangers.settled()]);

  expect(own.events).toEqual([
    [
      'swiped',
      {
        states: [{ opportunityId: row.id, interestCount: 0, mySwipe: 'pass' }],
      },
    ],
  ]);
  expect(strangers.events).toEqual([]);
});

test("withdrawing a member takes back their interests and no one else's", async () => {
  const other = await api.make.member();
  await api.sync(other, swipe(row));
  await api.sync(
    member,
    swipe(row),
    swipe(await api.make.opportunity(), 'pass'),
  );

  await api.db.transaction(async (tx) => {
    await lockMember(tx, member.id);
    await api.app.get(SwipesService).withdrawAll(tx, member.id);
  });
  expect(await standing(other)).toEqual(INTERESTED);
});
