import { IconTile } from '@/components/ui/IconTile';
import { Picture } from '@/components/ui/Picture';
import { radii } from '@/constants/tokens';
import { View, StyleSheet } from 'react-native';
import { rewardLook } from './rewardLook';

interface Props {
  title: string;
  imageUrl?: string | null;
  size?: number;
}

/** A reward's small picture. The icon beneath shows while that loads, and offline. */
export function RewardTile({ title, imageUrl, size }: Props) {
  return (
    <View>
      <IconTile {...rewardLook(title)} size={size} />
      {imageUrl ? <Picture path={imageUrl} style={styles.picture} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', inset: 0, borderRadius: radii.tile },
});
