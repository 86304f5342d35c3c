import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

const USUAL_ROOT_SIZE = 16;

// react-native-web sizes text in pixels, which the browser's text size does not reach.
const fontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  USUAL_ROOT_SIZE;

export const useFontScale = (): number => fontScale;

export function atTextSize(
  style: StyleProp<TextStyle>,
  most: number,
): StyleProp<TextStyle> {
  const scale = Math.min(fontScale, most);
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    fontSize !== undefined && { fontSize: fontSize * scale },
    lineHeight !== undefined && { lineHeight: lineHeight * scale },
  ];
}
