import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tint } from '@/constants/tokens';
import { formatNumber, formatSigned } from '@/lib/format';
import { Coin } from './Coin';
import { Text } from './Text';

interface Props {
  amount: number;
  /** "+25" instead of "25". */
  signed?: boolean;
  /** Adds the word "chips". */
  worded?: boolean;
  /** A capsule: tinted in a header, dark on a cover. */
  capsule?: 'tinted' | 'dark';
}

export function ChipAmount({ amount, signed, worded, capsule }: Props) {
  const figure = signed ? formatSigned(amount) : formatNumber(amount);
  const words = `${figure} ${Math.abs(amount) === 1 ? 'chip' : 'chips'}`;
  return (
    <View
      accessible
      role="img"
      aria-label={words}
      style={[styles.amount, capsule && [styles.capsule, styles[capsule]]]}
    >
      <Coin />
      <Text color="amber" strong>
        {worded ? words : figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  capsule: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
  },
  tinted: { backgroundColor: tint('amber') },
  dark: { backgroundColor: `${colors.page}E0` },
});
