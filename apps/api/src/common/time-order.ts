import { asc, desc, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { readTimeCursor } from './paging';

/** For the query builder: the condition and the order of a page whose cursor is a time and an id. */
export function timeOrder(
  first: 'newest' | 'oldest',
  [time, id]: [AnyPgColumn, AnyPgColumn],
  cursor: string | undefined,
) {
  const { cursorAt, cursorId } = readTimeCursor(cursor, first);
  const beyond = sql.raw(first === 'newest' ? '<' : '>');
  return {
    pastCursor: sql`(${time}, ${id}) ${beyond} (${cursorAt}, ${cursorId})`,
    order: [time, id].map(first === 'newest' ? desc : asc),
  };
}
