import type { Me, Reward } from '@yvo/contract';

/** The reward worth naming after earning: the goal, else the best one just unlocked, else the next one up. */
export function rewardToMention(
  rewards: readonly Reward[],
  { balance, goalRewardId }: Pick<Me, 'balance' | 'goalRewardId'>,
  earned: number,
): Reward | undefined {
  const onSale = rewards
    .filter(({ status, stock }) => status === 'live' && stock > 0)
    .sort((one, other) => one.cost - other.cost);
  const best = onSale.filter(({ cost }) => cost <= balance).at(-1);
  const goal = onSale.find(({ id }) => id === goalRewardId);
  if (goal && goal.cost <= balance) return goal;
  if (best && best.cost > balance - earned) return best;
  return goal ?? onSale.find(({ cost }) => cost > balance) ?? best;
}
