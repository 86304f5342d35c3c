import { SheetPanel } from './largeParts';
import { Overlay } from './Overlay';
import type { SheetPanelProps } from './SheetPanel';

/** A bottom sheet as tall as its content, which scrolls when it must. Its children mount when it opens. */
export function Sheet({ open, ...panel }: SheetPanelProps & { open: boolean }) {
  if (!open) return null;
  return (
    <Overlay onDismiss={panel.locked ? stay : panel.onClose}>
      <SheetPanel {...panel} />
    </Overlay>
  );
}

const stay = () => undefined;
