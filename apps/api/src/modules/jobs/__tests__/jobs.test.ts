import { HOUR_MS, MINUTE_MS } from '@yvo/rules';
import { Settings } from '../../../config/settings';
import { startTestApi } from '../../../testing/test-api';
import { Jobs } from '../jobs';

let api;
beforeAll(async () => {
  api = await startTestApi({ logLevel: 'silent' });
});
afterAll(() => api.stop());

function processWith(name, work) {
  const jobs = new Jobs(api.db, api.clock, api.app.get(Settings));
  jobs.every(name, HOUR_MS, work);
  return jobs;
}

test('several processes run a job once a period between them', async () => {
  const work = jest.fn(async () => {});
  const tick = () =>
    Promise.all([1, 2, 3].map(() => processWith('shared', work).runDue()));
  await tick();
  api.clock.advance(30 * MINUTE_MS);
  await tick();
  expect(work).toHaveBeenCalledTimes(1);
  api.clock.advance(31 * MINUTE_MS);
  await tick();
  expect(work).toHaveBeenCalledTimes(2);
});

test('a failed run is tried again before its next period', async () => {
  const work = jest
    .fn()
    .mockRejectedValueOnce(new Error('lost'))
    .mockResolvedValue(undefined);
  const jobs = processWith('flaky', work);
  expect(await jobs.runDue()).toEqual(['flaky']);
  api.clock.advance(16 * MINUTE_MS);
  expect(await jobs.runDue()).toEqual([]);
  expect(work).toHaveBeenCalledTimes(2);
});
