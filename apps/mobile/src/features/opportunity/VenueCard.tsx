import type { Opportunity } from '@yvo/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { build } from '@/constants/build';
import { openDirections } from '@/device/directions';
import { VenueMap } from '@/device/VenueMap';
import { toast } from '@/components/ui/toast';
import { useDistance } from './useDistance';

/** The address always shows. The map above it needs a token, and leaves if its tiles fail. */
export function VenueCard({ opportunity }: { opportunity: Opportunity }) {
  const [mapFailed, setMapFailed] = useState(false);
  const distance = useDistance(opportunity);
  return (
    <Card flush>
      {build.mapboxToken && !mapFailed ? (
        <VenueMap
          token={build.mapboxToken}
          at={opportunity}
          onFail={() => setMapFailed(true)}
        />
      ) : null}
      <View style={styles.address}>
        <Row
          icon="map-pin"
          title={opportunity.address}
          subtitle={`${distance} away`}
          actions={
            <IconButton
              icon="navigation"
              label="Get directions"
              onPress={() =>
                openDirections(opportunity).catch(() =>
                  toast.error('This phone has no maps app to open.'),
                )
              }
            />
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  address: { paddingHorizontal: 14, paddingVertical: 2 },
});
