import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { getCheckIn } from '@/api/checkIns';
import { ErrorState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { goBack } from '@/lib/goBack';
import { useRemote } from '@/lib/useRemote';
import { useSyncResult } from '@/stores/outbox';
import { CheckInResult } from './CheckInResult';
import { useKnownCheckIns } from './usePendingCheckIns';

/** One check-in, as a ledger row, a pending row or a notification opens it. */
export function CheckInScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useSyncResult(id);
  const known = useKnownCheckIns().find((checkIn) => checkIn.id === id);
  // A refused item leaves the outbox a moment before the mirror has it.
  const [opened] = useState(known);
  const older = useRemote(known || opened ? null : id, () => getCheckIn(id));
  const checkIn = known ?? opened ?? older.data;
  if (checkIn)
    return <CheckInResult checkIn={checkIn} result={result} onClose={goBack} />;
  return (
    <Screen title="Check-in">
      {older.error ? (
        <ErrorState message={older.error} onRetry={older.reload} />
      ) : (
        <SkeletonRows count={2} />
      )}
    </Screen>
  );
}
