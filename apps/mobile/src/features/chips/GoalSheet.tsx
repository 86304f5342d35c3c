import { links, type Reward } from '@yvo/contract';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChipAmount } from '@/components/ui/ChipAmount';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RewardTile } from '@/features/shop/RewardTile';
import { formatNumber } from '@/lib/format';
import { useOnline } from '@/stores/connection';
import { useCollection, useMe } from '@/stores/mirror';
import { useSetGoal } from './goal';

const MOST_OFFERED = 8;

export function GoalSheet({
  open,
  onClose,
}: {
  open: boolean;
  onClose: () => void;
}) {
  const { balance = 0, goalRewardId } = useMe() ?? {};
  const online = useOnline();
  const goal = useSetGoal();
  const offered = useCollection('rewards')
    .filter(
      ({ id, cost, stock }) =>
        cost > balance && stock > 0 && id !== goalRewardId,
    )
    .slice(0, MOST_OFFERED);

  async function choose(reward: Reward | null) {
    if (await goal.run(reward)) onClose();
  }

  return (
    <Sheet open={open} title="Pick a goal" locked={goal.busy} onClose={onClose}>
      <Text color="secondary">
        {offered.length > 0
          ? 'Choose a reward to save for. Your chips stay yours to spend.'
          : 'There is nothing more to save up for right now.'}
      </Text>
      {!online && (
        <Notice icon="wifi-off" message="Connect to change your goal." />
      )}
      <View>
        {offered.map((reward) => (
          <Row
            key={reward.id}
            left={
              <RewardTile title={reward.title} imageUrl={reward.imageUrl} />
            }
            title={reward.title}
            subtitle={`${reward.partner.name}, ${formatNumber(reward.cost - balance)} to go`}
            right={<ChipAmount amount={reward.cost} />}
            onPress={() => choose(reward)}
          />
        ))}
      </View>
      <Stack gap="xs">
        <Button
          label="See the whole shop"
          variant="secondary"
          onPress={() => router.dismissTo(links.shop)}
        />
        {goalRewardId ? (
          <Button
            label="Remove my goal"
            variant="quiet"
            onPress={() => choose(null)}
          />
        ) : null}
      </Stack>
    </Sheet>
  );
}
