import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, radii } from '@/constants/tokens';

interface Props {
  value: string;
  /** What a screen reader says. */
  label: string;
  /** The whole white tile. */
  size?: number;
}

// Readers ask for four modules of white around the 21 of the smallest code.
const MARGIN_SHARE = 4 / 29;

/** Black on white with a high error correction, so that it reads from a dim or cracked screen. */
export function QrCode({ value, label, size = 240 }: Props) {
  const margin = Math.round(size * MARGIN_SHARE);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.tile, { padding: margin }]}
    >
      <QRCode
        value={value}
        size={size - 2 * margin}
        ecl="Q"
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
});
