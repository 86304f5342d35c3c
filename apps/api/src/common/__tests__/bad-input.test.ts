import { API_PREFIX, LIMITS } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describeError } from '../../database/errors';
import { everythingStored } from '../../testing/everything-stored';
import { startTestApi } from '../../testing/test-api';

let api, member;
beforeAll(async () => {
  api = await startTestApi();
  member = await api.make.member();
});
afterAll(() => api.stop());

const postRaw = (path, body) =>
  api.as(member).post(path).type('json').send(body);

const callerFor = (path) =>
  path.startsWith('/partner')
    ? api.make.staff()
    : path.startsWith('/moderation')
      ? api.make.moderator()
      : api.make.member();

test('a link that was cut short is refused in words for a member', async () => {
  const { body } = await api
    .as(member)
    .get(`/rewards/${randomUUID().slice(0, 20)}`)
    .expect(400);
  expect(body.message).toMatch(/^That link is broken/);
});

test('every documented field refuses a value of the wrong shape by name, and nothing changes', async () => {
  const { body: docs } = await api.as().get('/docs-json').expect(200);
  const attempts = [];
  for (const [documented, methods] of Object.entries(docs.paths)) {
    const path = documented.slice(API_PREFIX.length);
    const caller = await callerFor(path);
    const anyId = randomUUID();
    const url = path.replace(/\{\w+\}/g, anyId);
    for (const [method, { requestBody, parameters }] of Object.entries(
      methods,
    )) {
      const dto = requestBody?.content['application/json']?.schema.$ref
        ?.split('/')
        .at(-1);
      for (const field of Object.keys(
        docs.components.schemas[dto]?.properties ?? {},
      )) {
        for (const value of ['a\u0000b', 1e300]) {
          attempts.push({
            label: `${method} ${path} ${field}`,
            field,
            send: () =>
              api
                .as(caller)
                [method](url)
                .send({ [field]: value }),
          });
        }
      }
      for (const { name: field } of parameters.filter(
        (parameter) => parameter.in === 'query',
      )) {
        attempts.push({
          label: `${method} ${path}?${field}`,
          field,
          send: () =>
            api
              .as(caller)
              [method](url)
              .query({ [field]: 'a\u0000b' }),
        });
      }
      const [, field] = /\{(\w+)\}/.exec(path) ?? [];
      if (field && !dto)
        attempts.push({
          label: `${method} ${path}`,
          field,
          send: () => api.as(caller)[method](url.replace(anyId, 'nope')),
        });
    }
  }
  expect(attempts.length).toBeGreaterThan(40);

  const before = await everythingStored(api.db);
  const misses = [];
  for (const { label, field, send } of attempts) {
    const { status, body } = await send();
    if (status !== 400 || !body.fields?.[field] || !body.requestId)
      misses.push(`${label}: ${status} ${body.message}`);
  }
  expect(misses).toEqual([]);
  expect(await everythingStored(api.db)).toEqual(before);
});

test.each([
  ['broken JSON', '{"items": [', 'body'],
  ['a list for a body', '[]', 'items'],
  [
    'deep nesting',
    `{"items":{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}}`,
    'items',
  ],
  [
    'too many items',
    JSON.stringify({ items: Array(LIMITS.syncItems + 1).fill({}) }),
    'items',
  ],
])('%s is a 400', async (_name, body, field) => {
  expect((await postRaw('/sync', body).expect(400)).body).toMatchObject({
    code: 'invalid',
    fields: { [field]: expect.any(String) },
  });
});

test('a body past the limit is a 413 that names it', async () => {
  const { body } = await postRaw(
    '/sync',
    JSON.stringify({ items: ['x'.repeat(LIMITS.jsonBodyBytes)] }),
  ).expect(413);
  expect(body.message).toContain('256 kB');
});

test('a malformed sync item holds up none behind it', async () => {
  const { id: opportunityId } = await api.make.opportunity();
  const swipe = {
    id: randomUUID(),
    kind: 'swipe',
    opportunityId,
    direction: 'interest',
    createdAt: api.clock.iso(),
  };
  const items = [
    null,
    7,
    { id: 'x', kind: 'constructor' },
    { ...swipe, id: randomUUID(), createdAt: '2027-02-30T10:00:00Z' },
    swipe,
  ];
  const { body } = await api
    .as(member)
    .post('/sync')
    .send({ items })
    .expect(200);
  expect(body.results.map(({ rejectCode }) => rejectCode)).toEqual([
    'invalid',
    'invalid',
    'invalid',
    'invalid',
    null,
  ]);
  expect(Object.keys(body.results[3].fields)).toEqual(['createdAt']);
});

test('an unknown route has the error shape too', async () => {
  const { body, headers } = await api.as().get('/nowhere').expect(404);
  expect(body).toEqual({
    code: 'not_found',
    message: expect.any(String),
    requestId: headers['x-request-id'],
  });
});

test('an account past 600 requests a minute is refused, and others are not', async () => {
  const busy = await api.make.member();
  const request = () => api.as(busy).post('/sync').send({ items: [] });
  for (let batch = 0; batch < LIMITS.requestsPerMinute / 20; batch++)
    await Promise.all(Array.from({ length: 20 }, () => request().expect(200)));
  expect((await request().expect(429)).body.message).toContain(
    '600 requests a minute',
  );
  await api.as(member).get('/me').expect(200);
});

test("a failed query's parameters stay out of the log", async () => {
  const error = await api.db.orm
    .execute(sql`select ${'child@example.org\n    at home'}::uuid`)
    .catch((caught) => caught);
  expect(error.message).toContain('child@example.org');
  expect(describeError(error)).toContain('22P02');
  expect(describeError(error)).not.toMatch(/child@example|at home/);
});
