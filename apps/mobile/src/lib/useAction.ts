import { useRef, useState } from 'react';
import { toast } from '@/components/ui/toast';
import { failureMessage } from './failure';

/**
 * Runs a task one at a time, so a double tap acts once. `run` resolves to whether it worked.
 * A failure is shown as a toast, unless `onError` takes it.
 */
export function useAction<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown> | void,
  onError: (message: string, failure: unknown) => void = showFailure,
) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(...args: Args): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    let worked = true;
    try {
      await task(...args);
    } catch (failure) {
      worked = false;
      onError(failureMessage(failure), failure);
    }
    running.current = false;
    setBusy(false);
    return worked;
  }

  return { run, busy };
}

function showFailure(message: string) {
  toast.error(message);
}
