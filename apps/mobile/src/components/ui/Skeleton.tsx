import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors, radii } from '@/constants/tokens';
import { rowStyles } from './Row';
import { Stack } from './Stack';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A block that stands where something is loading. `style` gives it a size. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const still = useReducedMotion();
  return <Animated.View style={[styles.block, style, !still && PULSE]} />;
}

export function SkeletonRows({ count = 5 }: { count?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={rowStyles.row}>
          <Skeleton style={styles.tile} />
          <Stack gap="sm" grow>
            <Skeleton style={styles.title} />
            <Skeleton style={styles.subtitle} />
          </Stack>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.tile, backgroundColor: colors.raised },
  tile: { width: 40, height: 40 },
  title: { width: '60%', height: 12 },
  subtitle: { width: '35%', height: 10 },
});
