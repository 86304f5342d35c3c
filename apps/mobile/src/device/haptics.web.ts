// A browser can only buzz, which feels like an alarm.
const still = () => undefined;

export const haptics = {
  tap: still,
  threshold: still,
  success: still,
  error: still,
};
