export interface Timing {
  firstRetryMs: number;
  longestRetryMs: number;
  /** How long the socket's hints are gathered into one pull. */
  hintMs: number;
  /** How long after this device's own swipe the socket may still be echoing it. */
  echoMs: number;
  /** How long a catch-up waits for the socket to open. */
  socketGraceMs: number;
  pollWithoutSocketMs: number;
  pollWithSocketMs: number;
}

export const TIMING: Timing = {
  firstRetryMs: 1000,
  longestRetryMs: 30_000,
  hintMs: 100,
  echoMs: 3000,
  socketGraceMs: 1500,
  pollWithoutSocketMs: 45_000,
  pollWithSocketMs: 300_000,
};

/** Doubles with each failure, less up to half at random, so that a class does not retry in step. */
export const backoffMs = (failures: number, timing: Timing) =>
  Math.min(timing.longestRetryMs, timing.firstRetryMs * 2 ** (failures - 1)) *
  (1 - Math.random() / 2);
