import type {
  Opportunity,
  SwipeDirection,
  SwipeItem,
  SyncItem,
  UnswipeItem,
} from '@yvo/contract';

export const isSwipeItem = (item: SyncItem): item is SwipeItem | UnswipeItem =>
  item.kind === 'swipe' || item.kind === 'unswipe';

const overlaid = new WeakMap<Opportunity, Opportunity>();

// The count follows the difference in state, so a swipe that the mirror already shows adds nothing.
function withSwipe(row: Opportunity, mySwipe: SwipeDirection | null) {
  if (row.mySwipe === mySwipe) return row;
  const cached = overlaid.get(row);
  if (cached?.mySwipe === mySwipe) return cached;
  const change =
    Number(mySwipe === 'interest') - Number(row.mySwipe === 'interest');
  const result = { ...row, mySwipe, interestCount: row.interestCount + change };
  overlaid.set(row, result);
  return result;
}

/** The mirror's opportunities with unsynced swipes laid over them. Untouched rows keep their identity. */
export function overlaySwipes(
  rows: readonly Opportunity[],
  items: readonly SyncItem[],
): readonly Opportunity[] {
  const latest = new Map<string, SwipeDirection | null>();
  for (const item of items.filter(isSwipeItem)) {
    latest.set(
      item.opportunityId,
      item.kind === 'swipe' ? item.direction : null,
    );
  }
  if (latest.size === 0) return rows;
  return rows.map((row) => {
    const mySwipe = latest.get(row.id);
    return mySwipe === undefined ? row : withSwipe(row, mySwipe);
  });
}
