import { CachedImage, type CachedImageProps } from '@/device/CachedImage';
import { serverOrigin } from '@/device/serverOrigin';

interface Props extends Omit<CachedImageProps, 'uri'> {
  /** A path on our own server, such as a `logoUrl`, or the `data:` URI of an image that is not public yet. */
  path: string;
}

/** An uploaded image. It is decoration: the text beside it names the thing. */
export function Picture({ path, ...look }: Props) {
  const uri = path.startsWith('data:') ? path : serverOrigin + path;
  return <CachedImage uri={uri} {...look} />;
}
