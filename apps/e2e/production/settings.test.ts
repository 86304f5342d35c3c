import { freePort, runYvo } from '@yvo/testbed';

const DATABASE_URL = 'postgres://yvo:secret-word@database.invalid/yvo';
const SMS_URL = 'http://texts.invalid';

async function refusal(settings) {
  const failure = await runYvo(['serve'], settings).catch((error) => error);
  expect(failure.code).toBe(1);
  expect(failure.stderr + failure.stdout).not.toMatch(/secret-word|\n\s+at /);
  return failure.stderr;
}

test.each([
  ['a database', { SMS_URL }, 'DATABASE_URL'],
  ['a way to send codes', { DATABASE_URL }, 'SMTP_URL or SMS_URL'],
  [
    'a sender for its emails',
    { DATABASE_URL, SMTP_URL: 'smtp://mail.invalid' },
    'MAIL_FROM',
  ],
  [
    'a port that is a number',
    { DATABASE_URL, SMS_URL, PORT: 'eighty' },
    'PORT',
  ],
  [
    'a PostgreSQL address',
    { DATABASE_URL: 'mysql://yvo:secret-word@database.invalid', SMS_URL },
    'DATABASE_URL',
  ],
  [
    'proxies that it can tell apart',
    { DATABASE_URL, SMS_URL, TRUSTED_PROXIES: 'true' },
    'TRUSTED_PROXIES',
  ],
])(
  'serve refuses to start without %s, and names the setting',
  async (_what, settings, name) => {
    expect(await refusal(settings)).toContain(name);
  },
);

test('serve says so when nothing answers at DATABASE_URL', async () => {
  const closed = `postgres://yvo:secret-word@127.0.0.1:${await freePort()}/yvo`;
  expect(await refusal({ DATABASE_URL: closed, SMS_URL })).toContain(
    "Can't reach the database at DATABASE_URL",
  );
});
