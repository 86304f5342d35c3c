import type { Opportunity, Tag } from '@yvo/contract';
import { firstName, formatList, formatNumber } from '@/lib/format';

export type Phase = 'upcoming' | 'onNow' | 'over' | 'cancelled';

export function phaseOf(
  row: Pick<Opportunity, 'status' | 'startAt' | 'endAt'>,
  now: number,
): Phase {
  if (row.status !== 'published') return 'cancelled';
  if (Date.parse(row.endAt) <= now) return 'over';
  return Date.parse(row.startAt) <= now ? 'onNow' : 'upcoming';
}

/** A moderator took it down. It then has no address, and its pin means nothing. */
export const isRemoved = ({ address }: Opportunity) => address === '';

export const takesInterest = (phase: Phase) =>
  phase === 'upcoming' || phase === 'onNow';

/** Someone who is there already is not asked whether they would like to go. */
export const invitesInterest = (row: Opportunity, now: number) =>
  !row.checkedIn && takesInterest(phaseOf(row, now));

export const mayBeFull = ({ capacity, interestCount }: Opportunity) =>
  capacity !== null && interestCount >= capacity;

export const ownTagsFirst = (tags: readonly Tag[], own: readonly Tag[]) => [
  ...tags.filter((tag) => own.includes(tag)),
  ...tags.filter((tag) => !own.includes(tag)),
];

const FRIENDS_NAMED = 2;

export type Interest = Pick<
  Opportunity,
  'interestCount' | 'friendsInterested' | 'mySwipe'
>;

/** Such as "14 interested, " and "with Maya and Jo". Every count on every screen is worded here. */
export function interestWords({
  interestCount,
  friendsInterested,
  mySwipe,
}: Interest): { count: string; rest: string } {
  if (interestCount === 0 && mySwipe === null)
    return { count: '', rest: 'Be the first to show interest' };

  const count = `${formatNumber(interestCount)} interested`;
  const unnamed = friendsInterested.length - FRIENDS_NAMED;
  const names = [
    ...(mySwipe === 'interest' ? ['you'] : []),
    ...friendsInterested
      .slice(0, FRIENDS_NAMED)
      .map((friend) => firstName(friend.displayName)),
    ...(unnamed > 0 ? [`${unnamed} more`] : []),
  ];
  if (names.length === 0) return { count, rest: '' };
  return names.length === interestCount && unnamed <= 0
    ? { count: `${count}: `, rest: formatList(names) }
    : { count: `${count}, `, rest: `with ${formatList(names)}` };
}
