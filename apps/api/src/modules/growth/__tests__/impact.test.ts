import { DAY_MS, MINUTE_MS } from '@yvo/rules';
import { checkInItem, northOf, onNow } from '../../../testing/check-in-steps';
import { startTestApi } from '../../../testing/test-api';

const TITLE = '=<b>Café</b> 🌱';

let api, member;
beforeAll(async () => {
  api = await startTestApi();
  api.clock.moveTo('2027-03-02T03:00:00Z');
  member = await api.make.member({ displayName: '<i>Zoë</i>' });
  const first = await onNow(api, { title: TITLE });
  await api.sync(member, checkInItem(api, first));
  await api.sync(await api.make.member(), checkInItem(api, first));
  api.clock.advance(31 * DAY_MS);
  const [startAt, endAt] = [0, 90 * MINUTE_MS].map((ms) =>
    new Date(Date.parse('2027-04-02T03:00:00Z') + ms).toISOString(),
  );
  await api.sync(
    member,
    checkInItem(
      api,
      await onNow(api, {
        partnerId: first.partnerId,
        startAt,
        endAt,
        serviceHours: 0.5,
      }),
    ),
    checkInItem(api, await onNow(api), northOf(first, 2000)),
  );
});
afterAll(() => api.stop());

test('impact adds up accepted check-ins, for 30 days, all time and everyone', async () => {
  await api.runJobs();
  expect(await api.pull(member, 'impact')).toEqual([
    {
      last30Days: {
        hours: 1.5,
        attended: 1,
        serviceHours: 0.5,
        partnersHelped: 1,
      },
      allTime: {
        hours: 3.5,
        attended: 2,
        serviceHours: 2.5,
        partnersHelped: 1,
      },
      community: {
        hours: 5.5,
        attended: 3,
        serviceHours: 4.5,
        partnersHelped: 1,
      },
    },
  ]);
});

test('the service record pages, newest first', async () => {
  const { body } = await api.as(member).get('/service-record?limit=1');
  expect(body.items).toMatchObject([
    { hours: 1.5, serviceHours: 0.5, method: 'location' },
  ]);
  expect(
    (await api.as(member).get(`/service-record?cursor=${body.nextCursor}`))
      .body,
  ).toMatchObject({ items: [{ title: TITLE }], nextCursor: null });
});

test("its files give the venue's date, and keep people's text as text", async () => {
  const { text } = await api.as(member).get('/service-record/csv');
  expect(text).toContain(
    `"2027-03-01","'${TITLE}","Greenway Friends",2,2,"Location"`,
  );
  const { html } = (await api.as(member).get('/service-record/page')).body;
  expect(html).toContain('&lt;i&gt;Zoë&lt;/i&gt;');
  expect(html).not.toContain('<b>');
  expect(html).toMatch(/Total.*2 attended.*3\.5.*2\.5/);
});
