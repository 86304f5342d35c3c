import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { failureMessage } from './failure';

interface Loaded<Data> {
  key: string;
  data?: Data;
  error?: string;
}

/**
 * Reads what is not mirrored, whenever `key` changes (never while it is null).
 * A failed reload keeps the data, and a late reply never replaces a newer one.
 */
export function useRemote<Data>(key: string | null, load: () => Promise<Data>) {
  const [loaded, setLoaded] = useState<Loaded<Data>>();
  const latest = useRef(0);

  function reload(): Promise<void> {
    latest.current += 1;
    const turn = latest.current;
    if (key === null) return Promise.resolve();
    return load().then(
      (data) => {
        if (turn === latest.current) setLoaded({ key, data });
      },
      (failure: unknown) => {
        if (turn !== latest.current) return;
        setLoaded((last) => ({
          key,
          data: last?.key === key ? last.data : undefined,
          error: failureMessage(failure),
        }));
      },
    );
  }

  const loadForKey = useEffectEvent(reload);
  useEffect(() => {
    void loadForKey();
  }, [key]);

  const current = loaded?.key === key ? loaded : undefined;
  return {
    data: current?.data,
    error: current?.error,
    loading: key !== null && !current,
    reload,
  };
}
