import { startTransition } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A browser draws frames on the thread that renders rows, so those that scrolling brings near are rendered in slices between frames. */
export function ListScroller({ onScroll, ...rest }: ScrollViewProps) {
  return (
    <ScrollView
      {...rest}
      onScroll={(event) => startTransition(() => onScroll?.(event))}
    />
  );
}
