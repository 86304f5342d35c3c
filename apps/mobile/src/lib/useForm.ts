import { readFields, type FieldErrors, type Fields } from '@yvo/rules';
import { useState } from 'react';
import { announce } from '@/device/announce';
import { failureFields } from './failure';
import { useAction } from './useAction';

type TextKey<Draft> = {
  [Key in keyof Draft & string]: Draft[Key] extends string ? Key : never;
}[keyof Draft & string];

/**
 * A form over the rules that its route also uses. `Draft` is what the inputs hold (a number may be
 * typed text), and `save` gets the cleaned values. What was typed stays through any failure.
 */
export function useForm<
  Shape,
  Draft extends Partial<Record<keyof Shape, unknown>>,
>(
  fields: Fields<Shape>,
  initial: Draft,
  save: (value: Shape) => Promise<unknown> | void,
) {
  const [values, setValues] = useState(initial);
  const [saved, setSaved] = useState(initial);
  const [errors, setErrors] = useState<FieldErrors>({});
  const [failure, setFailure] = useState<string | null>(null);

  function showErrors(found: FieldErrors) {
    setErrors(found);
    const [first] = Object.values(found);
    if (first) announce(first);
  }

  const saving = useAction(save, (message, thrown) => {
    const refused = Object.entries(failureFields(thrown)).filter(
      ([key]) => key in fields,
    );
    showErrors(Object.fromEntries(refused));
    if (refused.length === 0) setFailure(message);
  });

  function update(changes: Partial<Draft>) {
    setValues((current) => ({ ...current, ...changes }));
    setErrors((current) =>
      Object.fromEntries(
        Object.entries(current).filter(([key]) => !(key in changes)),
      ),
    );
  }

  function set<Key extends keyof Draft>(key: Key, value: Draft[Key]) {
    const changes: Partial<Draft> = {};
    changes[key] = value;
    update(changes);
  }

  /** Checks some of the fields, for a form that comes in steps. */
  function check(...keys: (keyof Shape)[]): boolean {
    const reading = readFields(fields, values);
    const found = Object.entries('errors' in reading ? reading.errors : {});
    const wrong = found.filter(([key]) => keys.some((own) => own === key));
    showErrors(Object.fromEntries(wrong));
    return wrong.length === 0;
  }

  async function submit(): Promise<boolean> {
    const reading = readFields(fields, values);
    setFailure(null);
    showErrors('errors' in reading ? reading.errors : {});
    if ('errors' in reading) return false;
    const worked = await saving.run(reading.value);
    if (worked) setSaved(values);
    return worked;
  }

  return {
    values,
    errors,
    /** Why the last save failed, when no single field is to blame. */
    failure,
    busy: saving.busy,
    /** Whether leaving now would lose something. */
    dirty: !saving.busy && JSON.stringify(values) !== JSON.stringify(saved),
    set,
    update,
    check,
    submit,
    /** Back to how it began. */
    reset() {
      setValues(initial);
      setSaved(initial);
    },
    /** Props for a `TextField`. */
    text: (key: TextKey<Draft>) => ({
      value: String(values[key]),
      error: errors[key],
      onChangeText: (text: string) => set(key, text as Draft[typeof key]),
    }),
  };
}
