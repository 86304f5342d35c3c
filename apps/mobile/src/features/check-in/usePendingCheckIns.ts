import { useCollection } from '@/stores/mirror';
import { useFromOutbox } from '@/stores/outbox';
import {
  bestAttempts,
  isAttendanceItem,
  knownCheckIns,
  standsAsCheckedIn,
} from './knownCheckIns';

export const useKnownCheckIns = () =>
  knownCheckIns(
    useCollection('checkIns'),
    useFromOutbox((items) => items.filter(isAttendanceItem)),
    useCollection('opportunities'),
  );

/** Check-ins that have paid nothing so far: waiting or refused, and not since made good. Newest first. */
export function usePendingCheckIns() {
  const checkIns = [...bestAttempts(useKnownCheckIns()).values()].filter(
    ({ status }) => status !== 'accepted',
  );
  const pendingChips = checkIns.reduce(
    (sum, { status, chipValue }) =>
      sum + (status === 'pending' ? chipValue : 0),
    0,
  );
  return { pendingChips, checkIns };
}

/** Opportunities with a recent check-in, synced or not. Older ones show in an opportunity's own `checkedIn`. */
export function useCheckedInIds(): ReadonlySet<string> {
  return new Set(
    useKnownCheckIns()
      .filter(standsAsCheckedIn)
      .map(({ opportunityId }) => opportunityId),
  );
}
