export type ArrowHandlers = Record<'left' | 'right' | 'down', () => void>;

/** Listens until the returned function is called. Only a browser has arrow keys to hear. */
export const onArrowKeys = (_handlers: ArrowHandlers) => () => {};
