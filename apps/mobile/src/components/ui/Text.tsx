import { createContext, use } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import {
  fonts,
  textGrowth,
  typeScale,
  type Ink,
  type TypeVariant,
} from '@/constants/tokens';
import { atTextSize } from '@/device/textSize';
import { inkStyles, variantStyles } from './textStyles';

interface Props extends TextProps {
  /** hero 48, title 28, heading 23, subheading 18, large 16, body 14, small 12, tiny 11, label 11 in capitals, code. */
  variant?: TypeVariant;
  color?: Ink;
  strong?: boolean;
  center?: boolean;
}

const InsideText = createContext(false);

const growthOf = (variant: TypeVariant = 'body') =>
  typeScale[variant].fontSize > typeScale.large.fontSize
    ? textGrowth.titles
    : textGrowth.most;

/** Text inside other text keeps the outer size and colour unless it names its own. */
export function Text({
  variant,
  color,
  strong,
  center,
  style,
  maxFontSizeMultiplier,
  children,
  ...rest
}: Props) {
  const nested = use(InsideText);
  const size = variant ?? (nested ? undefined : 'body');
  const ink = color ?? (nested ? undefined : 'text');
  const most = maxFontSizeMultiplier ?? growthOf(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={size ? most : undefined}
      {...rest}
      style={atTextSize(
        [
          size && variantStyles[size],
          ink && inkStyles[ink],
          strong && styles.strong,
          center && styles.center,
          style,
        ],
        rest.allowFontScaling === false ? 1 : most,
      )}
    >
      {typeof children === 'object' ? (
        <InsideText value>{children}</InsideText>
      ) : (
        children
      )}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.strong },
  center: { textAlign: 'center' },
});
