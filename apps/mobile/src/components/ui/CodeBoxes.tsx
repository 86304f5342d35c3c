import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, space, typeScale } from '@/constants/tokens';
import { FieldMessage, inputStyles } from './FieldFrame';
import { Stack } from './Stack';
import { Text } from './Text';

export const CODE_LENGTH = 6;

interface Props {
  label: string;
  value: string;
  error?: string | null;
  /** Gets digits only, whatever was typed or pasted. */
  onChange: (digits: string) => void;
}

const BOXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

/** One real input lies unseen over the boxes, so that paste, autofill and backspace just work. */
export function CodeBoxes({ label, value, error, onChange }: Props) {
  const [focused, setFocused] = useState(false);
  const next = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <Stack>
      <View>
        <View aria-hidden style={styles.boxes}>
          {BOXES.map((index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.box,
                Boolean(error) && inputStyles.wrong,
                focused && index === next && inputStyles.focused,
              ]}
            >
              <Text variant="heading" strong maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) =>
            onChange(
              text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH),
            )
          }
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          caretHidden
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    minHeight: 60,
    paddingHorizontal: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    position: 'absolute',
    inset: 0,
    // iOS sends no touch to a view below 0.01, and its browser zooms in on text below 16.
    opacity: 0.02,
    fontSize: typeScale.large.fontSize,
    color: colors.page,
  },
});
