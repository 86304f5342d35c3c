import type { KeyboardEvent } from 'react';

/** react-native-web gives the space bar to buttons only, and a switch, tab or checkbox is expected to take it too. */
export const pressOnSpace = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const control = event.currentTarget;
    if (event.key !== ' ' || event.repeat || control.role === 'button') return;
    event.preventDefault();
    control.click();
  },
};
