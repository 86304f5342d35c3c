import { Stack } from './Stack';
import { Text } from './Text';

/** What a screen asks, with a sentence on why. */
export function Question({ title, why }: { title: string; why: string }) {
  return (
    <Stack gap="sm">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="large" color="secondary">
        {why}
      </Text>
    </Stack>
  );
}
