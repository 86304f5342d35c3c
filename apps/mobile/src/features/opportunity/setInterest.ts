import type { SwipeDirection } from '@yvo/contract';
import { toast } from '@/components/ui/toast';
import { failureMessage } from '@/lib/failure';
import { enqueue } from '@/sync/outbox';

/** Saves a swipe, or with null takes it back, offline too. A failure is shown, and resolves to false. */
export function saveSwipe(
  opportunityId: string,
  direction: SwipeDirection | null,
): Promise<boolean> {
  return enqueue(
    direction
      ? { kind: 'swipe', opportunityId, direction }
      : { kind: 'unswipe', opportunityId },
  ).then(
    () => true,
    (failure: unknown) => {
      toast.error(failureMessage(failure));
      return false;
    },
  );
}

export const setInterest = (opportunityId: string, on: boolean) =>
  saveSwipe(opportunityId, on ? 'interest' : null);
