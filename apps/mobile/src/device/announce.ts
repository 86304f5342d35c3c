import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something that the focus does not move to. */
export const announce = (message: string) =>
  AccessibilityInfo.announceForAccessibility(message);
