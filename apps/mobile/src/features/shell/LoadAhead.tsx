/** A phone has every screen in its bundle already. */
export const LoadAhead = () => null;
