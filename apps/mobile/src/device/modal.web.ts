import { afterPaint } from './afterPaint';

export function onDismissKey(dismiss: () => void) {
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key === 'Escape') dismiss();
  };
  // Text inputs stop key events from bubbling, so listen on the way down.
  document.addEventListener('keydown', onKeyDown, true);
  return () => document.removeEventListener('keydown', onKeyDown, true);
}

export function suspendInput(covered: HTMLElement) {
  const focused = document.activeElement;
  // This restyles all that is covered, which must not hold up the cover's first frame.
  const cancel = afterPaint(() => (covered.inert = true));
  return () => {
    cancel();
    covered.inert = false;
    if (covered.isConnected && focused instanceof HTMLElement)
      focused.focus({ preventScroll: true });
  };
}

export function moveFocusInto(dialog: HTMLElement) {
  if (dialog.contains(document.activeElement)) return;
  dialog.tabIndex = -1;
  dialog.style.outline = 'none';
  dialog.focus({ preventScroll: true });
}
