import type { DiscoverFilter } from '@yvo/contract';
import { compareText, LATE_ARRIVAL_MS, MINUTE_MS } from '@yvo/rules';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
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
      <OpportunityList
        sections={[
          {
            label: 'On now',
            rows: matches.filter((row) => phaseOf(row, now) === 'onNow'),
          },
          {
            label: 'Coming up',
            rows: matches.filter((row) => phaseOf(row, now) === 'upcoming'),
          },
          { label: 'Ended. Were you there?', rows: missed },
        ]}
        empty={whyEmpty()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
