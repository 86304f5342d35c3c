import { device } from './device';

export const { refresh, setView, includeOpportunity } = device;

/** Shows a route's own reply in the mirror at once. Follow it with `refresh`. */
export const patchCollection = device.patch;
