// `node scripts/run.js FILE [arguments]` installs what is missing, then calls the TypeScript file's `run`.
// It is the first thing to run in a fresh clone, so it needs nothing but Node.
const { join, resolve } = require('node:path');
const { installIfNeeded } = require('./install');

const root = resolve(__dirname, '..');
const [file, ...args] = process.argv.slice(2);

process.chdir(root);
Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NX_DAEMON: 'false',
  NX_NO_CLOUD: 'true',
});

async function main() {
  installIfNeeded();
  require('./compile-on-import').compileOnImport(root);
  process.setSourceMapsEnabled(true);
  await require(join(root, file)).run(args);
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
