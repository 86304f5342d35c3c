import { Image } from 'react-native';
import type { CachedImageProps } from './CachedImage';

/** The browser's own cache does the keeping, which spares the first screen expo-image. */
export function CachedImage({ uri, contentFit, style }: CachedImageProps) {
  return <Image source={{ uri }} resizeMode={contentFit} style={style} />;
}
