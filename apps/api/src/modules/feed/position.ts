import { idField, type Field } from '@yvo/rules';

/** A moment in the order of commits. Ids and times cannot stand for one, as they are taken before the commit. */
export interface Position {
  takenAt: number;
  era: string;
  /** PostgreSQL's own record of which transactions had committed. */
  snapshot: string;
}

const POSITION =
  /^(\d{1,15})_(\d{1,15}-\d{1,10})_((\d{1,15}):(\d{1,15}):((?:\d{1,15},){0,1000}\d{1,15})?)$/;

/** `current` is the value of `currentPosition`. */
export const writePosition = (takenAt: string, current: string) =>
  `${Date.parse(takenAt)}_${current}`;

export function readPosition(text: string): Position | undefined {
  const [, takenAt, era, snapshot, first, next, running] =
    POSITION.exec(text) ?? [];
  if (!era || !snapshot) return undefined;
  const ids = [first, ...(running?.split(',') ?? []), next].map(Number);
  // PostgreSQL raises an error on a snapshot that is out of order, or whose bounds are no transaction ids.
  const sound =
    ids.every((id, at) => id % 2 ** 32 > 0 && id >= (ids[at - 1] ?? 0)) &&
    (running === undefined || ids.at(-2) !== ids.at(-1));
  return sound ? { takenAt: Number(takenAt), era, snapshot } : undefined;
}

/** An event's id, or a position. */
export const afterField: Field<string | Position> = {
  schema: { type: 'string' },
  read(input) {
    const position = typeof input === 'string' && readPosition(input);
    if (position) return { value: position };
    const id = idField.read(input);
    return 'value' in id
      ? id
      : { error: 'Use the last event id, or the position of the last reply.' };
  },
};
