import {
  REASONS_BY_FILTER,
  type CheckIn,
  type LedgerEntry,
  type LedgerFilter,
} from '@yvo/contract';
import { withDayHeadings, type DayRow } from '@/lib/format';

export type HistoryFilter = LedgerFilter | 'all';
export type HistoryItem = LedgerEntry | CheckIn;

export const isLedgerEntry = (item: HistoryItem): item is LedgerEntry =>
  'delta' in item;

const timeOf = (item: HistoryItem) =>
  isLedgerEntry(item) ? item.createdAt : item.capturedAt;

interface History {
  /** Both newest first. */
  entries: readonly LedgerEntry[];
  unpaid: readonly CheckIn[];
  hasOlderEntries: boolean;
}

/** Puts refusals among the entries by time. The entries keep their order, which their running balance depends on. */
function withRefusals(
  entries: LedgerEntry[],
  refused: CheckIn[],
  hasOlderEntries: boolean,
): HistoryItem[] {
  let placed = 0;
  const items = entries.flatMap((entry) => {
    const from = placed;
    while ((refused[placed]?.capturedAt ?? '') > entry.createdAt) placed++;
    return [...refused.slice(from, placed), entry];
  });
  return hasOlderEntries ? items : [...items, ...refused.slice(placed)];
}

/** Pending check-ins lead, since they are not in the balance yet. The rest is grouped by day. */
export function historyRows(
  { entries, unpaid, hasOlderEntries }: History,
  filter: HistoryFilter,
  now: number,
): DayRow<HistoryItem>[] {
  const posted = entries.filter(
    ({ reason }) =>
      filter === 'all' || REASONS_BY_FILTER[filter].includes(reason),
  );
  const pending = unpaid.filter(
    ({ status }) => status === 'pending' && filter !== 'spent',
  );
  const refused = unpaid.filter(
    ({ status }) => status === 'rejected' && filter === 'all',
  );
  const days = withDayHeadings(
    withRefusals(posted, refused, hasOlderEntries),
    timeOf,
    now,
  );
  if (pending.length === 0) return days;
  return [
    { type: 'day', key: 'pending', label: 'Not counted yet' },
    ...pending.map((item) => ({ type: 'item' as const, key: item.id, item })),
    ...days,
  ];
}
