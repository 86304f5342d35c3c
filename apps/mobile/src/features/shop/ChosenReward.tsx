import type { Me, Reward } from '@yvo/contract';
import { useState } from 'react';
import { getReward } from '@/api/shop';
import { ErrorState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useRemote } from '@/lib/useRemote';
import { useCollection } from '@/stores/mirror';
import { RedeemSheet } from './RedeemSheet';

interface Props {
  id: string;
  me: Me;
  onBought: (redemptionId: string) => void;
  onClose: () => void;
}

/** A link can name a reward that the mirror does not hold, and a reward can leave the mirror while its sheet is open. */
export function ChosenReward({ id, ...sheet }: Props) {
  const mirrored = useCollection('rewards').find((row) => row.id === id);
  const remote = useRemote(mirrored ? null : id, () => getReward(id));
  const [first] = useState<Reward | undefined>(mirrored);
  const reward = mirrored ?? remote.data ?? first;
  if (reward)
    return <RedeemSheet {...sheet} reward={reward} onRefused={remote.reload} />;
  return (
    <Sheet open hideTitle title="Reward" onClose={sheet.onClose}>
      {remote.error ? (
        <ErrorState message={remote.error} onRetry={remote.reload} />
      ) : (
        <SkeletonRows count={3} />
      )}
    </Sheet>
  );
}
