import { StyleSheet } from 'react-native';
import type { Ink } from '@/constants/tokens';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { useCramped } from './useCramped';

interface Props {
  label: string;
  value: string;
  color?: Ink;
}

/** One line of a summary. Put several in a `Card`. */
export function KeyValue({ label, value, color }: Props) {
  if (useCramped())
    return (
      <Stack gap="xs" accessible>
        <Text color="secondary">{label}</Text>
        <Text color={color} strong>
          {value}
        </Text>
      </Stack>
    );
  return (
    <Inline gap="lg" between accessible>
      <Text color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text color={color} strong style={styles.value}>
        {value}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});
