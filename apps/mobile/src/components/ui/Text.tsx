import { createContext, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import {
  fonts,
  inks,
  typeScale,
  type Ink,
  type TypeVariant,
} from '@/constants/tokens';

interface Props extends TextProps {
  /** hero 48, title 28, heading 23, subheading 18, large 16, body 14, small 12, tiny 11, label 11 in capitals, code. */
  variant?: TypeVariant;
  color?: Ink;
  strong?: boolean;
  center?: boolean;
}

const InsideText = createContext(false);

/** Text inside other text keeps the outer size and colour unless it names its own. */
export function Text({
  variant,
  color,
  strong,
  center,
  style,
  ...rest
}: Props) {
  const nested = use(InsideText);
  const size = variant ?? (nested ? undefined : 'body');
  const ink = color ?? (nested ? undefined : 'text');
  return (
    <InsideText value>
      <NativeText
        maxFontSizeMultiplier={2}
        {...rest}
        style={[
          size && typeScale[size],
          ink && { color: inks[ink] },
          strong && { fontFamily: fonts.strong },
          center && { textAlign: 'center' },
          style,
        ]}
      />
    </InsideText>
  );
}
