import { ApiFailure } from '@/api/client';
import { restockReward } from '@/api/partner';
import { useRetryId } from '@/lib/useRetryId';

/** Restocks once however often it is tried. When the server says that an earlier try went through, the next is a new restock. */
export function useRestock() {
  const id = useRetryId();
  async function send(rewardId: string, quantity: number): Promise<void> {
    try {
      await restockReward(rewardId, { id: id.take(), quantity });
      id.renew();
    } catch (failure) {
      if (failure instanceof ApiFailure && failure.code === 'id_in_use')
        id.renew();
      throw failure;
    }
  }
  return { send, startAfresh: id.renew };
}
