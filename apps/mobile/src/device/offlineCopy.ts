/** A phone app is already installed whole. Only a browser has to be told to keep a copy. */
export function keepAppOffline() {}
