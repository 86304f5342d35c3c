import type { Opportunity } from '@yvo/contract';
import { formatVenueTime, plural } from '@/lib/format';
import { interestWords, invitesInterest } from './standing';

/** A whole card as a screen reader says it. `extras` are what only some cards show. */
export function spokenSummary(
  row: Opportunity,
  now: number,
  extras: (string | false | undefined)[],
) {
  const { count, rest } = interestWords(row);
  return [
    row.title,
    `${row.partner.name}${row.partner.verified ? ', verified' : ''}`,
    formatVenueTime(row, now),
    plural(row.chipValue, 'chip'),
    ...extras,
    invitesInterest(row, now) && count + rest,
  ]
    .filter(Boolean)
    .join('. ');
}
