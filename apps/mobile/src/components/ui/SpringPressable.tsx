import { Animated, Pressable, useAnimatedValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { SpringPressableProps } from './springPress';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.96;
/** Comes to rest in about `durations.fast`, with a slight bounce. */
const SPRING = { stiffness: 1600, damping: 56, useNativeDriver: true };

/** React Native's own animation sets nothing up on the UI thread until the first press, where Reanimated does for every control. */
export function SpringPressable({ style, ...rest }: SpringPressableProps) {
  const still = useReducedMotion();
  const scale = useAnimatedValue(1);
  const springTo = (toValue: number) =>
    still
      ? scale.setValue(toValue)
      : Animated.spring(scale, { ...SPRING, toValue }).start();
  return (
    <AnimatedPressable
      {...rest}
      onPressIn={() => springTo(PRESSED_SCALE)}
      onPressOut={() => springTo(1)}
      style={[style, { transform: [{ scale }] }]}
    />
  );
}
