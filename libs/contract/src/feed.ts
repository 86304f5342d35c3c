import type { Person } from './account';
import type { IsoTime } from './common';

export const ACTIVITY_TYPES = ['checked_in', 'interested', 'redeemed'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export interface FeedEvent {
  id: string;
  type: ActivityType;
  user: Person;
  /** The opportunity, or the reward for `redeemed`. */
  refId: string;
  createdAt: IsoTime;
}

/** The socket's events about friends' activity. */
export interface FeedLiveEvents {
  activity: FeedEvent;
}
