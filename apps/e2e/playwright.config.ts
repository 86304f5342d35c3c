import { defineConfig } from '@playwright/test';
import { browserLaunchOptions } from '@yvo/testbed';
import { resolve } from 'node:path';
import { compileOnImport } from '../../scripts/compile-on-import';

const API_SOURCES = resolve(__dirname, '../api/src');
compileOnImport(API_SOURCES);

export default defineConfig({
  testDir: 'tests',
  build: { external: [`${API_SOURCES}/**`] },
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
