import { MINUTE_MS } from '@yvo/rules';
import { sql } from 'drizzle-orm';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { startTestApi } from '../../../testing/test-api';

const sent = [];
let textsAreDown = false;

const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, session, done) {
    sent.push({
      to: session.envelope.rcptTo.map(({ address }) => address).join(),
      text: await text(stream),
    });
    done();
  },
});
const texts = createServer(async (request, response) => {
  const body = await json(request);
  if (!textsAreDown)
    sent.push({ ...body, authorization: request.headers.authorization });
  response.writeHead(textsAreDown ? 500 : 200).end();
});

let api;
beforeAll(async () => {
  await Promise.all(
    [smtp.server, texts].map((server) =>
      once(server.listen(0, '127.0.0.1'), 'listening'),
    ),
  );
  api = await startTestApi({
    mode: 'production',
    logLevel: 'silent',
    email: {
      smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}`,
      from: 'codes@example.org',
    },
    texts: { url: `http://127.0.0.1:${texts.address().port}`, token: 'secret' },
  });
});
afterAll(async () => {
  await api.stop();
  smtp.close();
  texts.close();
});
afterEach(() => api.clock.reset());

const ask = (contact) => api.as().post('/auth/code').send({ contact });
const verify = (contact, code) =>
  api.as().post('/auth/verify').send({ contact, code });
const lastCode = () => /(\d{6}) is your/.exec(sent.at(-1).text)[1];
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function codeFor(contact) {
  await ask(contact).expect(200);
  return lastCode();
}

test('an emailed code signs in once, whatever the case and spacing', async () => {
  const code = await codeFor('  Ada@Example.ORG ');
  expect(sent.at(-1).to).toBe('ada@example.org');

  const { body } = await verify(
    'ada@example.org',
    `${code.slice(0, 3)} ${code.slice(3)}`,
  ).expect(200);
  expect(body.isNewProfile).toBe(true);
  expect((await api.as(body).get('/me').expect(200)).body.contact).toBe(
    'ada@example.org',
  );
  await verify('ada@example.org', code).expect(400);
});

test.each([
  '(312) 555-0142',
  '312.555.0142',
  '+1 312 555 0142',
  '001-312-555-0142',
  '\u202a+1 (312) 555‑0142\u202c',
])('%j is texted as +13125550142', async (typed) => {
  const code = await codeFor(typed);
  expect(sent.at(-1)).toMatchObject({
    to: '+13125550142',
    authorization: 'Bearer secret',
  });
  await verify('3125550142', code).expect(200);
});

test.each([
  'nobody',
  'a@b',
  '12',
  'a@example.org\r\nBcc: b@example.org',
  'a@example.org,b@example.org',
])('%j is refused, naming the field', async (contact) => {
  expect((await ask(contact).expect(400)).body.fields).toEqual({
    contact: expect.any(String),
  });
});

test('the reply does not tell whether the account exists', async () => {
  const member = await api.make.member();
  const [known, unknown] = [
    await ask(member.contact),
    await ask('unknown@example.org'),
  ];
  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test('production has no stand-in', async () => {
  await verify('member@example.org', '123456').expect(400);
  expect((await api.as().get('/server')).body).toEqual({
    demo: null,
    channels: { email: true, phone: true },
  });
});

test.each([
  [4, 200],
  [5, 400],
])(
  'after %i wrong guesses at once, the right code gets %i',
  async (guesses, status) => {
    const contact = `guess${guesses}@example.org`;
    const code = await codeFor(contact);
    const replies = await Promise.all(
      Array.from({ length: guesses }, () => verify(contact, otherThan(code))),
    );
    expect(replies.map(({ body }) => body.code)).toEqual(
      Array(guesses).fill('wrong_code'),
    );
    await verify(contact, code).expect(status);
  },
);

test.each([
  [9, 200],
  [10.1, 400],
])('after %d minutes the code gets %i', async (minutes, status) => {
  const contact = `wait${status}@example.org`;
  const code = await codeFor(contact);
  api.clock.advance(minutes * MINUTE_MS);
  await verify(contact, code).expect(status);
});

test('a contact gets five codes an hour, and a class can share an address', async () => {
  const replies = await Promise.all(
    Array.from({ length: 7 }, () => ask('+1 312 555 0150')),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    200, 200, 200, 200, 200, 429, 429,
  ]);
  expect(replies.find(({ status }) => status === 429).body.message).toContain(
    '5 codes an hour',
  );
  for (let pupil = 10; pupil < 45; pupil++)
    await ask(`+1 773 555 01${pupil}`).expect(200);
  api.clock.advance(61 * MINUTE_MS);
  await ask('+1 312 555 0150').expect(200);
});

test('a failed send says so and uses up nothing', async () => {
  const code = await codeFor('312 555 0160');
  textsAreDown = true;
  for (let tries = 0; tries < 6; tries++)
    expect((await ask('312 555 0160').expect(503)).body.code).toBe(
      'code_not_sent',
    );
  textsAreDown = false;
  await verify('312 555 0160', code).expect(200);
});

test('neither codes nor tokens are stored readable', async () => {
  const code = await codeFor('hashed@example.org');
  const { token } = (await verify('hashed@example.org', code).expect(200)).body;
  const stored = await api.db.orm.execute(
    sql`select code_hash as secret from one_time_codes union all select token_hash from sessions`,
  );
  expect(stored.length).toBeGreaterThan(1);
  expect(
    stored.filter(({ secret }) => secret === code || secret.includes(token)),
  ).toEqual([]);
});

test('sign-out ends that session and its socket, and no other', async () => {
  const phone = await api.make.member();
  const tablet = (await verify(phone.contact, await codeFor(phone.contact)))
    .body;
  const [phoneLink, tabletLink] = [
    await api.connect(phone),
    await api.connect(tablet),
  ];
  const closed = once(phoneLink.socket, 'disconnect');

  await api.as(phone).post('/auth/sign-out').expect(204);

  await closed;
  await api.as(phone).get('/me').expect(401);
  await expect(api.connect(phone)).rejects.toThrow('signed_out');
  await api.as(tablet).get('/me').expect(200);
  expect(tabletLink.socket.connected).toBe(true);
});

test('a suspended account cannot sign in', async () => {
  const member = await api.make.member({ suspendedAt: api.clock.iso() });
  await api.as(member).get('/me').expect(401);
  expect(
    (await verify(member.contact, await codeFor(member.contact)).expect(403))
      .body.code,
  ).toBe('suspended');
});

test('a new contact needs its own code, which signs nobody in', async () => {
  const [member, other] = [await api.make.member(), await api.make.member()];
  const change = async (contact) => {
    await api.as(member).post('/me/contact/code').send({ contact }).expect(200);
    await verify(contact, lastCode()).expect(400);
    await api
      .as(member)
      .post('/me/contact/verify')
      .send({ contact, code: otherThan(lastCode()) })
      .expect(400);
    return api
      .as(member)
      .post('/me/contact/verify')
      .send({ contact, code: lastCode() });
  };
  expect((await change(other.contact)).body.code).toBe('contact_taken');
  expect((await change('Moved@example.org')).body.contact).toBe(
    'moved@example.org',
  );
  expect(
    (await verify('moved@example.org', await codeFor('moved@example.org'))).body
      .userId,
  ).toBe(member.id);
});

test('a channel that is not set up says so', async () => {
  const emailOnly = await startTestApi({
    mode: 'production',
    email: {
      smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}`,
      from: 'codes@example.org',
    },
  });
  const { status, body } = await emailOnly
    .as()
    .post('/auth/code')
    .send({ contact: '312 555 0142' });
  await emailOnly.stop();
  expect([status, body.code]).toEqual([400, 'channel_unavailable']);
});
