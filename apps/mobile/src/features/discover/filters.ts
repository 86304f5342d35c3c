import type { Coordinates, DiscoverFilter, Tag } from '@yvo/contract';
import { coarsen } from '@yvo/rules';
import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { SavedValue } from '@/stores/core/saved';

export type When = 'any' | 'today' | 'weekend' | 'week';

/** What the member chose in the sheet. */
export interface Filters {
  tags: Tag[];
  when: When;
  withinKm: number | null;
  serviceOnly: boolean;
  nearMe: boolean;
}

export const FILTERS: SavedValue<Filters> = {
  key: 'discoverFilters',
  initial: {
    tags: [],
    when: 'any',
    withinKm: null,
    serviceOnly: false,
    nearMe: false,
  },
};

const SATURDAY_IN_WEEK = 5;

function periodOf(when: When, today: number): DiscoverFilter {
  const days = (first: Date | number, count: number) => ({
    from: new Date(first).toISOString(),
    to: addDays(first, count).toISOString(),
  });
  if (when === 'today') return days(today, 1);
  // Today and the seven days after it, so that "this time next week" is in.
  if (when === 'week') return days(today, 8);
  if (when === 'weekend')
    return days(addDays(startOfISOWeek(today), SATURDAY_IN_WEEK), 2);
  return {};
}

/** The choices as the rule and the server take them. `today` is the device's last midnight. */
export const toDiscoverFilter = (
  { tags, when, withinKm, serviceOnly, nearMe }: Filters,
  today: number,
  position: Coordinates | null,
): DiscoverFilter => ({
  ...(tags.length > 0 && { tags }),
  ...periodOf(when, today),
  ...(withinKm !== null && { withinKm }),
  ...(serviceOnly && { serviceOnly }),
  ...(nearMe && position && { near: coarsen(position) }),
});

export const countChoices = (filter: DiscoverFilter) =>
  [
    filter.tags,
    filter.to,
    filter.withinKm,
    filter.serviceOnly,
    filter.near,
  ].filter(Boolean).length;
