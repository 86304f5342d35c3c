import type { Person } from './account';
import type { IsoTime, Page, PageQuery } from './common';
import type { Opportunity } from './opportunity';

export const ACTIVITY_TYPES = ['checked_in', 'interested', 'redeemed'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

/** How far back a new friend's activity shows. */
export const NEW_FRIEND_DAYS = 30;

export interface FeedReward {
  title: string;
  partnerName: string;
}

export interface FeedOpportunity extends Pick<
  Opportunity,
  'title' | 'tags' | 'startAt' | 'endAt' | 'timeZone' | 'chipValue' | 'status'
> {
  partnerName: string;
}

interface EventBase {
  id: string;
  user: Person;
  /** The opportunity, or the reward for `redeemed`. */
  refId: string;
  /** When it happened, which is before it was synced if the friend was offline. */
  createdAt: IsoTime;
}

export interface OpportunityEvent extends EventBase {
  type: 'checked_in' | 'interested';
  opportunity: FeedOpportunity;
}

export interface RewardEvent extends EventBase {
  type: 'redeemed';
  reward: FeedReward;
}

export type FeedEvent = OpportunityEvent | RewardEvent;

export interface RemovedEvent {
  id: string;
  type: ActivityType;
  userId: string;
  refId: string;
}

export interface FeedChanges {
  /** New events, and known ones whose opportunity or reward changed. Newest first. */
  items: FeedEvent[];
  removed: RemovedEvent[];
}

/** `GET /feed`. */
export interface FeedQuery extends PageQuery {
  /** The last event id, or the `position` of the last reply, which also moves on when nothing is new. */
  after?: string;
}

export interface FeedReply extends Page<FeedEvent>, FeedChanges {
  /** This is the first page, and replaces all that the caller holds. A catch-up can be answered so too. */
  fresh: boolean;
  position: string;
}

/** The `cursor` of the page that follows an event. */
export const cursorAfter = (event: Pick<FeedEvent, 'createdAt' | 'id'>) =>
  `${event.createdAt}_${event.id}`;

/** The socket's events about friends' activity. */
export interface FeedLiveEvents {
  activity: FeedChanges;
  /** Whom you may see, or what they share, has changed: catch up. */
  feedChanged: Record<string, never>;
}
