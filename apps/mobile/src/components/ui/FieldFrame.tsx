import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space, typeScale } from '@/constants/tokens';
import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** The label above any input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <Stack gap="sm">
      <Text color="secondary" strong>
        {label}
      </Text>
      {children}
      <FieldMessage hint={hint} error={error} />
    </Stack>
  );
}

export function FieldMessage({ hint, error }: Omit<FieldFrameProps, 'label'>) {
  if (error)
    return (
      <Text key="error" role="alert" color="red">
        {error}
      </Text>
    );
  return hint ? (
    <Text variant="small" color="muted">
      {hint}
    </Text>
  ) : null;
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.card,
  },
  text: {
    color: colors.text,
    fontFamily: typeScale.large.fontFamily,
    fontSize: typeScale.large.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.amber },
  wrong: { borderColor: colors.red },
});
