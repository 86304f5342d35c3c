import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { haptics } from '@/device/haptics';

interface Details {
  description?: string;
  onPress?: () => void;
}

const SHOWN_MS = 3500;

function show(
  type: 'success' | 'info' | 'danger',
  message: string,
  details?: Details,
) {
  const duration = type === 'success' ? SHOWN_MS : 2 * SHOWN_MS;
  showMessage({ type, message, duration, ...details });
  // A browser ignores this, and hears the toast's own alert role.
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  success: (message: string, details?: Details) =>
    show('success', message, details),
  info: (message: string, details?: Details) => show('info', message, details),
  error(message: string, details?: Details) {
    haptics.error();
    show('danger', message, details);
  },
};
