import { links } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { listLedger } from '@/api/shop';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { MoreRows } from '@/components/ui/MoreRows';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Stack } from '@/components/ui/Stack';
import { space } from '@/constants/tokens';
import { PendingCheckInRow } from '@/features/check-in/PendingCheckInRow';
import { usePendingCheckIns } from '@/features/check-in/usePendingCheckIns';
import { UntilLoaded } from '@/features/shell/UntilLoaded';
import { useNow } from '@/stores/clock';
import { refresh } from '@/sync/pull';
import { useOlderPages } from '@/sync/useOlderPages';
import { BalanceCard } from './BalanceCard';
import { GoalSheet } from './GoalSheet';
import { historyRows, isLedgerEntry, type HistoryFilter } from './history';
import { LedgerRow } from './LedgerRow';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'earned', label: 'Earned' },
  { value: 'spent', label: 'Spent' },
] as const;

export function ChipsScreen() {
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const [pickingGoal, setPickingGoal] = useState(false);
  // Each filter pages by itself, so that a few old redemptions are not sought through years of check-ins.
  const all = useOlderPages('ledger', listLedger);
  const earned = useOlderPages('ledger', (cursor) =>
    listLedger(cursor, 'earned'),
  );
  const spent = useOlderPages('ledger', (cursor) =>
    listLedger(cursor, 'spent'),
  );
  const pages = { all, earned, spent }[filter];
  const { checkIns } = usePendingCheckIns();
  const now = useNow(MINUTE_MS);
  const pickGoal = () => setPickingGoal(true);

  return (
    <Screen
      title="My chips"
      scroll={false}
      actions={
        <IconButton icon="flag" label="Change your goal" onPress={pickGoal} />
      }
    >
      <List
        data={historyRows(
          {
            entries: pages.rows,
            unpaid: checkIns,
            hasOlderEntries: pages.hasMore,
          },
          filter,
          now,
        )}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => {
          if (row.type === 'day')
            return <GroupLabel spaced>{row.label}</GroupLabel>;
          return isLedgerEntry(row.item) ? (
            <LedgerRow entry={row.item} />
          ) : (
            <PendingCheckInRow checkIn={row.item} />
          );
        }}
        header={
          <Stack style={styles.header}>
            <BalanceCard onPickGoal={pickGoal} />
            <View style={styles.filters}>
              <SegmentedTabs
                tabs={FILTERS}
                value={filter}
                onChange={setFilter}
              />
            </View>
          </Stack>
        }
        empty={pages.hasMore ? null : <NothingYet filter={filter} />}
        onRefresh={() => refresh('me', 'ledger', 'checkIns', 'rewards')}
        onEndReached={pages.loadMore}
        ListFooterComponent={<MoreRows pages={pages} />}
      />
      <GoalSheet open={pickingGoal} onClose={() => setPickingGoal(false)} />
    </Screen>
  );
}

function NothingYet({ filter }: { filter: HistoryFilter }) {
  return (
    <UntilLoaded name="ledger">
      {filter === 'spent' ? (
        <EmptyState
          icon="gift"
          title="Nothing spent yet"
          message="Chips buy real rewards from partners."
          action={{
            label: 'Open the shop',
            onPress: () => router.dismissTo(links.shop),
          }}
        />
      ) : (
        <EmptyState
          icon="map-pin"
          title="No chips yet"
          message="Go to an opportunity and check in to earn your first."
          action={{
            label: 'Find something to do',
            onPress: () => router.dismissTo(links.discover),
          }}
        />
      )}
    </UntilLoaded>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xs },
  filters: { marginHorizontal: -space.gutter },
});
