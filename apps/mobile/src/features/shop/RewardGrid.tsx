import type { Me, Reward } from '@yvo/contract';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { listRewards } from '@/api/shop';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { MoreRows } from '@/components/ui/MoreRows';
import { Skeleton } from '@/components/ui/Skeleton';
import { Inline } from '@/components/ui/Stack';
import { radii, space } from '@/constants/tokens';
import { useFontScale } from '@/device/textSize';
import { UntilLoaded } from '@/features/shell/UntilLoaded';
import { refresh } from '@/sync/pull';
import { useOlderPages } from '@/sync/useOlderPages';
import { RewardCard } from './RewardCard';

const NARROWEST_PAIR = 280;

const reload = () => refresh('rewards', 'me');

/** Cards stand side by side in one list row, so that they share a height. */
function inRows(rewards: readonly Reward[], perRow: number): Reward[][] {
  return Array.from({ length: Math.ceil(rewards.length / perRow) }, (_, row) =>
    rewards.slice(row * perRow, (row + 1) * perRow),
  );
}

export function RewardGrid({
  me,
  onChoose,
}: {
  me: Me;
  onChoose: (rewardId: string) => void;
}) {
  const pages = useOlderPages('rewards', listRewards);
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const perRow = width / fontScale < NARROWEST_PAIR ? 1 : 2;
  return (
    <List
      data={inRows(pages.rows, perRow)}
      keyExtractor={([first]) => first?.id ?? ''}
      renderItem={({ item: rewards }) => (
        <Inline gap="md" style={styles.row}>
          {rewards.map((reward, column) => (
            <View key={column} style={styles.cell}>
              <RewardCard
                reward={reward}
                balance={me.balance}
                isGoal={reward.id === me.goalRewardId}
                onPress={() => onChoose(reward.id)}
              />
            </View>
          ))}
          {rewards.length < perRow && <View style={styles.cell} />}
        </Inline>
      )}
      empty={
        <UntilLoaded name="rewards" skeleton={<SkeletonCards />}>
          <EmptyState
            icon="gift"
            title="No rewards yet"
            message="Partners are stocking the shop. Your chips will keep."
            action={{
              label: 'Check again',
              variant: 'secondary',
              onPress: reload,
            }}
          />
        </UntilLoaded>
      }
      onRefresh={reload}
      onEndReached={pages.loadMore}
      ListFooterComponent={<MoreRows pages={pages} />}
    />
  );
}

function SkeletonCards() {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {[0, 1].map((row) => (
        <Inline key={row} gap="md" style={styles.row}>
          <Skeleton style={styles.skeleton} />
          <Skeleton style={styles.skeleton} />
        </Inline>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', paddingTop: space.md },
  cell: { flex: 1 },
  skeleton: { flex: 1, height: 196, borderRadius: radii.card },
});
