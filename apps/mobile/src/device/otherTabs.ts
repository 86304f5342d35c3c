import type { Watch } from './ports';

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const watchOtherTabs: Watch<string> = () => () => undefined;
