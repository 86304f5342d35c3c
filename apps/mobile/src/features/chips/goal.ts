import type { Reward } from '@yvo/contract';
import { toast } from '@/components/ui/toast';
import { saveSettings } from '@/features/account/saveAccount';
import { plural } from '@/lib/format';
import { useAction } from '@/lib/useAction';
import { useCollection, useMe } from '@/stores/mirror';

/** The reward that the member is saving for. */
export function useGoal(): Reward | undefined {
  const id = useMe()?.goalRewardId;
  return useCollection('rewards').find((reward) => reward.id === id);
}

export const useSetGoal = () =>
  useAction(async (reward: Reward | null) => {
    await saveSettings({ goalRewardId: reward?.id ?? null });
    if (reward) toast.success(`${reward.title} is your goal`);
  });

export function goalText(
  { title, status, stock, cost }: Reward,
  balance: number,
): string {
  if (status !== 'live') return `${title} is not in the shop right now`;
  if (stock === 0) return `${title} is sold out for now`;
  return balance < cost
    ? `${plural(cost - balance, 'chip')} to ${title}`
    : `${title} is in reach`;
}
