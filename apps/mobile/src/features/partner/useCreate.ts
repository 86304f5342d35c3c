import type { Retryable } from '@yvo/contract';
import { useRef } from 'react';
import { useRetryId } from '@/lib/useRetryId';

interface Records<Input, Own> {
  create(input: Input & Retryable): Promise<Own>;
  edit(id: string, input: Input): Promise<Own>;
}

/**
 * Creates one record however often the form is sent. The server keeps the first try that reaches it,
 * so if the form has changed since an earlier one, an edit follows.
 */
export function useCreate<Input, Own>({ create, edit }: Records<Input, Own>) {
  const retryId = useRetryId();
  const tried = useRef(new Set<string>());
  return async (input: Input): Promise<Own> => {
    const id = retryId.take();
    tried.current.add(JSON.stringify(input));
    const made = await create({ ...input, id });
    return tried.current.size > 1 ? edit(id, input) : made;
  };
}
