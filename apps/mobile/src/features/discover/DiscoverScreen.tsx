import { useEffect, useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/features/shell/TabScreen';
import { useDebounced } from '@/lib/useDebounced';
import { setView } from '@/sync/pull';
import { CardStack } from './CardStack';
import { countChoices } from './filters';
import { FilterSheet } from './FilterSheet';
import { SearchList } from './SearchList';
import { selectMatches, selectStack } from './selectors';
import { useFilter } from './useFilter';

export function DiscoverScreen() {
  const [listing, setListing] = useState(false);
  const [filtering, setFiltering] = useState(false);
  const [text, setText] = useState('');
  const chosen = useFilter();
  const filter = listing && text ? { ...chosen, text } : chosen;
  const choices = countChoices(chosen);

  // The mirror answers at once. The server then adds matches from beyond what the mirror held.
  const settled = useDebounced(filter);
  useEffect(() => {
    void setView({
      filter: Object.keys(settled).length > 0 ? settled : undefined,
    });
  }, [settled]);

  return (
    <TabScreen
      title="Discover"
      actions={
        <>
          <IconButton
            icon={listing ? 'layers' : 'search'}
            label={listing ? 'Show as cards' : 'Search in a list'}
            onPress={() => setListing(!listing)}
          />
          <IconButton
            icon="sliders"
            label={choices > 0 ? `Filters, ${choices} on` : 'Filters'}
            count={choices}
            onPress={() => setFiltering(true)}
          />
        </>
      }
    >
      {listing ? (
        <SearchList filter={filter} onSearch={setText} />
      ) : (
        <CardStack filter={filter} onShowList={() => setListing(true)} />
      )}
      <FilterSheet
        open={filtering}
        filter={filter}
        select={listing ? selectMatches : selectStack}
        onClose={() => setFiltering(false)}
      />
    </TabScreen>
  );
}
