/** From the first screen, because reloading the same address could crash the same way. */
export const restartApp = () => window.location.assign('/');
