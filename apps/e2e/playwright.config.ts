import { defineConfig } from '@playwright/test';
import { browserLaunchOptions } from '@yvo/testbed';
import { API_SOURCES, compileApiOnImport } from './support/api-compiler';

compileApiOnImport();

export default defineConfig({
  testDir: 'tests',
  build: { external: [API_SOURCES] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: browserLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
