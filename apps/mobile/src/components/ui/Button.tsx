import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/constants/icons';
import {
  colors,
  radii,
  sizes,
  space,
  tint,
  type Ink,
} from '@/constants/tokens';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.amber, edge: colors.clear, ink: 'onAccent' },
  secondary: { fill: colors.raised, edge: colors.lineStrong, ink: 'text' },
  danger: { fill: tint('red', 0.08), edge: tint('red', 0.3), ink: 'red' },
  success: { fill: colors.green, edge: colors.clear, ink: 'onAccent' },
  quiet: { fill: colors.clear, edge: colors.clear, ink: 'secondary' },
} satisfies Record<string, { fill: string; edge: string; ink: Ink }>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 high instead of 52. */
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For a screen reader, when the label alone does not say what it acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  small,
  busy,
  disabled,
  spokenLabel,
  style,
}: ButtonProps) {
  const look =
    VARIANTS[disabled && variant !== 'quiet' ? 'secondary' : variant];
  const ink = disabled ? 'muted' : look.ink;
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        small && styles.small,
        { backgroundColor: look.fill, borderColor: look.edge },
        style,
      ]}
    >
      {busy ? (
        <Spinner color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text
        variant={small || variant === 'quiet' ? 'body' : 'large'}
        color={ink}
        strong
        center
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  small: { minHeight: sizes.target, paddingHorizontal: space.md },
  label: { flexShrink: 1, minWidth: 0 },
});
