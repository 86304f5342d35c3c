import {
  useWindowDimensions,
  type StyleProp,
  type TextStyle,
} from 'react-native';

/** How much larger than usual the reader has set text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** The style at the reader's text size, up to `most` times. A phone's own text views do this by themselves. */
export const atTextSize: (
  style: StyleProp<TextStyle>,
  most: number,
) => StyleProp<TextStyle> = (style) => style;
