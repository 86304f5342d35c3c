// Run after `expo export`: lists the build's files for the service worker.
const { createHash } = require('node:crypto');
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join, relative, resolve, sep } = require('node:path');

// The QR reader and crash reports are large, and of no use without a connection.
const NEEDS_CONNECTION = /(^|\/)sentry-[^/]*$|\.wasm$/;
const NOT_THE_APP = /^(sw\.js|metadata\.json)$|\.map$/;

const dist = resolve(process.argv[2] ?? 'dist');
const files = readdirSync(dist, { recursive: true, withFileTypes: true })
  .filter((entry) => entry.isFile())
  .map((entry) => relative(dist, join(entry.parentPath, entry.name)))
  .map((path) => path.replaceAll(sep, '/'))
  .filter((path) => !NEEDS_CONNECTION.test(path) && !NOT_THE_APP.test(path))
  .sort();

const hash = createHash('sha256');
for (const file of files) hash.update(readFileSync(join(dist, file)));

const build = {
  version: hash.digest('hex').slice(0, 16),
  files: files.map((file) => `/${file}`),
};
const worker = readFileSync(require.resolve('./service-worker.js'), 'utf8');
writeFileSync(
  join(dist, 'sw.js'),
  `const BUILD = ${JSON.stringify(build)};\n${worker}`,
);
