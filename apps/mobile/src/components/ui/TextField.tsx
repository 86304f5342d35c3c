import { StyleSheet } from 'react-native';
import { space } from '@/constants/tokens';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Input, type InputProps } from './Input';

export function TextField({
  label,
  hint,
  error,
  style,
  ...input
}: FieldFrameProps & InputProps) {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input
        {...input}
        label={label}
        wrong={Boolean(error)}
        style={[input.multiline && styles.multiline, style]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 120,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
