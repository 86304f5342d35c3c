import { createContext, use } from 'react';

/** How much of the bottom of a screen's body lies under the tab bar or the home bar. */
export const BottomClearance = createContext(0);

export const useBottomClearance = () => use(BottomClearance);
