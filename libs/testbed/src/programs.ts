import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

export const REPOSITORY_ROOT = resolve(__dirname, '../../..');

export const isRoot = () => process.getuid?.() === 0;

/** The full path of the first of `names` on the PATH, or else in `otherFolders`. */
export function findProgram(
  names: string[],
  otherFolders: string[] = [],
): string | undefined {
  const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...otherFolders,
  ];
  return names
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((path) => existsSync(path));
}
