import { Image, type ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';
import { serverOrigin } from '@/device/serverOrigin';

interface Props {
  /** A path on our own server, such as a `logoUrl`, or the `data:` URI of an image that is not public yet. */
  path: string;
  /** `contain` shows all of it. */
  contentFit?: 'cover' | 'contain';
  style: StyleProp<ImageStyle>;
}

/** An uploaded image. It is decoration: the text beside it names the thing. */
export function Picture({ path, contentFit, style }: Props) {
  return (
    <Image
      source={path.startsWith('data:') ? path : serverOrigin + path}
      contentFit={contentFit}
      recyclingKey={path}
      alt=""
      accessibilityLabel=""
      draggable={false}
      style={style}
    />
  );
}
