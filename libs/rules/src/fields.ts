import { countGraphemes } from 'unicode-segmenter/grapheme';

export type Reading<Value> = { value: Value } | { error: string };

/** One input's rule, shared by its form and its route: it cleans what people type, or says what is wrong. */
export interface Field<Value> {
  read(input: unknown): Reading<Value>;
  /** JSON Schema, for the API's reference page. */
  schema: Record<string, unknown>;
  optional?: boolean;
}

export type Fields<Shape> = { [Key in keyof Shape]-?: Field<Shape[Key]> };
export type FieldErrors = Record<string, string>;

// One visible character can hold any number of code points, so storage needs its own bound.
const CODE_UNITS_PER_CHARACTER = 16;
// PostgreSQL stores neither a NUL nor half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const ISO_INSTANT =
  /^(\d{4}-\d\d-\d\d)[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/i;

export const isRecord = (input: unknown): input is Record<string, unknown> =>
  typeof input === 'object' && input !== null && !Array.isArray(input);

export function textField({
  min = 1,
  max,
}: {
  min?: number;
  max: number;
}): Field<string> {
  return {
    schema: { type: 'string', minLength: min, maxLength: max },
    read(input) {
      if (typeof input !== 'string')
        return { error: 'Fill this in with text.' };
      const value = input.trim();
      if (UNSTORABLE.test(value))
        return { error: "This has a character that can't be saved." };
      const length =
        value.length > max * CODE_UNITS_PER_CHARACTER
          ? Infinity
          : countGraphemes(value);
      if (length > max) return { error: `Use ${max} characters or fewer.` };
      if (length < min)
        return {
          error:
            min === 1 ? 'Fill this in.' : `Use at least ${min} characters.`,
        };
      return { value };
    },
  };
}

function typedNumber(input: string, whole: boolean): number {
  const typed = input.trim().replace('−', '-');
  if (whole && /^\d{1,3}([,. ]\d{3})+$/.test(typed))
    return Number(typed.replace(/\D/g, ''));
  return /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(typed)
    ? Number(typed.replace(',', '.'))
    : NaN;
}

/** Also reads typed text, where "2,5" and "2.5" are the same. */
export function numberField({
  min,
  max,
  whole = false,
}: {
  min: number;
  max: number;
  whole?: boolean;
}): Field<number> {
  const error = `Use a ${whole ? 'whole ' : ''}number from ${min} to ${max}.`;
  return {
    schema: { type: whole ? 'integer' : 'number', minimum: min, maximum: max },
    read(input) {
      const value =
        typeof input === 'string' ? typedNumber(input, whole) : input;
      const fits =
        typeof value === 'number' &&
        value >= min &&
        value <= max &&
        (!whole || Number.isInteger(value));
      return fits ? { value } : { error };
    },
  };
}

export function choiceField<Choice extends string>(
  choices: readonly Choice[],
): Field<Choice> {
  return {
    schema: { type: 'string', enum: choices },
    read(input) {
      const typed =
        typeof input === 'string' ? input.trim().toLowerCase() : null;
      const value = choices.find((choice) => choice.toLowerCase() === typed);
      return value === undefined
        ? { error: `Use one of: ${choices.join(', ')}.` }
        : { value };
    },
  };
}

export const flagField: Field<boolean> = {
  schema: { type: 'boolean' },
  read(input) {
    if (input === true || input === 'true') return { value: true };
    if (input === false || input === 'false') return { value: false };
    return { error: 'Use true or false.' };
  },
};

export const idField: Field<string> = {
  schema: { type: 'string', format: 'uuid' },
  read: (input) =>
    typeof input === 'string' && UUID.test(input)
      ? { value: input.toLowerCase() }
      : { error: 'Use a UUID.' },
};

export const instantField: Field<string> = {
  schema: { type: 'string', format: 'date-time' },
  read(input) {
    const [typed, day] =
      (typeof input === 'string' && ISO_INSTANT.exec(input.trim())) || [];
    const time = new Date(typed?.toUpperCase().replace(' ', 'T') ?? NaN);
    const year = time.getUTCFullYear();
    // Date rolls 30 February over into March instead of refusing it.
    const exists =
      day &&
      year >= 1970 &&
      year <= 9999 &&
      new Date(day).toISOString().startsWith(day);
    return exists
      ? { value: time.toISOString() }
      : {
          error:
            'Use an ISO 8601 time with its zone, such as 2027-03-13T16:00:00Z.',
        };
  },
};

export const latitudeField = numberField({ min: -90, max: 90 });
export const longitudeField = numberField({ min: -180, max: 180 });

/** Repeated plain values count once. */
export function listField<Item>(
  item: Field<Item>,
  { min = 0, max }: { min?: number; max: number },
): Field<Item[]> {
  return {
    schema: { type: 'array', items: item.schema, minItems: min, maxItems: max },
    read(input) {
      if (!Array.isArray(input)) return { error: 'Use a list.' };
      if (input.length > max) return { error: `Use ${max} or fewer.` };
      if (input.length < min) return { error: `Choose at least ${min}.` };
      const values = new Set<Item>();
      for (const [index, entry] of input.entries()) {
        const reading = item.read(entry);
        if ('error' in reading)
          return { error: `Item ${index + 1}: ${reading.error}` };
        values.add(reading.value);
      }
      return { value: [...values] };
    },
  };
}

export function optional<Value>(field: Field<Value>): Field<Value | undefined> {
  return {
    ...field,
    optional: true,
    read: (input) =>
      input === undefined ? { value: undefined } : field.read(input),
  };
}

/** An empty box is null too. */
export function nullable<Value>(field: Field<Value>): Field<Value | null> {
  return {
    ...field,
    schema: { ...field.schema, nullable: true },
    read: (input) =>
      input === null || input === '' ? { value: null } : field.read(input),
  };
}

/** Reads a whole form or body. Keys without a rule are dropped. */
export function readFields<Shape>(
  fields: Fields<Shape>,
  input: unknown,
): { value: Shape } | { errors: FieldErrors } {
  const given = isRecord(input) ? input : {};
  const value: Record<string, unknown> = {};
  const errors: FieldErrors = {};
  for (const [key, field] of Object.entries<Field<unknown>>(fields)) {
    const reading = field.read(given[key]);
    if ('error' in reading) errors[key] = reading.error;
    else if (reading.value !== undefined) value[key] = reading.value;
  }
  return Object.keys(errors).length > 0
    ? { errors }
    : { value: value as Shape };
}

export const describeErrors = (errors: FieldErrors) =>
  Object.entries(errors)
    .map(([key, error]) => `${key}: ${error}`)
    .join(' ');

export function objectField<Shape>(fields: Fields<Shape>): Field<Shape> {
  const properties = Object.entries<Field<unknown>>(fields).map(
    ([key, field]) => [key, field.schema],
  );
  return {
    schema: { type: 'object', properties: Object.fromEntries(properties) },
    read(input) {
      if (!isRecord(input)) return { error: 'Use an object.' };
      const reading = readFields(fields, input);
      return 'errors' in reading
        ? { error: describeErrors(reading.errors) }
        : reading;
    },
  };
}
