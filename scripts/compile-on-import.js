const { transformSync } = require('@swc/core');
const { resolve } = require('node:path');
const { addHook } = require('pirates');
const options = require('../swc.json');

const APP_ALIAS = {
  baseUrl: resolve(__dirname, '..'),
  paths: { '@/*': ['./apps/mobile/src/*'] },
};

/** Lets Node load TypeScript. Unlike tsx and Playwright, swc writes the decorator metadata that Nest's injection needs. */
exports.compileOnImport = (folder) =>
  addHook(
    (source, filename) =>
      transformSync(source, {
        ...options,
        jsc: { ...options.jsc, ...APP_ALIAS },
        filename,
        swcrc: false,
        sourceMaps: 'inline',
      }).code,
    { exts: ['.ts'], matcher: (filename) => filename.startsWith(folder) },
  );
