import type { Source } from './core/source';
import { feedSource } from './feed/feedSource';

/** Every mirrored list that is not part of `/pull`. */
export const SOURCES: readonly Source[] = [feedSource];
