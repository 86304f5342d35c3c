import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/ui/Icon';
import { colors, durations, radii, space, tint } from '@/constants/tokens';

const READ_DISTANCE = 72;

interface Props {
  enabled: boolean;
  onRead: () => void;
  /** A mouse drag also presses the row, so its press goes through `unlessSwiped`. */
  children: (unlessSwiped: (press: () => void) => void) => ReactNode;
}

/** Slides a row sideways over a tick, and springs it back. */
export function SwipeToRead({ enabled, onRead, children }: Props) {
  const x = useSharedValue(0);
  const pan = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => x.set(translationX))
    .onEnd(({ translationX }, finished) => {
      if (finished && Math.abs(translationX) >= READ_DISTANCE) {
        scheduleOnRN(onRead);
      }
      x.set(withTiming(0, { duration: durations.normal }));
    });
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }],
  }));
  const revealed = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.abs(x.get()) / READ_DISTANCE),
  }));

  return (
    <View style={styles.frame}>
      <Animated.View style={[styles.behind, revealed]}>
        <Icon name="check" color="green" />
        <Icon name="check" color="green" />
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.front, slid]}>
          {children((press) => {
            if (x.get() === 0) press();
          })}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  behind: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xl,
    borderRadius: radii.tile,
    backgroundColor: tint('green'),
  },
  front: { backgroundColor: colors.page },
});
