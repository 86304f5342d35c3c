import { transformSync } from '@swc/core';
import { REPOSITORY_ROOT } from '@yvo/testbed';
import { join } from 'node:path';
import { addHook } from 'pirates';

const API_FOLDER = join(REPOSITORY_ROOT, 'apps/api/src');
export const API_SOURCES = `${API_FOLDER}/**`;

/** Nest's injection needs decorator metadata, which Playwright's own compiler does not write. */
export function compileApiOnImport(): void {
  addHook(
    (source, filename) =>
      transformSync(source, {
        filename,
        configFile: join(REPOSITORY_ROOT, 'swc.json'),
        swcrc: false,
        sourceMaps: 'inline',
      }).code,
    { exts: ['.ts'], matcher: (filename) => filename.startsWith(API_FOLDER) },
  );
}
