import {
  LIMITS,
  TAGS,
  type CodeRequest,
  type ProfileInput,
} from '@yvo/contract';
import {
  choiceField,
  latitudeField,
  listField,
  longitudeField,
  numberField,
  optional,
  textField,
  type Field,
  type Fields,
} from './fields';

const YOUNGEST_AGE = 5;
const OLDEST_AGE = 110;

export const handleField: Field<string> = {
  schema: { type: 'string', pattern: '^[a-z0-9_]{3,20}$' },
  read(input) {
    const value =
      typeof input === 'string'
        ? input.trim().replace(/^@\s*/, '').toLowerCase()
        : '';
    return /^[a-z0-9_]{3,20}$/.test(value)
      ? { value }
      : { error: 'Use 3 to 20 letters, numbers or _, with no spaces.' };
  },
};

/** The server then reads it as an email or a phone number. */
export const contactFields: Fields<CodeRequest> = {
  contact: textField({ max: 254 }),
};

export const signInCodeField: Field<string> = {
  schema: { type: 'string', example: '123456' },
  read(input) {
    const value = typeof input === 'string' ? input.replace(/[\s-]/g, '') : '';
    return /^\d{6}$/.test(value)
      ? { value }
      : { error: 'Enter the six digits that we sent you.' };
  },
};

export const birthYearField = (thisYear: number) =>
  numberField({
    min: thisYear - OLDEST_AGE,
    max: thisYear - YOUNGEST_AGE,
    whole: true,
  });

export const radiusField = numberField({
  min: LIMITS.minRadiusKm,
  max: LIMITS.maxRadiusKm,
  whole: true,
});

export const tagField = choiceField(TAGS);

/** Every profile rule but the birth year's, which depends on the date. */
export const profileFields: Fields<Omit<ProfileInput, 'birthYear'>> = {
  handle: handleField,
  displayName: textField({ max: 40 }),
  homeLat: latitudeField,
  homeLng: longitudeField,
  homeName: optional(textField({ max: 120 })),
  radiusKm: radiusField,
  interestTags: listField(tagField, { max: TAGS.length }),
};
