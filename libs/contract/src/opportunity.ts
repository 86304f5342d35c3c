import type { PartnerSummary, Person } from './account';
import type { Coordinates, IsoTime } from './common';
import type { Tag } from './tags';

export const OPPORTUNITY_STATUSES = [
  'draft',
  'pending',
  'published',
  'rejected',
  'cancelled',
] as const;
export type OpportunityStatus = (typeof OPPORTUNITY_STATUSES)[number];

export const SWIPE_DIRECTIONS = ['interest', 'pass'] as const;
export type SwipeDirection = (typeof SWIPE_DIRECTIONS)[number];

/** What a partner writes and a moderator vets. */
export interface OpportunityContent extends Coordinates {
  title: string;
  description: string;
  tags: Tag[];
  address: string;
  startAt: IsoTime;
  endAt: IsoTime;
  checkInRadiusM: number;
  chipValue: number;
  capacity: number | null;
  serviceHours: number;
}

/** An opportunity as one member sees it. */
export interface Opportunity extends OpportunityContent {
  id: string;
  partnerId: string;
  partner: PartnerSummary;
  timeZone: string;
  status: OpportunityStatus;
  interestCount: number;
  friendsInterested: Person[];
  mySwipe: SwipeDirection | null;
  checkedIn: boolean;
}

/** Where one opportunity stands for one member after a swipe or its removal. */
export interface SwipeState {
  opportunityId: string;
  interestCount: number;
  mySwipe: SwipeDirection | null;
}

/** What narrows the stack beyond the home radius. */
export interface DiscoverFilter {
  tags?: Tag[];
  from?: IsoTime;
  to?: IsoTime;
  withinKm?: number;
  serviceOnly?: boolean;
  /** "Near me": the device's position, rounded to about 1 km. */
  near?: Coordinates;
  text?: string;
}
