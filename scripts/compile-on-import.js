const { transformSync } = require('@swc/core');
const { addHook } = require('pirates');
const options = require('../swc.json');

/** Lets Node load TypeScript. Unlike tsx and Playwright, swc writes the decorator metadata that Nest's injection needs. */
exports.compileOnImport = (folder) =>
  addHook(
    (source, filename) =>
      transformSync(source, {
        ...options,
        filename,
        swcrc: false,
        sourceMaps: 'inline',
      }).code,
    { exts: ['.ts'], matcher: (filename) => filename.startsWith(folder) },
  );
