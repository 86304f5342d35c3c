import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radii, space } from '@/constants/tokens';

const SWAY = {
  animationName: {
    '0%': { transform: [{ translateX: 0 }] },
    '25%': { transform: [{ translateX: 12 }] },
    '75%': { transform: [{ translateX: -12 }] },
    '100%': { transform: [{ translateX: 0 }] },
  },
  animationDuration: 1600,
  animationDelay: 500,
  animationIterationCount: 3,
  animationTimingFunction: 'ease-in-out',
} as const;

/** Sits above the buttons until the member's first swipe. */
export function SwipeHint() {
  const still = useReducedMotion();
  return (
    <View style={styles.place}>
      <Animated.View style={[styles.hint, !still && SWAY]}>
        <Inline>
          <Icon name="arrow-left" size={14} color="red" />
          <Text
            variant="small"
            strong
            center
            maxFontSizeMultiplier={1.3}
            style={styles.words}
          >
            Swipe left to pass, right to save
          </Text>
          <Icon name="arrow-right" size={14} color="amber" />
        </Inline>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -space.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hint: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.raised,
  },
  words: { flexShrink: 1 },
});
