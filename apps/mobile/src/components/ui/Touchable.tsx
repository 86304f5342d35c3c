import { StyleSheet } from 'react-native';
import { sizes } from '@/constants/tokens';
import { haptics } from '@/device/haptics';
import { SpringPressable } from './SpringPressable';
import type { SpringPressableProps } from './springPress';

export interface TouchableProps extends SpringPressableProps {
  /** What a screen reader says. */
  label: string;
}

/** The base of every control: a role, a label, a 44-point target, and a press that is seen and felt. */
export function Touchable({ label, onPress, style, ...rest }: TouchableProps) {
  return (
    <SpringPressable
      role="button"
      aria-label={label}
      {...rest}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      style={[styles.target, style]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
});
