import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import type { IconName } from '@/constants/icons';
import { accents, colors, type Accent } from '@/constants/tokens';
import { hashText } from '@/lib/hash';
import { Icon } from './Icon';

interface Props {
  /** Varies where the rings sit. */
  id: string;
  accent: Accent;
  icon: IconName;
  /** The rings grow with it: about 84 on a deck card, 44 on a shop card. */
  iconSize?: number;
  /** Gives it a height, or `flex`. */
  style?: StyleProp<ViewStyle>;
  /** Drawn on top, such as the chip value. */
  children?: ReactNode;
}

const RINGS = [0, 1, 2, 3, 4, 5];

/** The drawing that stands in for a photo. */
export function Cover({ id, accent, icon, iconSize = 84, ...view }: Props) {
  const gradient = `cover${useId().replace(/\W/g, '')}`;
  const seed = hashText(id);
  const x = `${64 + (seed % 13)}%` as const;
  const y = `${47 + ((seed >>> 8) % 10)}%` as const;
  const spacing = 0.34 + ((seed >>> 16) % 5) * 0.03;
  const corner = -iconSize / 2;
  return (
    <View style={[styles.cover, view.style]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradient} x1="0" y1="0" x2="0.8" y2="1">
              <Stop offset="0" stopColor={accents[accent]} stopOpacity={0.62} />
              <Stop offset="1" stopColor={accents[accent]} stopOpacity={0.14} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradient})`} />
          {RINGS.map((ring) => (
            <Circle
              key={ring}
              cx={x}
              cy={y}
              r={iconSize * (0.85 + ring * spacing)}
              fill="none"
              stroke={colors.white}
              strokeOpacity={0.16 - ring * 0.022}
            />
          ))}
        </Svg>
        <View
          style={[
            styles.icon,
            { left: x, top: y, marginLeft: corner, marginTop: corner },
          ]}
        >
          <Icon name={icon} size={iconSize} />
        </View>
      </View>
      {view.children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', backgroundColor: colors.card },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  icon: { position: 'absolute' },
});
