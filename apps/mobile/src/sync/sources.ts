import type { Source } from './core/source';

/** Every mirrored list that is not part of `/pull`. */
export const SOURCES: readonly Source[] = [];
