/** A phone has it in its bundle already. */
export const loadFirstScreen = () => Promise.resolve();
