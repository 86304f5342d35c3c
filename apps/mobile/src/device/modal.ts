import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  type View,
} from 'react-native';

/** Calls `dismiss` on Android's back button (Escape in a browser) until the returned function is called. */
export function onDismissKey(dismiss: () => void) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
}

/** Takes the keyboard away from a view that a sheet now covers. The returned function gives it back. */
export function suspendInput(_covered: View | null): () => void {
  Keyboard.dismiss();
  return Keyboard.dismiss;
}

export function moveFocusInto(dialog: View | null) {
  if (dialog) AccessibilityInfo.sendAccessibilityEvent(dialog, 'focus');
}
