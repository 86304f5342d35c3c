import { test as base, type Browser, expect } from '@playwright/test';
import { startYvo, type Yvo } from '@yvo/testbed';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestApi, type TestApi } from '../../api/src/testing/test-api';
import { Phone, type PhoneOptions } from './phone';

type OpenPhone = (options?: PhoneOptions) => Promise<Phone>;

interface TestFixtures {
  /** The real server with the web build, on an empty database of this test's own. */
  api: TestApi;
  /** Opens the app that `api` serves. */
  openPhone: OpenPhone;
  /** Opens the app that `demo` serves. */
  openDemo: OpenPhone;
}

interface WorkerFixtures {
  /** The built `yvo demo` with its sample data, which a worker's tests share. */
  demo: Yvo;
}

async function providePhones(
  browser: Browser,
  origin: string,
  provide: (open: OpenPhone) => Promise<void>,
) {
  const phones: Phone[] = [];
  await provide(async (options) => {
    const phone = await Phone.open(browser, origin, options);
    phones.push(phone);
    return phone;
  });
  await Promise.all(phones.map((phone) => phone.close()));
  expect(phones.flatMap((phone) => phone.problems)).toEqual([]);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  api: async ({}, provide) => {
    const api = await startTestApi();
    await provide(api);
    await api.stop();
  },

  demo: [
    async ({}, provide) => {
      const folder = await mkdtemp(join(tmpdir(), 'yvo-demo-'));
      const demo = await startYvo(['demo'], { DATA_DIR: folder });
      await provide(demo);
      await demo.stop();
      await rm(folder, { recursive: true });
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  openPhone: ({ browser, api }, provide) =>
    providePhones(browser, api.origin, provide),
  openDemo: ({ browser, demo }, provide) =>
    providePhones(browser, demo.origin, provide),
});

export { expect };
