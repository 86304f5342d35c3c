import { links, type Opportunity } from '@yvo/contract';
import { byStart, MINUTE_MS } from '@yvo/rules';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAttended } from '@/api/calendar';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { space } from '@/constants/tokens';
import { useCheckedInIds } from '@/features/check-in/usePendingCheckIns';
import { PushPrompt } from '@/features/notifications/PushPrompt';
import {
  OpportunityList,
  type Section,
} from '@/features/opportunity/OpportunityList';
import { setInterest } from '@/features/opportunity/setInterest';
import { TabScreen } from '@/features/shell/TabScreen';
import { dayNumber, formatDate, formatDay } from '@/lib/format';
import { useNow } from '@/stores/clock';
import { useLoaded, useLoadFailed } from '@/stores/mirror';
import { useOpportunities } from '@/stores/opportunities';
import { refresh } from '@/sync/pull';
import { useOlderPages } from '@/sync/useOlderPages';
import { MonthGrid } from './MonthGrid';
import {
  dateOf,
  daysOf,
  monthFrom,
  selectCalendar,
  type Day,
} from './selectors';

const VIEWS = [
  { value: 'list', label: 'List' },
  { value: 'month', label: 'Month' },
] as const;

function offerUndo({ id, title }: Opportunity) {
  toast.info(`Removed ${title}`, {
    description: 'Tap here to put it back.',
    onPress: () => void setInterest(id, true),
  });
}

/** The mirror's entries, and the older check-ins that have been paged in. */
function useCalendar(now: number) {
  const held = useOpportunities();
  const { rows, ...paging } = useOlderPages('opportunities', getAttended);
  const heldIds = new Set(held.map(({ id }) => id));
  const older = rows.filter((row) => row.checkedIn && !heldIds.has(row.id));
  return {
    ...selectCalendar([...held, ...older], now, useCheckedInIds()),
    paging,
  };
}

type ViewProps = ReturnType<typeof useCalendar> & { now: number };

export function CalendarScreen() {
  const [view, setView] = useState<'list' | 'month'>('list');
  const now = useNow(MINUTE_MS);
  const calendar = useCalendar(now);
  const Chosen = view === 'list' ? Agenda : Month;
  return (
    <TabScreen title="Calendar">
      <SegmentedTabs tabs={VIEWS} value={view} onChange={setView} />
      <Chosen {...calendar} now={now} />
    </TabScreen>
  );
}

function Agenda({ upcoming, past, paging, now }: ViewProps) {
  const loaded = useLoaded('opportunities');
  const failed = useLoadFailed('opportunities');
  const byDay = new Map<string, Opportunity[]>();
  for (const row of upcoming) {
    const label = formatDay(
      Math.max(Date.parse(row.startAt), now),
      now,
      row.timeZone,
    );
    byDay.set(label, [...(byDay.get(label) ?? []), row]);
  }
  const days = [...byDay].map(([label, rows]): Section => ({ label, rows }));

  return (
    <OpportunityList
      sections={[...days, { label: 'Past', rows: past }]}
      header={
        upcoming.length > 0 ? (
          <View style={styles.prompt}>
            <PushPrompt />
          </View>
        ) : null
      }
      loadingMore={paging.loading}
      onEndReached={paging.loadMore}
      onRemoved={offerUndo}
      empty={
        loaded ? (
          <EmptyState
            icon="calendar"
            title="Nothing planned yet"
            message="Swipe right on something you like, and it lands here."
            action={{
              label: 'Find something to do',
              onPress: () => router.navigate(links.discover),
            }}
          />
        ) : failed ? (
          <ErrorState
            message="Your calendar isn't saved on this phone yet. Connect, then try again."
            onRetry={() => refresh('opportunities')}
          />
        ) : (
          <SkeletonRows />
        )
      }
    />
  );
}

function Month({ upcoming, past, paging, now }: ViewProps) {
  const today = dayNumber(now);
  const [chosen, setChosen] = useState(today);
  const entries = [...past, ...upcoming]
    .sort(byStart)
    .map((row) => ({ row, ...daysOf(row) }));
  const entriesOn = (day: Day) =>
    entries
      .filter(({ first, last }) => first <= day && day <= last)
      .map(({ row }) => row);
  const date = formatDate(dateOf(chosen), 'UTC');

  const { hasMore, loading, failed, loadMore } = paging;
  const oldestKnown = entries.find(({ row }) => row.checkedIn)?.first ?? today;
  const incomplete = hasMore && oldestKnown >= monthFrom(chosen);
  useEffect(() => {
    if (incomplete && !loading && !failed) void loadMore();
  }, [incomplete, loading, failed, loadMore]);

  return (
    <OpportunityList
      sections={[{ label: date, rows: entriesOn(chosen) }]}
      header={
        <MonthGrid
          chosen={chosen}
          today={today}
          entriesOn={entriesOn}
          onChoose={setChosen}
        />
      }
      loadingMore={loading}
      onRemoved={offerUndo}
      empty={
        <Text color="muted" center style={styles.freeDay}>
          {incomplete && failed
            ? 'Connect to see this far back.'
            : `Nothing on ${date}.`}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  prompt: { paddingTop: space.sm },
  freeDay: { paddingVertical: space.xl },
});
