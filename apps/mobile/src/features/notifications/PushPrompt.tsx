import { Notice } from '@/components/ui/Notice';
import { askPushPermission, usePushPermission } from './usePushPermission';

/** Explains system notifications before the phone asks for them. `explainBlocked` is for Settings. */
export function PushPrompt({ explainBlocked }: { explainBlocked?: boolean }) {
  const permission = usePushPermission();
  if (permission === 'askable') {
    return (
      <Notice
        icon="bell"
        accent="blue"
        message="Get a reminder 2 hours before each event."
        action={{
          label: 'Turn on',
          spokenLabel: 'Turn on reminders',
          variant: 'secondary',
          onPress: askPushPermission,
        }}
      />
    );
  }
  if (permission !== 'blocked' || !explainBlocked) return null;
  return (
    <Notice
      icon="bell-off"
      accent="grey"
      message="This device has alerts from the app turned off. You can turn them on in its settings. They still show under the bell."
    />
  );
}
