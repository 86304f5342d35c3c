import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, sizes, space } from '@/constants/tokens';
import {
  MAP_HEIGHT,
  MAP_STYLE,
  MAP_ZOOM,
  type VenueMapProps,
} from './venueMapProps';

/** One image from Mapbox. Its browser library is large, and reports each map that it draws with no way to stop it. */
export function VenueMap({ token, at, onFail }: VenueMapProps) {
  const window = useWindowDimensions();
  // The image is drawn to size, since cropping would cut off Mapbox's credit.
  const width =
    Math.round(Math.min(window.width, sizes.column)) - 2 * space.gutter;
  const point = `${at.lng},${at.lat}`;
  const pin = `pin-l+${colors.amber.slice(1)}(${point})`;
  return (
    <Image
      source={`https://api.mapbox.com/styles/v1/${MAP_STYLE}/static/${pin}/${point},${MAP_ZOOM}/${width}x${MAP_HEIGHT}@2x?access_token=${token}`}
      accessibilityLabel="Map with a pin at the venue"
      onError={onFail}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: MAP_HEIGHT } });
