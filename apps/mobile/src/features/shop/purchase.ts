import type { Redemption, Reward } from '@yvo/contract';
import { create } from 'zustand';
import { ApiFailure } from '@/api/client';
import { postRedemption, settleRedemption } from '@/api/shop';
import { readSaved, save, useSaved, type SavedValue } from '@/stores/saved';
import { patchCollection, refresh } from '@/sync/pull';

export interface Purchase {
  id: string;
  title: string;
}

/** Saved before its request is sent, and kept until the server has said what became of it. It is never sent again. */
const UNSETTLED: SavedValue<Purchase | null> = {
  key: 'unsettledPurchase',
  initial: null,
};

const useWaitingFor = create<string | null>(() => null);

/** The purchase whose reply was lost, or whose app was closed before the reply came. */
export function useUnsettledPurchase(): Purchase | null {
  const purchase = useSaved(UNSETTLED);
  return useWaitingFor() === purchase?.id ? null : purchase;
}

/** False if this is old news: it was concluded already, or another account has signed in since. */
function conclude(id: string, redemption: Redemption | null): boolean {
  if (readSaved(UNSETTLED)?.id !== id) return false;
  if (redemption)
    patchCollection('redemptions', (rows) =>
      rows.some((row) => row.id === id) ? rows : [redemption, ...rows],
    );
  // If this is not stored, the next start only asks the server once more.
  save(UNSETTLED, null).catch(() => undefined);
  void refresh('me', 'ledger', 'rewards', 'redemptions');
  return true;
}

/** Asks what became of a purchase, which also stops it if it is still on its way. Undefined when there is nothing new to tell. */
export async function settle({
  id,
}: Purchase): Promise<'bought' | 'not_bought' | undefined> {
  const answer = await settleRedemption(id).catch(() => undefined);
  if (!answer || !conclude(id, answer.redemption)) return undefined;
  return answer.redemption ? 'bought' : 'not_bought';
}

async function send(purchase: Purchase, reward: Reward): Promise<void> {
  const { id } = purchase;
  await save(UNSETTLED, purchase).catch(() => {
    conclude(id, null);
    throw new Error('This phone is out of space. Free some, then try again.');
  });
  try {
    conclude(
      id,
      await postRedemption({ id, rewardId: reward.id, cost: reward.cost }),
    );
  } catch (failure) {
    if (failure instanceof ApiFailure && failure.kind === 'refused') {
      conclude(id, null);
      throw failure;
    }
    if ((await settle(purchase)) === 'not_bought')
      throw new Error("That didn't go through. Try again.");
  }
}

/** The code arrives in the mirror under `id`. It throws only when it is certain that no chips were spent. */
export async function buy(id: string, reward: Reward): Promise<void> {
  if (readSaved(UNSETTLED))
    throw new Error('We are still checking your last reward.');
  useWaitingFor.setState(id, true);
  await send({ id, title: reward.title }, reward).finally(() =>
    useWaitingFor.setState(null, true),
  );
}
