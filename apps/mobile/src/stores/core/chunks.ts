import type { Held } from './held';
import { parseStored } from './parseStored';

// Small chunks keep the write after one swipe small.
const CHUNK_ROWS = 25;
const CHUNK_BYTES = 450_000;

/** A run of rows under one storage key. */
export interface Chunk {
  /** Also in the head, which so detects a chunk from another write. */
  stamp: string;
  bytes: number;
  rows: readonly unknown[];
  revs: readonly string[];
}

/** Stored under the collection's own key. Chunk `n` is under `key.n`. */
export interface Head {
  version: string;
  nextCursor: string | null;
  chunks: { stamp: string; bytes: number }[];
}

export const byteLength = (text: string) =>
  new TextEncoder().encode(text).length;

export function parseHead(text: string | null | undefined): Head | undefined {
  const head = parseStored(text) as Partial<Head> | null | undefined;
  return typeof head?.version === 'string' &&
    Array.isArray(head.chunks) &&
    head.chunks.every((chunk) => typeof chunk?.bytes === 'number')
    ? (head as Head)
    : undefined;
}

export function parseChunk(
  text: string | null | undefined,
  expected: Head['chunks'][number],
): Chunk | undefined {
  const chunk = parseStored(text) as Partial<Chunk> | null | undefined;
  return chunk?.stamp === expected.stamp &&
    Array.isArray(chunk.rows) &&
    Array.isArray(chunk.revs) &&
    chunk.rows.every((row) => typeof row === 'object' && row !== null)
    ? { ...expected, rows: chunk.rows, revs: chunk.revs }
    : undefined;
}

export const holdsSameRows = (
  chunk: Chunk,
  held: Held<unknown>,
  start: number,
) =>
  chunk.rows.length === Math.min(CHUNK_ROWS, held.rows.length - start) &&
  chunk.rows.every((row, index) => row === held.rows[start + index]);

/** The chunk that begins at a row, or undefined when that row alone is too large. */
export function packChunk(
  held: Held<unknown>,
  start: number,
  stamp: string,
): { chunk: Chunk; text: string } | undefined {
  for (let count = CHUNK_ROWS; count > 0; count = Math.floor(count / 2)) {
    const rows = held.rows.slice(start, start + count);
    const revs = held.revs.slice(start, start + count);
    const text = JSON.stringify({ stamp, revs, rows });
    const bytes = byteLength(text);
    if (bytes <= CHUNK_BYTES) {
      return { chunk: { stamp, bytes, rows, revs }, text };
    }
  }
  return undefined;
}
