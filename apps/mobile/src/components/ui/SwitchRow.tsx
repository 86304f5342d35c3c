import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors, durations, radii } from '@/constants/tokens';
import { RowContent, rowStyles, type RowContentProps } from './Row';
import { Touchable } from './Touchable';

interface Props extends Pick<RowContentProps, 'subtitle' | 'icon' | 'accent'> {
  title: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

const THUMB = 22;
const TRAVEL = 18;
const RIM = 3;

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, disabled, ...content }: Props) {
  const still = useReducedMotion();
  return (
    <Touchable
      role="switch"
      label={content.title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <View
        style={[styles.track, value && styles.on, disabled && styles.disabled]}
      >
        <Animated.View
          style={{
            ...styles.thumb,
            backgroundColor: value ? colors.onAccent : colors.secondary,
            transform: [{ translateX: value ? TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: still ? 0 : durations.fast,
          }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB + TRAVEL + 2 * RIM,
    padding: RIM,
    borderRadius: radii.pill,
    backgroundColor: colors.lineStrong,
  },
  on: { backgroundColor: colors.amber },
  disabled: { opacity: 0.4 },
  thumb: { width: THUMB, height: THUMB, borderRadius: radii.pill },
});
