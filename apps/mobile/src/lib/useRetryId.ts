import { useRef } from 'react';
import { newId } from '@/device/ids';

/** The id of a form's request. Every try gets the same one until `renew`, so a lost reply cannot make it happen twice. */
export function useRetryId() {
  const id = useRef<string>(undefined);
  return {
    take: () => (id.current ??= newId()),
    renew() {
      id.current = undefined;
    },
  };
}
