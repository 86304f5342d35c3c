/** A phone scrolls on its own thread while rows render, so the list's own scroll view will do. */
export const ListScroller = undefined;
