const FOLDERS = [
  'libs/rules',
  'apps/api',
  'apps/e2e/devices',
  'apps/e2e/production',
];

// Every project whose tests run in plain Node. The app's run on its own presets.
module.exports = {
  // Jest takes one timeout for a whole run, and warns of a project that has its own.
  projects: FOLDERS.map((folder) => {
    const { testTimeout: _own, ...project } = require(
      `./${folder}/jest.config`,
    );
    return { ...project, rootDir: `<rootDir>/${folder}` };
  }),
  testTimeout: 240_000,
};
