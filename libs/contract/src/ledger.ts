import type { IsoTime, Page } from './common';

export const LEDGER_REASONS = [
  'checkin',
  'redemption',
  'refund',
  'milestone',
] as const;
export type LedgerReason = (typeof LEDGER_REASONS)[number];

export interface LedgerEntry {
  id: string;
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
