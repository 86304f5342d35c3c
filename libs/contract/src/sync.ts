import type { Award, RejectCode } from './check-in';
import type { Coordinates, IsoTime } from './common';
import type { SwipeDirection, SwipeState } from './opportunity';

interface OpportunityAction {
  id: string;
  opportunityId: string;
  createdAt: IsoTime;
}

export interface SwipeItem extends OpportunityAction {
  kind: 'swipe';
  direction: SwipeDirection;
}

export interface UnswipeItem extends OpportunityAction {
  kind: 'unswipe';
}

/** "I was there": asks staff to confirm attendance. */
export interface ClaimItem extends OpportunityAction {
  kind: 'claim';
}

export interface CheckInItem extends Coordinates {
  kind: 'checkin';
  id: string;
  opportunityId: string;
  accuracyM?: number | null;
  capturedAt: IsoTime;
  mocked?: boolean;
}

export interface TaskItem {
  kind: 'task';
  id: string;
  taskId: string;
  createdAt: IsoTime;
}

export interface ReadItem {
  kind: 'read';
  id: string;
  notificationIds: string[];
  /** "Mark all read": also everything made up to this time. */
  upTo?: IsoTime;
}

export type SyncItem =
  SwipeItem | UnswipeItem | ClaimItem | CheckInItem | TaskItem | ReadItem;
export type SyncKind = SyncItem['kind'];
export type SyncItemOf<Kind extends SyncKind> = Extract<
  SyncItem,
  { kind: Kind }
>;

export interface SyncResult {
  id: string;
  status: 'accepted' | 'rejected';
  rejectCode: RejectCode | null;
  /** With `invalid`: what is wrong with each field. */
  fields?: Record<string, string>;
  /** For swipes and unswipes: the state now, also when the item is a repeat. */
  swipe?: SwipeState;
  award?: Award;
}

export interface SyncReply {
  results: SyncResult[];
  serverTime: IsoTime;
}
