import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { radii, tint, type Accent } from '@/constants/tokens';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  accent?: Accent;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, accent = 'amber', size = 40, round }: Props) {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: tint(accent) },
        round && styles.round,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.44)} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  round: { borderRadius: radii.pill },
});
