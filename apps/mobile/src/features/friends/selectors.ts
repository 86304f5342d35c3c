import type { Friendship, Opportunity } from '@yvo/contract';
import { byStart, foldText } from '@yvo/rules';
import { phaseOf, takesInterest } from '@/features/opportunity/standing';

export function sortFriendships(friendships: readonly Friendship[]) {
  const pending = friendships.filter(({ status }) => status === 'pending');
  return {
    received: pending.filter(({ direction }) => direction === 'received'),
    sent: pending.filter(({ direction }) => direction === 'sent'),
    friends: friendships.filter(({ status }) => status === 'accepted'),
  };
}

export type FriendRow =
  | { type: 'heading'; key: string; label: string }
  | { type: 'person'; key: string; friendship: Friendship };

/** Requests to answer, friends, then requests sent, narrowed to the names and handles that hold the typed text. */
export function selectFriendRows(
  friendships: readonly Friendship[],
  typed: string,
): FriendRow[] {
  const text = foldText(typed);
  const { received, friends, sent } = sortFriendships(
    friendships.filter(({ user }) =>
      foldText(`${user.displayName} ${user.handle}`).includes(text),
    ),
  );
  const section = (key: string, rows: Friendship[]): FriendRow[] =>
    rows.length === 0
      ? []
      : [
          { type: 'heading', key, label: `${key} (${rows.length})` },
          ...rows.map((friendship) => ({
            type: 'person' as const,
            key: friendship.id,
            friendship,
          })),
        ];
  return [
    ...section('Requests', received),
    ...section('Friends', friends),
    ...section('Sent', sent),
  ];
}

/** What is still to come that the member and a friend are both interested in, soonest first. */
export const selectInCommon = (
  opportunities: readonly Opportunity[],
  friendId: string,
  nowMs: number,
) =>
  opportunities
    .filter(
      (row) =>
        row.mySwipe === 'interest' &&
        takesInterest(phaseOf(row, nowMs)) &&
        row.friendsInterested.some(({ id }) => id === friendId),
    )
    .sort(byStart);
