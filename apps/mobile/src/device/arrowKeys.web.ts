import type { ArrowHandlers } from './arrowKeys';

export function onArrowKeys({ left, right, down }: ArrowHandlers) {
  const byKey: Record<string, () => void> = {
    ArrowLeft: left,
    ArrowRight: right,
    ArrowDown: down,
  };
  const onKeyDown = (event: KeyboardEvent) => {
    // A held key would run through the whole stack, and Alt with an arrow is the browser's Back.
    if (event.repeat || event.altKey || event.ctrlKey || event.metaKey) return;
    byKey[event.key]?.();
  };
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
}
