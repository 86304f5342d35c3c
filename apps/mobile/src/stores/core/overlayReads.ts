import type { AppNotification, ReadItem, SyncItem } from '@yvo/contract';

const readsIn = (items: readonly SyncItem[]) =>
  items.filter((item): item is ReadItem => item.kind === 'read');

/** Tells whether a notification is unread once unsynced reads are counted. */
export function unreadTest(items: readonly SyncItem[]) {
  const reads = readsIn(items);
  const ids = new Set(reads.flatMap((read) => read.notificationIds));
  return ({ id, readAt, createdAt }: AppNotification) =>
    readAt === null &&
    !ids.has(id) &&
    !reads.some(({ upTo }) => upTo !== undefined && createdAt <= upTo);
}

/** The server's count less unsynced reads. `rows` are the newest notifications; the count also covers older ones. */
export function countUnread(
  serverCount: number,
  rows: readonly AppNotification[],
  items: readonly SyncItem[],
): number {
  const reads = readsIn(items);
  if (reads.length === 0) return serverCount;
  const amongRows = rows.filter(unreadTest(items)).length;
  if (reads.some((read) => read.upTo !== undefined)) return amongRows;
  const held = new Set(rows.map((row) => row.id));
  const olderRead = new Set(
    reads.flatMap((read) => read.notificationIds).filter((id) => !held.has(id)),
  );
  const older = serverCount - rows.filter((row) => !row.readAt).length;
  return amongRows + Math.max(0, older - olderRead.size);
}
