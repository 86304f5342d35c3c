import type { Coordinates } from '@yvo/contract';
import { distanceM } from '@yvo/rules';
import { useRoughPosition } from '@/device/location';
import { formatDistance } from '@/lib/format';
import { useMe } from '@/stores/mirror';

/** How far a venue is: from the device with location permission, and from the home area without. */
export function useDistance(venue: Coordinates): string {
  const position = useRoughPosition();
  const me = useMe();
  const home = { lat: me?.homeLat ?? 0, lng: me?.homeLng ?? 0 };
  return formatDistance(distanceM(position ?? home, venue));
}
