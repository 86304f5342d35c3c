import type { Me, ProfileInput } from '@yvo/contract';
import {
  birthYearField,
  numberField,
  profileFields,
  type Field,
} from '@yvo/rules';
import { useState } from 'react';
import { useForm } from '@/lib/useForm';
import { now } from '@/stores/clock';

/** The same rule, in words that fit how this form asks. */
const saying = <Value>(error: string, field: Field<Value>): Field<Value> => ({
  ...field,
  read(input) {
    const reading = field.read(input);
    return 'error' in reading ? { error } : reading;
  },
});

function fieldsFor({ birthYear }: Me) {
  const thisYear = new Date(now()).getUTCFullYear();
  return {
    ...profileFields,
    homeLat: saying('Choose a town from the list.', profileFields.homeLat),
    birthYear:
      birthYear === null
        ? saying(
            'Enter the year you were born, with all four digits.',
            birthYearField(thisYear),
          )
        : numberField({ min: birthYear, max: birthYear }),
  };
}

/** Setup and every later edit send the whole profile, so they share one form. */
export function useProfileForm(
  me: Me,
  save: (profile: ProfileInput) => Promise<unknown>,
) {
  const [fields] = useState(() => fieldsFor(me));
  return useForm(
    fields,
    {
      displayName: me.displayName ?? '',
      handle: me.handle ?? '',
      birthYear: String(me.birthYear ?? ''),
      homeLat: me.homeLat,
      homeLng: me.homeLng,
      homeName: me.homeName ?? undefined,
      radiusKm: me.radiusKm,
      interestTags: me.interestTags,
    },
    save,
  );
}

export interface ProfilePartProps {
  form: ReturnType<typeof useProfileForm>;
  /** Setup focuses its one question, and moves on with the keyboard's Enter. */
  onEnter?: () => void;
}
