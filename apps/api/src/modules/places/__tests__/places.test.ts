import { startTestApi } from '../../../testing/test-api';

let api, member;
beforeAll(async () => {
  api = await startTestApi();
  member = await api.make.member();
});
afterAll(() => api.stop());

const search = async (query) =>
  (await api.as(member).get('/places').query(query).expect(200)).body;

test.each([
  ['chic', 'Chicago', 'Illinois'],
  ['  LEEDS ', 'Leeds', 'England'],
  ['leeds, alabama', 'Leeds', 'Alabama'],
  ['Leeds UK', 'Leeds', 'England'],
  ['sao paulo', 'São Paulo', 'São Paulo'],
  ['SA\u0303O PAULO, brazil', 'São Paulo', 'São Paulo'],
  ['springfield, IL', 'Springfield', 'Illinois'],
  ['Portland Maine USA', 'Portland', 'Maine'],
  ['saint louis mo', 'St. Louis', 'Missouri'],
  ['new york', 'New York City', 'New York'],
  ['New York, NY', 'New York City', 'New York'],
  ['winston salem', 'Winston-Salem', 'North Carolina'],
  ['york', 'York', 'England'],
])('%j finds %s, %s first', async (q, name, region) => {
  const [first] = (await search({ q })).items;
  expect(first).toMatchObject({
    name,
    region: expect.stringMatching(new RegExp(region.replace('ã', '.'))),
  });
});

test('a place has its country and position', async () => {
  expect((await search({ q: 'lodz' })).items[0]).toMatchObject({
    name: 'Łódź',
    country: 'Poland',
    lat: expect.closeTo(51.8, 0),
    lng: expect.closeTo(19.5, 0),
  });
});

test('pages follow on without a repeat', async () => {
  const first = await search({ q: 'spring', limit: 3 });
  const second = await search({
    q: 'spring',
    limit: 3,
    cursor: first.nextCursor,
  });
  expect([...first.items, ...second.items]).toEqual(
    (await search({ q: 'spring', limit: 6 })).items,
  );
});

test.each(['', ' , ', 'zzzzqq', "%' or 1=1 --"])(
  '%j finds nothing',
  async (q) => {
    expect(await search({ q })).toEqual({ items: [], nextCursor: null });
  },
);
