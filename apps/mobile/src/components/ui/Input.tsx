import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colors, textGrowth } from '@/constants/tokens';
import { atTextSize } from '@/device/textSize';
import { inputStyles } from './FieldFrame';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The bare box that `TextField` and `SearchField` share. */
export function Input({
  label,
  wrong,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps & { label: string; wrong?: boolean }) {
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      selectionColor={colors.amber}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={textGrowth.most}
      {...rest}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={atTextSize(
        [
          inputStyles.box,
          inputStyles.text,
          focused && inputStyles.focused,
          wrong && inputStyles.wrong,
          style,
        ],
        textGrowth.most,
      )}
    />
  );
}
