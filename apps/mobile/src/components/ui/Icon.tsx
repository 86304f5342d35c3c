import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, Text } from 'react-native';
import type { IconName } from '@/constants/icons';
import type { Ink } from '@/constants/tokens';
import { inkStyles } from './textStyles';

interface Props {
  name: IconName;
  size?: number;
  color?: Ink;
}

/**
 * Icons are decoration: the control or text beside one carries the meaning.
 * The font is loaded before the first screen, so this skips Feather's own component, which checks at every mount.
 */
export function Icon({ name, size = 18, color = 'text' }: Props) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, inkStyles[color], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Feather.getFontFamily() },
});
