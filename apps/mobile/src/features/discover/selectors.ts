import type { DiscoverFilter, Me, Opportunity } from '@yvo/contract';
import { opportunityMatcher, rankOpportunities } from '@yvo/rules';
import { phaseOf } from '@/features/opportunity/standing';

type Profile = Pick<Me, 'homeLat' | 'homeLng' | 'radiusKm' | 'interestTags'>;

export const isSwipeable = (row: Opportunity, now: number) =>
  row.mySwipe === null && phaseOf(row, now) === 'upcoming';

/** All that matches, ranked, with what is swiped or under way. */
export function selectMatches(
  rows: readonly Opportunity[],
  me: Profile | undefined,
  filter: DiscoverFilter,
  now: number,
): Opportunity[] {
  if (me?.homeLat == null || me.homeLng === null) return [];
  const seeker = { ...me, homeLat: me.homeLat, homeLng: me.homeLng };
  const matches = opportunityMatcher(
    seeker,
    filter,
    new Date(now).toISOString(),
  );
  return rankOpportunities(rows.filter(matches), me);
}

export const selectStack: typeof selectMatches = (rows, me, filter, now) =>
  selectMatches(
    rows.filter((row) => isSwipeable(row, now)),
    me,
    filter,
    now,
  );
