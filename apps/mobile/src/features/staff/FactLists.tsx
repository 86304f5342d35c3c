import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Difference, Fact } from './facts';

const SHORT_FACT = 16;

/** Short facts sit side by side, and long ones take a line. */
export function FactList({ facts }: { facts: Fact[] }) {
  return (
    <Inline wrap gap="md" style={styles.facts}>
      {facts
        .filter(({ text }) => text)
        .map(({ label, text }) => (
          <Stack
            key={label}
            gap="xs"
            style={text.length > SHORT_FACT ? styles.long : styles.short}
          >
            <Text variant="small" color="muted">
              {label}
            </Text>
            <Text selectable>{text}</Text>
          </Stack>
        ))}
    </Inline>
  );
}

export function DifferenceList({ differences }: { differences: Difference[] }) {
  return (
    <Card accent="blue">
      <Text role="heading" aria-level={3} variant="label" color="blue">
        What changed
      </Text>
      {differences.map(({ label, before, after }) => (
        <Stack key={label} gap="xs">
          <Text strong>{label}</Text>
          <Text color="secondary">Was: {before}</Text>
          <Text>Now: {after}</Text>
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: 'flex-start' },
  long: { width: '100%' },
  short: { width: '45%', flexGrow: 1 },
});
