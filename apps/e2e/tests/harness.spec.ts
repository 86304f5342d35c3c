import { expect, test } from '../support/test';

// The other tests rely on these failing loudly.
test('the harness notices an uncaught error and a policy violation', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.page.evaluate(() => {
    setTimeout(() => {
      throw new Error('Planted error');
    });
    document.body.append(
      Object.assign(document.createElement('script'), { text: 'void 0' }),
    );
  });
  await expect
    .poll(() => phone.problems)
    .toEqual(
      expect.arrayContaining([
        expect.stringContaining('Planted error'),
        expect.stringContaining('Content security policy: script-src'),
      ]),
    );
  phone.problems.length = 0;
});
