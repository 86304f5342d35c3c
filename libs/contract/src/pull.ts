import type { Me, Person } from './account';
import type { CheckIn } from './check-in';
import type { Coordinates, IsoTime } from './common';
import type { Friendship } from './friendship';
import type { Impact, Progress, ServiceRecordRow } from './growth';
import type { LedgerEntry } from './ledger';
import type { AppNotification, Inbox } from './notification';
import type { DiscoverFilter, Opportunity } from './opportunity';
import type { Pathway } from './pathway';
import type { Redemption, Reward } from './shop';

/** The row type of each mirrored collection. `me`, `inbox`, `impact` and `progress` hold one row. */
export interface CollectionRows {
  me: Me;
  opportunities: Opportunity;
  checkIns: CheckIn;
  ledger: LedgerEntry;
  rewards: Reward;
  redemptions: Redemption;
  friendships: Friendship;
  blocked: Person;
  notifications: AppNotification;
  inbox: Inbox;
  pathways: Pathway;
  impact: Impact;
  progress: Progress;
  serviceRecord: ServiceRecordRow;
}

export type CollectionName = keyof CollectionRows;

export const COLLECTION_NAMES = [
  'me',
  'opportunities',
  'checkIns',
  'ledger',
  'rewards',
  'redemptions',
  'friendships',
  'blocked',
  'notifications',
  'inbox',
  'pathways',
  'impact',
  'progress',
  'serviceRecord',
] as const satisfies readonly CollectionName[];

/** What the device is looking at, which widens the `opportunities` collection. */
export interface PullView {
  filter?: DiscoverFilter;
  /** Opportunities opened by a link, which may lie outside the radius. */
  openedIds?: string[];
  /** The device's position, rounded to about 1 km, which brings what is on around it. */
  here?: Coordinates;
}

export interface HeldCollection {
  /** The version that the device holds. An equal one on the server sends nothing. */
  version?: string;
  /** Fingerprints of the rows that the device holds, which are then not sent again. */
  revs?: string[];
}

/** `POST /pull`. */
export interface PullRequest {
  collections: Partial<Record<CollectionName, HeldCollection>>;
  view?: PullView;
  /** Only name the collections that differ, so that an idle check stays small. */
  probe?: boolean;
}

export interface CollectionUpdate<Row> {
  version: string;
  /** The whole collection in order. A bare string is the `rev` of a row that the device holds. */
  rows: (string | { rev: string; row: Row })[];
  /** Continues the list on its own route, past what the mirror keeps. */
  nextCursor: string | null;
}

export interface PullReply {
  serverTime: IsoTime;
  stale: CollectionName[];
  updates: {
    [Name in CollectionName]?: CollectionUpdate<CollectionRows[Name]>;
  };
}
