import type { CounterRedemption } from '@yvo/contract';
import { counterFields } from '@yvo/rules';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ApiFailure } from '@/api/client';
import { lookUpCode, type Desk } from '@/api/counter';
import { useForm } from '@/lib/useForm';

const UNKNOWN: Record<Desk, string> = {
  partner: "That code isn't for one of your rewards. Check each character.",
  moderation: 'No reward has that code. Check each character.',
};

/** The typed code, and what was found for it. Only the server's own 404 is ever shown as an unknown code. */
export function useLookUp(desk: Desk) {
  const [found, setFound] = useState<CounterRedemption>();

  async function find({ code }: { code: string }) {
    const redemption = await lookUpCode(desk, code).catch(
      (failure: unknown) => {
        throw failure instanceof ApiFailure && failure.status === 404
          ? new Error(UNKNOWN[desk])
          : failure;
      },
    );
    Keyboard.dismiss();
    setFound(redemption);
  }

  const form = useForm(counterFields, { code: '' }, find);

  function next() {
    setFound(undefined);
    form.set('code', '');
  }

  return { form, find, found, next };
}
