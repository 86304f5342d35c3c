import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '@/constants/tokens';

interface Props extends ViewProps {
  gap?: Space;
  /** Takes the room that is left. */
  grow?: boolean;
  center?: boolean;
}

/** Children one below another. */
export function Stack({ gap = 'md', grow, center, style, ...rest }: Props) {
  return (
    <View
      {...rest}
      style={[
        gaps[gap],
        grow && styles.grow,
        center && styles.centerColumn,
        style,
      ]}
    />
  );
}

/** Children side by side, centred on one line. */
export function Inline({
  gap = 'sm',
  center,
  wrap,
  between,
  style,
  ...rest
}: Props & { wrap?: boolean; between?: boolean }) {
  return (
    <Stack
      {...rest}
      gap={gap}
      style={[
        styles.inline,
        wrap && styles.wrap,
        center && styles.centerLine,
        between && styles.between,
        style,
      ]}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(
    Object.entries(space).map(([name, gap]) => [name, { gap }]),
  ),
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  centerColumn: { alignItems: 'center' },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  centerLine: { justifyContent: 'center' },
  between: { justifyContent: 'space-between' },
});
