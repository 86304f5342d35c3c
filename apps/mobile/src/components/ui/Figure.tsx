import { StyleSheet } from 'react-native';
import { textGrowth, type Ink } from '@/constants/tokens';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  value: string;
  label: string;
  color?: Ink;
}

/** A big number over its name. Several share a line equally. */
export function Figure({ value, label, color }: Props) {
  return (
    <Stack gap="xs" grow center accessible style={styles.figure}>
      <Text variant="heading" color={color} center>
        {value}
      </Text>
      <Text
        variant="small"
        color="muted"
        center
        maxFontSizeMultiplier={textGrowth.titles}
      >
        {label}
      </Text>
    </Stack>
  );
}

// Numbers stay level when one's name takes two lines.
const styles = StyleSheet.create({ figure: { alignSelf: 'flex-start' } });
