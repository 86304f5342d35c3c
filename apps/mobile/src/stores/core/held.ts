import {
  COLLECTION_NAMES,
  type CollectionRows,
  type FeedEvent,
} from '@yvo/contract';

/** An event that came by socket is unconfirmed, and stays only if the next catch-up agrees. */
export type HeldEvent = FeedEvent & { unconfirmed?: true };

/** Mirrored lists that have a catch-up of their own, outside `/pull`. */
export interface SourceRows {
  feed: HeldEvent;
}

export type SourceName = keyof SourceRows;
export type MirrorRows = CollectionRows & SourceRows;
export type MirrorName = keyof MirrorRows;

export const MIRROR_NAMES: readonly MirrorName[] = [
  ...COLLECTION_NAMES,
  'feed',
];

/** One list as the device holds it. */
export interface Held<Row> {
  rows: readonly Row[];
  /** The server's fingerprint of each row, in order. Empty for a row changed on the device, and for a source. */
  revs: readonly string[];
  /** A collection's version or a source's catch-up cursor. Empty when the server must be asked afresh. */
  version: string;
  /** Continues the list on its own route. */
  nextCursor: string | null;
}

export type MirrorState = { [Name in MirrorName]?: Held<MirrorRows[Name]> };
