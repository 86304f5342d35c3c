import type { Coordinates } from '@yvo/contract';
import { Linking, Platform } from 'react-native';

/** Hands a venue to the device's own maps app. The member's position is not sent. */
export const openDirections = ({ lat, lng }: Coordinates) =>
  Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
      android: `geo:${lat},${lng}?q=${lat},${lng}`,
      default: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}&zoom=16`,
    }),
  );
