export const TAGS = [
  'mentoring',
  'service',
  'sports',
  'health',
  'outdoors',
  'arts',
  'learning',
  'careers',
  'tech',
  'leadership',
  'animals',
  'community',
] as const;

export type Tag = (typeof TAGS)[number];
