import type { Place } from '@yvo/contract';
import { useState } from 'react';
import { searchPlaces } from '@/api/account';
import { FieldMessage } from '@/components/ui/FieldFrame';
import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useServerInfo } from '@/features/account/useServerInfo';
import { useDebounced } from '@/lib/useDebounced';
import { useRemote } from '@/lib/useRemote';

interface Props {
  error?: string;
  onChoose: (place: Place) => void;
}

const SHORTEST_SEARCH = 2;
const SHOWN = 6;

export function PlaceSearch({ error, onChoose }: Props) {
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim());
  const searching = query.length >= SHORTEST_SEARCH;
  const found = useRemote(searching ? query : null, () =>
    searchPlaces(query, SHOWN),
  );
  const demoTown = useServerInfo()?.demo?.town;

  const rowFor = (place: Place) => (
    <Row
      key={`${place.name} ${place.lat} ${place.lng}`}
      icon="map-pin"
      title={place.name}
      subtitle={[place.region, place.country].filter(Boolean).join(', ')}
      onPress={() => onChoose(place)}
    />
  );

  return (
    <Stack>
      <SearchField
        label="Town or city"
        brief="Town or city"
        value={typed}
        maxLength={80}
        onChangeText={setTyped}
      />
      <FieldMessage error={error} />
      {!searching && demoTown && (
        <Group label="Where the demo is set">{rowFor(demoTown)}</Group>
      )}
      {found.loading && <SkeletonRows count={3} />}
      {found.error && (
        <Notice
          accent="red"
          message={found.error}
          action={{
            label: 'Try again',
            variant: 'secondary',
            onPress: found.reload,
          }}
        />
      )}
      {found.data?.length === 0 && (
        <Text role="status" color="secondary">
          No town has that name. Check the spelling, or try a bigger town
          nearby.
        </Text>
      )}
      {found.data && found.data.length > 0 && (
        <Group note="Place names from GeoNames.">
          {found.data.map(rowFor)}
        </Group>
      )}
    </Stack>
  );
}
