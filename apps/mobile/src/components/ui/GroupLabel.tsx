import { StyleSheet } from 'react-native';
import { space } from '@/constants/tokens';
import { Text } from './Text';

/** The capital label over a group. `spaced` gives it its own room, as a row of a list. */
export function GroupLabel({
  children,
  spaced,
}: {
  children: string;
  spaced?: boolean;
}) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      color="muted"
      style={spaced && styles.spaced}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: space.gutter, paddingBottom: space.xs },
});
