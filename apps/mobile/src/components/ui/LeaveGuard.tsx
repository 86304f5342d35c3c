import { useNavigation } from 'expo-router';
import {
  usePreventRemove,
  type NavigationAction,
} from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before a screen with unsaved changes is left. */
export function LeaveGuard({ when }: { when: boolean }) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setHeld(data.action));
  return (
    <ConfirmDialog
      open={held !== null}
      title="Leave without saving?"
      message="Your changes will be lost."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      danger
      onConfirm={() => {
        if (held) navigation.dispatch(held);
      }}
      onClose={() => setHeld(null)}
    />
  );
}
