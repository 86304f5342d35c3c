import type { CollectionUpdate } from '@yvo/contract';
import type { Held } from '@/stores/core/held';
import type { RowsChange } from './source';

export const NOTHING_HELD: Held<never> = {
  rows: [],
  revs: [],
  version: '',
  nextCursor: null,
};

const sameRows = (one: readonly unknown[], other: readonly unknown[]) =>
  one.length === other.length && one.every((row, at) => row === other[at]);

/** Builds a collection from a pull, reusing the rows that the request said were held. */
export function mergeUpdate<Row>(
  held: Held<Row>,
  update: CollectionUpdate<Row>,
): Held<Row> {
  const byRev = new Map(held.revs.map((rev, at) => [rev, held.rows[at]]));
  const revs = update.rows.map((entry) =>
    typeof entry === 'string' ? entry : entry.rev,
  );
  const rows = update.rows.map((entry) => {
    const row = typeof entry === 'string' ? byRev.get(entry) : entry.row;
    if (row === undefined) throw new Error('A pull named a row not held.');
    return row;
  });
  return {
    rows: sameRows(rows, held.rows) ? held.rows : rows,
    revs,
    version: update.version,
    nextCursor: update.nextCursor,
  };
}

/** Changes rows on the device. Changed rows lose their fingerprint, so the next pull sends them afresh. */
export function patchHeld<Row>(
  held: Held<Row>,
  change: RowsChange<Row>,
  keepVersion: boolean,
): Held<Row> {
  const rows = change(held.rows);
  if (sameRows(rows, held.rows)) return held;
  if (keepVersion) return { ...held, rows };
  const revOf = new Map(held.rows.map((row, at) => [row, held.revs[at]]));
  const revs = rows.map((row) => revOf.get(row) ?? '');
  return { ...held, rows, revs, version: '' };
}
