import { Image } from 'expo-image';
import type { ImageStyle, StyleProp } from 'react-native';

export interface CachedImageProps {
  uri: string;
  /** `contain` shows all of it. */
  contentFit?: 'cover' | 'contain';
  style: StyleProp<ImageStyle>;
}

/** Kept on disk, so that it still shows offline. */
export function CachedImage({ uri, ...look }: CachedImageProps) {
  return <Image source={uri} recyclingKey={uri} {...look} />;
}
