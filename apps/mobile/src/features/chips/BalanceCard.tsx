import { links } from '@yvo/contract';
import { redeemRefusal } from '@yvo/rules';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Coin } from '@/components/ui/Coin';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { durations, space } from '@/constants/tokens';
import { formatNumber, plural } from '@/lib/format';
import { GoalProgress } from './GoalProgress';
import { useChips } from './useChips';

const FLIP = {
  animationName: {
    from: { transform: [{ scaleX: -1 }] },
    to: { transform: [{ scaleX: 1 }] },
  },
  animationDuration: durations.slow,
} as const;

export function BalanceCard({ onPickGoal }: { onPickGoal: () => void }) {
  const { balance, pendingText, goal } = useChips();
  const still = useReducedMotion();
  return (
    <Card accent="amber" style={styles.card}>
      <Stack gap="xs" center>
        {/* The key flips the coin again whenever the balance moves. */}
        <Animated.View key={balance} style={!still && FLIP}>
          <Coin size={48} />
        </Animated.View>
        <Stack
          accessible
          role="group"
          aria-label={`Balance: ${plural(balance, 'chip')}`}
          aria-live="polite"
        >
          <Text variant="hero" color="amber" maxFontSizeMultiplier={1.4}>
            {formatNumber(balance)}
          </Text>
        </Stack>
        {pendingText && <Text color="secondary">{pendingText}</Text>}
      </Stack>
      {goal ? (
        <GoalProgress goal={goal} balance={balance} center />
      ) : (
        <Button
          small
          variant="secondary"
          icon="flag"
          label="Pick a goal"
          onPress={onPickGoal}
        />
      )}
      {goal && redeemRefusal(goal, balance) === null && (
        <Button
          small
          label="Redeem it"
          onPress={() => router.dismissTo(links.reward(goal.id))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gutter, gap: space.md },
});
