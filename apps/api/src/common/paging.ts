import { LIMITS, type Page, type PageQuery } from '@yvo/contract';
import {
  idField,
  instantField,
  numberField,
  optional,
  textField,
  type Field,
} from '@yvo/rules';
import { invalid } from './api-error';
import { Rule } from './dto';

export class PageDto implements PageQuery {
  @Rule(optional(textField({ max: 200 })))
  cursor?: string;

  @Rule(optional(numberField({ min: 1, max: LIMITS.pageItems, whole: true })))
  limit: number = LIMITS.defaultPageItems;
}

/** `rows` were fetched with `limit + 1`, and the extra one shows that there is more. */
export function toPage<Item>(
  rows: Item[],
  limit: number,
  keyOf: (last: Item) => (string | number)[],
): Page<Item> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return {
    items,
    nextCursor: rows.length > limit && last ? keyOf(last).join('_') : null,
  };
}

/** The key that `toPage` wrote, or null on the first page. */
export function readCursor<Key extends unknown[]>(
  cursor: string | undefined,
  ...fields: { [Index in keyof Key]: Field<Key[Index]> }
): Key | null {
  if (cursor === undefined) return null;
  const parts = cursor.split('_');
  return fields.map((field, index) => {
    const reading = field.read(parts[index]);
    if ('error' in reading)
      throw invalid({ cursor: 'Use the nextCursor of the page before.' });
    return reading.value;
  }) as Key;
}

export const FIRST_ID = '00000000-0000-0000-0000-000000000000';

/** For lists ordered by a time and then id. The first page gets a key outside all rows, so one statement serves every page. */
export function readTimeCursor(
  cursor: string | undefined,
  order: 'newest' | 'oldest',
): { cursorAt: string; cursorId: string } {
  const [cursorAt, cursorId] = readCursor(cursor, instantField, idField) ?? [
    order === 'newest' ? 'infinity' : '-infinity',
    FIRST_ID,
  ];
  return { cursorAt, cursorId };
}

export const timeKey = (row: { createdAt: string; id: string }) => [
  row.createdAt,
  row.id,
];
