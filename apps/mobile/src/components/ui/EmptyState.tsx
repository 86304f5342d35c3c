import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { space, type Accent } from '@/constants/tokens';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { useCramped } from './useCramped';

interface Props {
  icon: IconName;
  accent?: Accent;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, accent, title, message, action }: Props) {
  const cramped = useCramped();
  return (
    <Stack center style={[styles.state, !cramped && styles.airy]}>
      {!cramped && <IconTile icon={icon} accent={accent} size={72} round />}
      <Text role="heading" aria-level={2} variant="heading" center>
        {title}
      </Text>
      <Text color="secondary" center style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Stack>
  );
}

export function ErrorState({
  title = "That didn't load",
  message,
  onRetry,
}: {
  title?: string;
  message: string;
  onRetry: () => unknown;
}) {
  return (
    <EmptyState
      icon="alert-circle"
      accent="red"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.sm },
  airy: { paddingVertical: space.xxl },
  message: { maxWidth: 300 },
  action: {
    maxWidth: '100%',
    marginTop: space.sm,
    paddingHorizontal: space.xl,
  },
});
