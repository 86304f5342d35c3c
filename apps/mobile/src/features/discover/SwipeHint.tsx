import type { SwipeDirection } from '@yvo/contract';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { sideOf } from './swipePhysics';

const LOOKS = {
  pass: { words: 'Swipe\nto pass', icon: 'arrow-left', ink: 'red' },
  interest: { words: 'Swipe\nto save', icon: 'arrow-right', ink: 'amber' },
} as const;

const nudge = (direction: SwipeDirection) =>
  ({
    animationName: {
      '0%': { transform: [{ translateX: 0 }] },
      '50%': { transform: [{ translateX: 8 * sideOf(direction) }] },
      '100%': { transform: [{ translateX: 0 }] },
    },
    animationDuration: 1200,
    animationDelay: 500,
    animationIterationCount: 4,
    animationTimingFunction: 'ease-in-out',
  }) as const;

/** Fills the room beside a button until the member's first swipe, so it covers nothing and nothing moves when it goes. */
export function SwipeHint({ direction }: { direction: SwipeDirection }) {
  const still = useReducedMotion();
  const { words, icon, ink } = LOOKS[direction];
  return (
    <View style={styles.room}>
      <View style={styles.hint}>
        <Animated.View style={!still && nudge(direction)}>
          <Icon name={icon} size={16} color={ink} />
        </Animated.View>
        <Text
          variant="small"
          color="secondary"
          strong
          center
          maxFontSizeMultiplier={1.2}
        >
          {words}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  hint: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
