import type { Reward } from '@yvo/contract';
import { redeemRefusal } from '@yvo/rules';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { goalText } from './goal';

interface Props {
  goal: Reward;
  balance: number;
  center?: boolean;
}

export function GoalProgress({ goal, balance, center }: Props) {
  const inReach = redeemRefusal(goal, balance) === null;
  return (
    <Stack gap="sm">
      <ProgressBar
        label="Saved for your goal"
        value={balance / goal.cost}
        accent={inReach ? 'green' : 'amber'}
      />
      <Text
        variant="small"
        color={inReach ? 'green' : 'secondary'}
        center={center}
      >
        {goalText(goal, balance)}
      </Text>
    </Stack>
  );
}
