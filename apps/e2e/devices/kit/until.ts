import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 90_000;

/** Waits for a condition, or for a function of `expect` calls to stop throwing. */
export async function until(
  condition: () => unknown,
  patienceMs = PATIENCE_MS,
): Promise<void> {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    const late = Date.now() > deadline;
    try {
      if ((await condition()) !== false) return;
      if (late) throw new Error(`Never came true: ${condition.toString()}`);
    } catch (error) {
      if (late) throw error;
    }
    await sleep(10);
  }
}
