import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { durations, sizes } from '@/constants/tokens';
import { haptics } from '@/device/haptics';
import { pressOnSpace } from '@/device/spaceKey';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const SPRING = { duration: durations.fast, dampingRatio: 0.7 };

/** The base of every control: a role, a label, a 44-point target, and a press that is seen and felt. */
export function Touchable({ label, onPress, style, ...rest }: TouchableProps) {
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      {...pressOnSpace}
      {...rest}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={[styles.target, style, pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
});
