import type { DiscoverFilter } from '@yvo/contract';
import { compareText, LATE_ARRIVAL_MS, MINUTE_MS } from '@yvo/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { space } from '@/constants/tokens';
import { OpportunityList } from '@/features/opportunity/OpportunityList';
import { phaseOf } from '@/features/opportunity/standing';
import { useNow } from '@/stores/clock';
import { useLoaded, useLoadFailed, useMe } from '@/stores/mirror';
import { useOpportunities } from '@/stores/opportunities';
import { FilteredOut, NothingSaved, SeenEverything } from './emptyStates';
import { selectMatches } from './selectors';

const LONGEST_SEARCH = 80;
const SHELVES = [
  { value: 'ahead', label: 'Now and next' },
  { value: 'ended', label: 'Ended' },
] as const;

interface Props {
  filter: DiscoverFilter;
  onSearch: (text: string) => void;
}

/** The stack as a list, with what is on now and what was swiped, so that a pass can be reversed. */
export function SearchList({ filter, onSearch }: Props) {
  const rows = useOpportunities();
  const me = useMe();
  const now = useNow(MINUTE_MS);
  const loaded = useLoaded('opportunities');
  const failed = useLoadFailed('opportunities');
  const { text = '', ...unsearched } = filter;
  const matches = selectMatches(rows, me, filter, now);
  const missed = selectMatches(rows, me, filter, now - LATE_ARRIVAL_MS)
    .filter((row) => phaseOf(row, now) === 'over' && !row.checkedIn)
    .sort((a, b) => compareText(b.endAt, a.endAt));
  const [shelf, setShelf] = useState<'ahead' | 'ended'>('ahead');
  const hasBoth = matches.length > 0 && missed.length > 0;
  const showsEnded = hasBoth ? shelf === 'ended' : missed.length > 0;
  const inPhase = (phase: ReturnType<typeof phaseOf>) =>
    matches.filter((row) => phaseOf(row, now) === phase);
  const anyMatch = (wider: DiscoverFilter) =>
    selectMatches(rows, me, wider, now).length > 0;

  function whyEmpty() {
    if (!loaded) return failed ? <NothingSaved /> : <SkeletonRows />;
    if (text && anyMatch(unsearched) && !anyMatch({ text }))
      return (
        <EmptyState
          icon="search"
          title="Nothing found"
          message="Check the spelling, or try fewer words."
          action={{ label: 'Clear search', onPress: () => onSearch('') }}
        />
      );
    return anyMatch({}) ? <FilteredOut /> : <SeenEverything />;
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search opportunities"
          value={text}
          maxLength={LONGEST_SEARCH}
          onChangeText={onSearch}
        />
      </View>
      {hasBoth && (
        <SegmentedTabs tabs={SHELVES} value={shelf} onChange={setShelf} />
      )}
      <OpportunityList
        // So that each shelf opens at its top.
        key={String(showsEnded)}
        sections={
          showsEnded
            ? [{ label: 'Ended. Were you there?', rows: missed }]
            : [
                { label: 'On now', rows: inPhase('onNow') },
                { label: 'Coming up', rows: inPhase('upcoming') },
              ]
        }
        empty={whyEmpty()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
