import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Arrival } from '@/components/ui/Arrival';

/** Stops the navigator from hiding the screens beneath with `display: none`, in which a list measures its rows at no height and so draws them all. */
export const STACK_PRESENTATION = 'transparentModal';

/** Hides a screen that is not in front from the eye, the Tab key and screen readers. It keeps its layout for the return. */
export function RouteFrame({ children }: { children: ReactNode }) {
  return (
    <div
      style={{
        display: 'flex',
        flexDirection: 'column',
        flex: 1,
        contain: 'strict',
        contentVisibility: useIsFocused() ? 'visible' : 'hidden',
      }}
    >
      <Arrival>{children}</Arrival>
    </div>
  );
}
