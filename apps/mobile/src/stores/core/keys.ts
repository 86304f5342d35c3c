/** Raise it when a mirrored row changes shape: older mirrors are then dropped and pulled again. */
const MIRROR_FORMAT = 1;

const MIRROR = 'yvo.mirror.';
const SAVED = 'yvo.saved.';
const OUTBOX = 'yvo.outbox.';

export const CLOCK_KEY = 'yvo.clock';
export const ENDED_SESSION = 'yvo.ended.';

export const mirrorPrefix = (userId: string) =>
  `${MIRROR}${MIRROR_FORMAT}.${userId}.`;
export const savedPrefix = (userId: string) => `${SAVED}${userId}.`;
export const outboxPrefix = (userId: string) => `${OUTBOX}${userId}.`;

/** The keys that sign-out erases. An outbox is not among them: it waits for its account. */
export const isErasable = (key: string) =>
  key.startsWith(MIRROR) || key.startsWith(SAVED);

export const isOutboxKey = (key: string) => key.startsWith(OUTBOX);

export const under = (prefix: string, keys: readonly string[]) =>
  keys.filter((key) => key.startsWith(prefix));
