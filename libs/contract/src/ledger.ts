import type { IsoTime, Page, PageQuery } from './common';

export const LEDGER_REASONS = [
  'checkin',
  'redemption',
  'refund',
  'milestone',
] as const;
export type LedgerReason = (typeof LEDGER_REASONS)[number];

export const LEDGER_FILTERS = ['earned', 'spent'] as const;
export type LedgerFilter = (typeof LEDGER_FILTERS)[number];

/** A refund undoes spending and earns nothing, so it is listed beside its redemption. */
export const REASONS_BY_FILTER: Record<LedgerFilter, readonly LedgerReason[]> =
  {
    earned: ['checkin', 'milestone'],
    spent: ['redemption', 'refund'],
  };

/** `GET /ledger`. A cursor holds under any filter. */
export interface LedgerQuery extends PageQuery {
  filter?: LedgerFilter;
}

export interface LedgerEntry {
  id: string;
  /** Counts one member's rows from 1, with no gaps. */
  position: number;
  delta: number;
  reason: LedgerReason;
  /** The check-in, the redemption (for a refund too) or the milestone. */
  refId: string;
  /** The source's title when the row was written. */
  title: string;
  /** The screen that shows the source. */
  target: string;
  balanceAfter: number;
  createdAt: IsoTime;
}

export interface LedgerPage extends Page<LedgerEntry> {
  balance: number;
}
