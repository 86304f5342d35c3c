import type { Reward } from '@yvo/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { announce } from '@/device/announce';
import { haptics } from '@/device/haptics';
import { newId } from '@/device/ids';
import { useAction } from '@/lib/useAction';
import { useCollection } from '@/stores/mirror';
import { buy } from './purchase';

/** One sheet's purchase. `onBought` follows the code's arrival, whether by the reply, the socket or a later check. */
export function useCheckout(onBought: (redemptionId: string) => void) {
  const [id, setId] = useState<string>();
  const [failure, setFailure] = useState<string>();
  const code = useCollection('redemptions').find((row) => row.id === id);

  const { run, busy } = useAction(
    (reward: Reward) => {
      const fresh = newId();
      setId(fresh);
      setFailure(undefined);
      return buy(fresh, reward);
    },
    (message) => {
      haptics.error();
      announce(message);
      setFailure(message);
    },
  );

  const arrive = useEffectEvent((redemptionId: string) => {
    haptics.success();
    onBought(redemptionId);
  });
  const boughtId = code?.id;
  useEffect(() => {
    if (boughtId) arrive(boughtId);
  }, [boughtId]);

  return { run, busy, failure };
}
