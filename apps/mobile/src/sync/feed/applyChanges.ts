import {
  cursorAfter,
  type FeedChanges,
  type Opportunity,
  type Person,
} from '@yvo/contract';
import type { HeldEvent } from '@/stores/core/held';

const newestFirst = (one: HeldEvent, other: HeldEvent) =>
  cursorAfter(one) < cursorAfter(other) ? 1 : -1;

/** Events past `nextCursor` are left for paging to bring, or the list would have a gap. */
export function applyChanges(
  rows: readonly HeldEvent[],
  { items, removed }: FeedChanges,
  nextCursor: string | null,
): readonly HeldEvent[] {
  const replaced = new Set([...items, ...removed].map(({ id }) => id));
  const inReach = items.filter(
    (event) => cursorAfter(event) >= (nextCursor ?? ''),
  );
  const kept = rows.filter(({ id }) => !replaced.has(id));
  if (inReach.length === 0 && kept.length === rows.length) return rows;
  return [...inReach, ...kept].sort(newestFirst);
}

// The server's order, so that the next pull moves no avatar.
const byId = (one: Person, other: Person) => (one.id < other.id ? -1 : 1);

/** Friends' interests, laid on the opportunities. Each moves a count only if it is news, so this can be repeated. */
export function applyInterests(
  rows: readonly Opportunity[],
  { items, removed }: FeedChanges,
): readonly Opportunity[] {
  const interests = <Event extends { type: string; refId: string }>(
    events: Event[],
    id: string,
  ) =>
    events.filter(({ type, refId }) => type === 'interested' && refId === id);

  return rows.map((row) => {
    const joined = interests(items, row.id).map(({ user }) => user);
    const left = interests(removed, row.id).map(({ userId }) => userId);
    if (joined.length + left.length === 0) return row;
    const stayed = row.friendsInterested.filter(({ id }) => !left.includes(id));
    const friends = [
      ...stayed,
      ...joined.filter(({ id }) => !stayed.some((friend) => friend.id === id)),
    ];
    return {
      ...row,
      friendsInterested: friends.sort(byId),
      interestCount:
        row.interestCount + friends.length - row.friendsInterested.length,
    };
  });
}
