import { useEffect } from 'react';
import { onDismissKey } from '@/device/modal';

/** Makes Android's back button go one step back inside a screen. With null it does what it always does. */
export function useBackKey(stepBack: (() => void) | null) {
  useEffect(() => (stepBack ? onDismissKey(stepBack) : undefined), [stepBack]);
}
