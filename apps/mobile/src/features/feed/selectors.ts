import {
  cursorAfter,
  type FeedEvent,
  type Opportunity,
  type Person,
  type SyncItem,
} from '@yvo/contract';
import { phaseOf, takesInterest } from '@/features/opportunity/standing';
import { firstName, plural, withDayHeadings, type DayRow } from '@/lib/format';
import { isSwipeItem } from '@/stores/core/overlaySwipes';

/** One row of the feed: an event, and every friend who is folded into it. */
export interface Story {
  id: string;
  event: FeedEvent;
  people: Person[];
}

export type FeedRow = DayRow<Story>;

/** Interest in one opportunity becomes one story, at the place of its newest event. */
export function foldEvents(events: readonly FeedEvent[]): Story[] {
  const stories = new Map<string, Story>();
  for (const event of events) {
    const id =
      event.type === 'interested' ? `interest-${event.refId}` : event.id;
    const story = stories.get(id);
    if (!story) stories.set(id, { id, event, people: [event.user] });
    else if (!story.people.some((person) => person.id === event.user.id))
      story.people.push(event.user);
  }
  return [...stories.values()];
}

export function selectRows(
  events: readonly FeedEvent[],
  nowMs: number,
): FeedRow[] {
  const [first, ...rest] = withDayHeadings(
    foldEvents(events),
    ({ event }) => event.createdAt,
    nowMs,
  );
  // The list holds its first visible row still. If that is always the same row at the top, news shows below it.
  return first ? [{ ...first, key: 'top' }, ...rest] : [];
}

/** Holds back what arrived after `seen` was on screen. Removals and older pages still go through. */
export function holdBack(
  events: readonly FeedEvent[],
  seen: readonly FeedEvent[] | undefined,
) {
  const oldest = seen?.at(-1);
  if (!seen || !oldest) return { shown: events, waiting: 0 };
  const ids = new Set(seen.map(({ id }) => id));
  const floor = cursorAfter(oldest);
  const shown = events.filter(
    (event) => ids.has(event.id) || cursorAfter(event) < floor,
  );
  return { shown, waiting: events.length - shown.length };
}

/** What the member is interested in, with unsynced swipes, even on opportunities that the mirror lacks. */
export function selectMyInterests(
  opportunities: readonly Opportunity[],
  outbox: readonly SyncItem[],
): Set<string> {
  const ids = new Set(
    opportunities
      .filter((row) => row.mySwipe === 'interest')
      .map(({ id }) => id),
  );
  for (const item of outbox.filter(isSwipeItem)) {
    if (item.kind === 'swipe' && item.direction === 'interest')
      ids.add(item.opportunityId);
    else ids.delete(item.opportunityId);
  }
  return ids;
}

const NAMED = 3;

/** ["Maya", "Jo", "3 others"] */
export function namesOf(people: readonly Person[]): string[] {
  const names = people.map(({ displayName }) => firstName(displayName));
  return names.length > NAMED
    ? [...names.slice(0, NAMED - 1), plural(names.length - NAMED + 1, 'other')]
    : names;
}

export function deedOf({ event, people }: Story, nowMs: number): string {
  if (event.type === 'redeemed') return 'redeemed a reward';
  if (event.type === 'checked_in') return 'checked in';
  const [one, many] = takesInterest(phaseOf(event.opportunity, nowMs))
    ? ['is', 'are']
    : ['was', 'were'];
  return `${people.length === 1 ? one : many} interested`;
}
