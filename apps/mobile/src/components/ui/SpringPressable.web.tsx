import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { durations } from '@/constants/tokens';
import { PRESSED_SCALE, type SpringPressableProps } from './springPress';

/** A browser animates the press by itself, off the main thread. */
export function SpringPressable({ style, ...rest }: SpringPressableProps) {
  const still = useReducedMotion();
  return (
    <Pressable
      {...rest}
      style={({ pressed }) => [
        style,
        !still && styles.springy,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  springy: {
    transitionProperty: 'transform',
    transitionDuration: `${durations.fast}ms`,
    transitionTimingFunction: 'cubic-bezier(0.3, 1.4, 0.6, 1)',
  },
  pressed: { transform: [{ scale: PRESSED_SCALE }] },
});
