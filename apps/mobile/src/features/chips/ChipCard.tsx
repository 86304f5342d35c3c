import { links } from '@yvo/contract';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Coin } from '@/components/ui/Coin';
import { Icon } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { formatNumber, plural } from '@/lib/format';
import { goalText } from './goal';
import { GoalProgress } from './GoalProgress';
import { useChips } from './useChips';

/** The balance at a glance. It opens My chips. */
export function ChipCard() {
  const { balance, pendingText, goal } = useChips();
  const spoken = [
    plural(balance, 'chip'),
    pendingText,
    goal && goalText(goal, balance),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Card
      accent="amber"
      label={`My chips: ${spoken}`}
      onPress={() => router.push(links.chips)}
      style={styles.card}
    >
      <Inline gap="md">
        <Coin size={44} />
        <Stack gap="xs" grow>
          <Text variant="label" color="secondary">
            My chips
          </Text>
          <Inline wrap>
            <Text variant="title" color="amber">
              {formatNumber(balance)}
            </Text>
            {pendingText && (
              <Text variant="small" color="secondary">
                {pendingText}
              </Text>
            )}
          </Inline>
        </Stack>
        <Icon name="chevron-right" color="amber" />
      </Inline>
      {goal && <GoalProgress goal={goal} balance={balance} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
