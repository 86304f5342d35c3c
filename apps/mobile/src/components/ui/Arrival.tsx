import { createContext, use, useDeferredValue, type ReactNode } from 'react';

const Arrived = createContext(true);

/** Wraps a route, so that its header answers the touch at once and its body and footer are drawn between the next frames. */
export function Arrival({ children }: { children: ReactNode }) {
  return <Arrived value={useDeferredValue(true, false)}>{children}</Arrived>;
}

/** False in a route's first frame. */
export const useArrived = () => use(Arrived);
