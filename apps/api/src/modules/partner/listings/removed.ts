/** What members read in place of a title that was taken down. The ledger's trigger allows only these. */
export const REMOVED_TITLES = {
  opportunity: 'Removed opportunity',
  reward: 'Removed reward',
  pathway: 'Removed pathway',
  milestone: 'Removed milestone',
} as const;

/** Marks a take-down's own notices, which its sweep leaves alone. */
export const REMOVAL_KEY = 'removed:';
