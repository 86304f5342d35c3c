import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { startTestApi } from '../../../testing/test-api';
import { swipe, unswipe } from './swipe-items';

let api;
beforeAll(async () => {
  api = await startTestApi({ postgres: true });
});
afterAll(() => api.stop());

const times = (count, make) => Promise.all(Array.from({ length: count }, make));

const tallies = () =>
  api.db.orm.execute(sql`
    select id, interest_count as count,
      (select count(*) from swipes where opportunity_id = o.id and direction = 'interest' and removed_at is null) as interests,
      (select count(*) from activity_events where ref_id = o.id and removed_at is null) as events
    from opportunities o`);

test('adding interest twice at once, then removing it twice at once, moves the count by one each time', async () => {
  const member = await api.make.member();
  const row = await api.make.opportunity();
  for (let round = 0; round < 10; round++) {
    for (const [item, count] of [
      [swipe(row), 1],
      [unswipe(row), 0],
    ]) {
      await times(2, () => api.sync(member, item));
      expect(await tallies()).toContainEqual({
        id: row.id,
        count,
        interests: count,
        events: count,
      });
    }
  }
});

test('batches that cross the same opportunities in any order neither deadlock nor miscount', async () => {
  const members = await times(8, () => api.make.member());
  const rows = await times(6, () => api.make.opportunity());
  const item = fc
    .tuple(
      fc.constantFrom(...rows),
      fc.constantFrom('interest', 'interest', 'pass', null),
    )
    .map(([row, direction]) =>
      direction ? swipe(row, direction) : unswipe(row),
    );
  const batches = fc.sample(
    fc.tuple(
      fc.constantFrom(...members),
      fc.array(item, { minLength: 1, maxLength: 12 }),
    ),
    { numRuns: 80, seed: 3 },
  );

  const results = await Promise.all(
    batches.map(([member, items]) => api.sync(member, ...items)),
  );
  expect(new Set(results.flat().map(({ status }) => status))).toEqual(
    new Set(['accepted']),
  );
  const after = await tallies();
  expect(after.some(({ count }) => count > 0)).toBe(true);
  for (const { id, count, ...rest } of after)
    expect({ id, ...rest }).toEqual({ id, interests: count, events: count });
});
