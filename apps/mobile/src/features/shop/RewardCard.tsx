import type { Reward } from '@yvo/contract';
import { redeemRefusal } from '@yvo/rules';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChipAmount } from '@/components/ui/ChipAmount';
import { Cover } from '@/components/ui/Cover';
import { Picture } from '@/components/ui/Picture';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radii, space, type Ink } from '@/constants/tokens';
import { formatNumber, plural } from '@/lib/format';
import { rewardLook } from './rewardLook';

interface Props {
  reward: Reward;
  /** Without it, the card looks as it does to a member who can afford it. */
  balance?: number;
  isGoal?: boolean;
  onPress?: () => unknown;
}

function standingOf(
  reward: Reward,
  balance: number,
): { text: string; color: Ink } {
  if (reward.status === 'paused') return { text: 'Paused', color: 'muted' };
  const refusal = redeemRefusal({ ...reward, status: 'live' }, balance);
  if (!refusal)
    return { text: `${formatNumber(reward.stock)} left`, color: 'green' };
  return refusal.shortfall
    ? { text: `${formatNumber(refusal.shortfall)} to go`, color: 'secondary' }
    : { text: 'Sold out', color: 'red' };
}

export function RewardCard({
  reward,
  balance = reward.cost,
  isGoal,
  onPress,
}: Props) {
  const { id, title, partner, cost, stock, imageUrl } = reward;
  const standing = standingOf(reward, balance);
  const gone = stock === 0 || reward.status === 'paused';
  const look = rewardLook(title);
  const label = [
    title,
    partner.name,
    plural(cost, 'chip'),
    standing.text,
    isGoal && 'your goal',
  ]
    .filter(Boolean)
    .join(', ');
  const control = onPress ? { onPress, label } : { onPress };
  return (
    <Card flush style={styles.card} {...control}>
      <Cover
        id={id}
        icon={look.icon}
        accent={gone ? 'grey' : look.accent}
        iconSize={44}
        style={styles.cover}
      >
        {imageUrl ? (
          <Picture
            path={imageUrl}
            style={[StyleSheet.absoluteFill, gone && styles.faded]}
          />
        ) : null}
        {isGoal && (
          <View style={styles.goal}>
            <Text variant="label" color="amber" maxFontSizeMultiplier={1.3}>
              Goal
            </Text>
          </View>
        )}
      </Cover>
      <Stack gap="xs" style={styles.body}>
        <Stack gap="xs" style={styles.names}>
          <Text strong numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {partner.name}
          </Text>
        </Stack>
        <Inline gap="xs" between wrap>
          <ChipAmount amount={cost} />
          <Text variant="small" color={standing.color}>
            {standing.text}
          </Text>
        </Inline>
        <View aria-hidden style={styles.progress}>
          {!gone && balance < cost && (
            <ProgressBar thin label="Saved so far" value={balance / cost} />
          )}
        </View>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  cover: { height: 92 },
  faded: { opacity: 0.45 },
  goal: {
    alignSelf: 'flex-start',
    margin: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
  body: { flexGrow: 1, padding: space.md, paddingBottom: space.sm },
  names: { flexGrow: 1, paddingBottom: space.xs },
  progress: { height: 4, marginBottom: space.xs },
});
