// `node scripts/run.js FILE [arguments]` installs what is missing, then calls the TypeScript file's `run`.
// It is the first thing to run in a fresh clone, so it needs nothing but Node.
const { join, resolve } = require('node:path');
const { installIfNeeded } = require('./install');

const root = resolve(__dirname, '..');
const [file, ...args] = process.argv.slice(2);

process.chdir(root);
Object.assign(process.env, {
  EXPO_NO_TELEMETRY: '1',
  NX_DAEMON: 'false',
  NX_NO_CLOUD: 'true',
});

function leaveGlobalInstall({ env }) {
  // To build a git URL, npm runs `npm install` in a temporary clone. It hands that `--global` too, and so links the clone.
  if (
    env.npm_config_global &&
    env._PACOTE_NO_PREPARE_ &&
    !env.npm_config_install_links
  )
    throw new Error(
      'Add --install-links to install a git URL with --global. Without it npm leaves a link to a folder that it deletes.',
    );
  // The npm commands that build this checkout would inherit it.
  delete env.npm_config_global;
}

async function main() {
  leaveGlobalInstall(process);
  installIfNeeded();
  require('./compile-on-import').compileOnImport(root);
  process.setSourceMapsEnabled(true);
  await require(join(root, file)).run(args);
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
