import { afterAll, afterEach, beforeAll } from '@jest/globals';
import type { Fixtures } from '../../../api/src/testing/fixtures';
import { startTestApi, type TestApi } from '../../../api/src/testing/test-api';
import { killPhones } from './phone';

/** Gives a test file the real API, and ends its phones after each test. */
export function withServer(ready: (api: TestApi) => void): void {
  let api: TestApi;
  beforeAll(async () => ready((api = await startTestApi())));
  afterEach(async () => {
    await killPhones();
    api.clock.reset();
  });
  afterAll(() => api.stop());
}

let towns = 0;

/** Fixtures in a town of their own, so that no other test's opportunities show. */
export function newTown(api: TestApi): Fixtures {
  towns += 1;
  return api.make.in({
    lat: 2 * Math.floor(towns / 80),
    lng: 2 * (towns % 80),
  });
}
