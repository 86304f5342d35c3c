// Every project whose tests run in plain Node. The app's run on its own presets.
module.exports = {
  projects: [
    'libs/rules',
    'apps/api',
    'apps/e2e/devices',
    'apps/e2e/production',
  ].map((folder) => `<rootDir>/${folder}/jest.config.js`),
  testTimeout: 240_000,
};
