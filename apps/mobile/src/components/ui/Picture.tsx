import { Image, type ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';
import { serverOrigin } from '@/device/serverOrigin';

interface Props {
  /** A path on our own server, such as a `logoUrl`, or the `data:` URI of an image that is not public yet. */
  path: string;
  style: StyleProp<ImageStyle>;
}

/** An uploaded image. It is decoration: the text beside it names the thing. */
export function Picture({ path, style }: Props) {
  return (
    <Image
      source={path.startsWith('data:') ? path : serverOrigin + path}
      recyclingKey={path}
      alt=""
      accessibilityLabel=""
      draggable={false}
      style={style}
    />
  );
}
