import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, space, tint, type Accent } from '@/constants/tokens';
import { Touchable } from './Touchable';

type Props = {
  /** Tints the card, like the amber chip card. */
  accent?: Accent;
  /** No padding, for a cover that runs to the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & (
  | { onPress: () => unknown; label: string }
  | { onPress?: undefined; label?: undefined }
);

export function Card({ accent, flush, style, children, ...control }: Props) {
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    accent && { backgroundColor: tint(accent), borderColor: tint(accent, 0.3) },
    style,
  ];
  return control.onPress ? (
    <Touchable label={control.label} onPress={control.onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  padded: { padding: space.lg, gap: space.sm },
  flush: { overflow: 'hidden' },
});
