import type { SwipeDirection } from '@yvo/contract';
import { StyleSheet } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { colors, radii, space } from '@/constants/tokens';
import { ownLayer } from './ownLayer';
import { sideOf } from './swipePhysics';

const LOOKS = {
  interest: { word: 'INTERESTED', ink: 'amber', place: { left: space.xl } },
  pass: { word: 'PASS', ink: 'red', place: { right: space.xl } },
} as const;

interface Props {
  direction: SwipeDirection;
  x: SharedValue<number>;
  threshold: number;
}

/** Fades in and presses down, and is solid once letting go would commit. */
export function Stamp({ direction, x, threshold }: Props) {
  const { word, ink, place } = LOOKS[direction];
  const side = sideOf(direction);
  // Derived first, so that a stamp that is hidden or solid is not restyled on every frame.
  const pressed = useDerivedValue(() =>
    interpolate(
      x.get() * side,
      [threshold * 0.15, threshold],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  );
  const pressing = useAnimatedStyle(() => {
    const share = pressed.get();
    return {
      opacity: share,
      transform: [{ rotate: `${-12 * side}deg` }, { scale: 1.2 - 0.2 * share }],
    };
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.stamp,
        ownLayer,
        place,
        { borderColor: colors[ink] },
        pressing,
      ]}
    >
      <Text
        variant="heading"
        color={ink}
        strong
        allowFontScaling={false}
        style={styles.word}
      >
        {word}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    top: '17%',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.tile,
    borderWidth: 3,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  word: { letterSpacing: 1.5 },
});
