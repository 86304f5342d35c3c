import { usePendingCheckIns } from '@/features/check-in/usePendingCheckIns';
import { formatNumber } from '@/lib/format';
import { useMe } from '@/stores/mirror';
import { useGoal } from './goal';

/** Pending chips are told apart, and count toward neither the balance nor the goal. */
export function useChips() {
  const { pendingChips, checkIns } = usePendingCheckIns();
  const waitsForStaff = checkIns.some(
    ({ status, unsynced }) => status === 'pending' && !unsynced,
  );
  return {
    balance: useMe()?.balance ?? 0,
    pendingText:
      pendingChips > 0
        ? `${formatNumber(pendingChips)} more pending${waitsForStaff ? '' : ' sync'}`
        : undefined,
    goal: useGoal(),
  };
}
