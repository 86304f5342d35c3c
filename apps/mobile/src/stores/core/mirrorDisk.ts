import type { KeyValueStorage } from '@/device/ports';
import {
  type Chunk,
  type Head,
  holdsSameRows,
  packChunk,
  parseChunk,
  parseHead,
} from './chunks';
import type { Held, MirrorName } from './held';
import { mirrorPrefix, under } from './keys';

// With a full outbox this stays under 4 MB. No one list may crowd out the rest.
const MIRROR_BYTES = 3_400_000;
const LIST_BYTES = 3_100_000;

const sizeOf = (chunks: readonly Chunk[]) =>
  chunks.reduce((sum, chunk) => sum + chunk.bytes, 0);

/** One account's mirror in storage. Calls must not overlap, except those of `read`. */
export function createMirrorDisk(
  storage: KeyValueStorage,
  userId: string,
  newId: () => string,
) {
  const stored = new Map<MirrorName, readonly Chunk[]>();
  const headKey = (name: MirrorName) => mirrorPrefix(userId) + name;
  const chunkKey = (name: MirrorName, index: number) =>
    `${headKey(name)}.${index}`;
  const keysOf = (name: MirrorName, keys: readonly string[]) => [
    headKey(name),
    ...under(`${headKey(name)}.`, keys),
  ];

  /** A list that is damaged in any way reads as missing, and is pulled again. */
  async function read(
    name: MirrorName,
    keys: readonly string[],
  ): Promise<Held<unknown> | undefined> {
    const texts = new Map(
      await storage.multiGet(keysOf(name, keys)).catch(() => []),
    );
    const head = parseHead(texts.get(headKey(name)));
    const chunks = head?.chunks.map((expected, index) =>
      parseChunk(texts.get(chunkKey(name, index)), expected),
    );
    if (!head || !chunks?.every((chunk) => chunk !== undefined)) return;
    stored.set(name, chunks);
    return {
      version: head.version,
      nextCursor: head.nextCursor,
      rows: chunks.flatMap((chunk) => chunk.rows),
      revs: chunks.flatMap((chunk) => chunk.revs),
    };
  }

  async function remove(name: MirrorName) {
    stored.delete(name);
    await storage.multiRemove(keysOf(name, await storage.getAllKeys()));
  }

  /** The chunks that we wrote and that another tab has not since replaced. */
  async function intactChunks(name: MirrorName) {
    const [entry] = await storage.multiGet([headKey(name)]).catch(() => []);
    const head = parseHead(entry?.[1]);
    return (stored.get(name) ?? []).map((chunk, index) =>
      head?.chunks[index]?.stamp === chunk.stamp ? chunk : undefined,
    );
  }

  function plan(
    name: MirrorName,
    held: Held<unknown>,
    intact: readonly (Chunk | undefined)[],
    room: number,
  ) {
    const chunks: Chunk[] = [];
    const pairs: [string, string][] = [];
    let count = 0;
    let bytes = 0;
    while (count < held.rows.length) {
      const old = intact[chunks.length];
      const next =
        old && holdsSameRows(old, held, count)
          ? { chunk: old, text: undefined }
          : packChunk(held, count, newId().slice(0, 8));
      if (!next || bytes + next.chunk.bytes > room) break;
      if (next.text) pairs.push([chunkKey(name, chunks.length), next.text]);
      chunks.push(next.chunk);
      count += next.chunk.rows.length;
      bytes += next.chunk.bytes;
    }
    const whole = count === held.rows.length;
    const head: Head = {
      version: whole ? held.version : '',
      nextCursor: whole ? held.nextCursor : null,
      chunks: chunks.map(({ stamp, bytes }) => ({ stamp, bytes })),
    };
    pairs.push([headKey(name), JSON.stringify(head)]);
    return { chunks, pairs, nothingFits: count === 0 && !whole };
  }

  /** Writes the chunks that changed. A list that does not fit is cut short, with no version. */
  async function write(name: MirrorName, held: Held<unknown>) {
    const others = [...stored].flatMap(([other, chunks]) =>
      other === name ? [] : chunks,
    );
    let room = Math.min(LIST_BYTES, MIRROR_BYTES - sizeOf(others));
    let intact = await intactChunks(name);
    for (;;) {
      const { chunks, pairs, nothingFits } = plan(name, held, intact, room);
      if (nothingFits) return remove(name);
      try {
        await storage.multiSet(pairs);
      } catch {
        await remove(name);
        if (chunks.length === 0) return;
        intact = [];
        room = sizeOf(chunks) / 2;
        continue;
      }
      stored.set(name, chunks);
      if (intact.length === chunks.length) return;
      const live = new Set(chunks.map((_, index) => chunkKey(name, index)));
      const all = under(`${headKey(name)}.`, await storage.getAllKeys());
      const spare = all.filter((key) => !live.has(key));
      if (spare.length > 0) await storage.multiRemove(spare);
      return;
    }
  }

  /** Frees the room of the largest list, and names it. */
  async function evictLargest(): Promise<MirrorName | undefined> {
    const [largest] = [...stored].sort(
      ([, one], [, other]) => sizeOf(other) - sizeOf(one),
    );
    if (largest) await remove(largest[0]);
    return largest?.[0];
  }

  return { read, write, evictLargest };
}
