import type { DiscoverFilter } from '@yvo/contract';
import { CARDS_KEPT_OFFLINE, MINUTE_MS } from '@yvo/rules';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii } from '@/constants/tokens';
import { useNow } from '@/stores/clock';
import { useOnline } from '@/stores/connection';
import { useLoaded, useLoadFailed, useMe } from '@/stores/mirror';
import { useOpportunities } from '@/stores/opportunities';
import { FilteredOut, NothingSaved, SeenEverything } from './emptyStates';
import { countChoices } from './filters';
import { selectMatches, selectStack } from './selectors';

interface Props {
  filter: DiscoverFilter;
  onShowList: () => void;
}

export function EmptyStack(props: Props) {
  const loaded = useLoaded('opportunities');
  const failed = useLoadFailed('opportunities');
  if (!loaded && !failed)
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Loading"
        style={styles.fill}
      >
        <Skeleton style={styles.card} />
      </View>
    );
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {loaded ? <NoCardsLeft {...props} /> : <NothingSaved />}
    </ScrollView>
  );
}

function NoCardsLeft({ filter, onShowList }: Props) {
  const rows = useOpportunities();
  const me = useMe();
  const now = useNow(MINUTE_MS);
  const online = useOnline();

  if (countChoices(filter) > 0 && selectStack(rows, me, {}, now).length > 0)
    return <FilteredOut />;

  const seen = selectMatches(rows, me, filter, now).length;
  if (!online && seen >= CARDS_KEPT_OFFLINE)
    return (
      <EmptyState
        icon="wifi-off"
        title="That's every saved card"
        message="Connect to get more. Your swipes are safe on this phone."
      />
    );

  return <SeenEverything onLookAgain={seen > 0 ? onShowList : undefined} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { flex: 1, borderRadius: radii.deckCard },
  content: { flexGrow: 1 },
});
