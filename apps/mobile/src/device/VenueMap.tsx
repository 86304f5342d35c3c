import { isRunningInExpoGo } from 'expo';
import { lazy, Suspense } from 'react';
import type { VenueMapProps } from './venueMapProps';

const MapboxPin = lazy(() => import('./MapboxPin'));

/** Loads Mapbox on first use. Expo Go lacks its native half, and would crash on the import. */
export function VenueMap(props: VenueMapProps) {
  if (isRunningInExpoGo()) return null;
  return (
    <Suspense>
      <MapboxPin {...props} />
    </Suspense>
  );
}
