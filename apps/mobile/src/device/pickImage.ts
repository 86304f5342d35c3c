import type { ImageType } from '@yvo/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export interface ImageShape {
  longestSide: number;
  /** PNG keeps a logo's clear background. */
  type: Exclude<ImageType, 'image/webp'>;
}

/** Null if nothing is chosen. Drawing it afresh makes a camera photo small, and drops the position stored in it. */
export async function pickImage({
  longestSide,
  type,
}: ImageShape): Promise<ArrayBuffer | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const [picked] = assets ?? [];
  if (!picked) return null;

  const side = picked.width >= picked.height ? 'width' : 'height';
  const image = await ImageManipulator.manipulate(picked.uri)
    .resize({ [side]: Math.min(picked[side] || longestSide, longestSide) })
    .renderAsync();
  const { base64 = '' } = await image.saveAsync({
    base64: true,
    compress: 0.8,
    format: type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG,
  });
  return Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer;
}
