import type { VerifyReply } from '@yvo/contract';
import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { call } from '../production/site';
import { findLayoutFaults } from '../support/layout';
import { type Phone, SMALL_SCREEN } from '../support/phone';
import { pathOf, SCREENS, type Screens } from '../support/screens';
import { expect, test } from '../support/test';

const ROUTES = resolve(__dirname, '../../mobile/app');
const USUAL_FONT_SIZE = 16;

const setTextSize = (phone: Phone, percent: number) =>
  phone.devtools.send('Page.setFontSizes', {
    fontSizes: { standard: (USUAL_FONT_SIZE * percent) / 100 },
  });

async function expectToHold(phone: Phone, name: string) {
  const { page } = phone;
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
  await expect(page.getByText("That didn't load")).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  await phone.screenshot(`every-screen/${name.replace(/\W+/g, '-')}`);
  await phone.expectAccessible();
  await expect.poll(() => page.evaluate(findLayoutFaults)).toEqual([]);
}

test('every route has a way to be opened here', () => {
  const routes = readdirSync(ROUTES, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', ''));
  expect(Object.values(SCREENS).flatMap(Object.keys).sort()).toEqual(
    routes.sort(),
  );
});

test('the layout check notices what is too wide, clipped or covered', async ({
  page,
}) => {
  await page.setViewportSize(SMALL_SCREEN);
  await page.setContent(`<!doctype html>
    <button>Fine</button>
    <p dir="auto" style="width: 400px">Wide</p>
    <div style="height: 8px; overflow: hidden"><button>Cut</button></div>
    <button style="position: fixed; bottom: 0">Under</button>
    <div style="position: fixed; inset: 400px 0 0"></div>`);
  expect(await page.evaluate(findLayoutFaults)).toEqual([
    'Sticks out sideways: Wide',
    'Clipped: Cut',
    'Out of reach: Under',
  ]);
});

for (const percent of [100, 200])
  test.describe(`at 320 wide and ${percent}% text`, () => {
    test("sign-in follows the browser's text size, and holds", async ({
      openDemo,
    }) => {
      const phone = await openDemo({
        viewport: SMALL_SCREEN,
        path: 'about:blank',
      });
      await setTextSize(phone, percent);
      await phone.page.goto('/');
      await expect(
        phone.page.getByRole('textbox', { name: 'Email or phone' }),
      ).toHaveCSS('font-size', `${(USUAL_FONT_SIZE * percent) / 100}px`);
      await expect(phone.page.getByText('Send code')).toHaveCSS(
        'font-size',
        `${(USUAL_FONT_SIZE * percent) / 100}px`,
      );
      await expectToHold(phone, `${percent} sign-in`);
    });

    for (const [account, screens] of Object.entries<Screens>(SCREENS))
      test(`every ${account} screen passes axe and holds`, async ({
        demo,
        openDemo,
      }) => {
        test.slow();
        const verified = await call(demo)
          .post('/auth/verify')
          .send({ contact: `${account}@example.org`, code: '123456' })
          .expect(200);
        const { token, userId } = verified.body as VerifyReply;
        const phone = await openDemo({
          as: { id: userId, token },
          viewport: SMALL_SCREEN,
          reducedMotion: 'reduce',
          path: 'about:blank',
        });
        await setTextSize(phone, percent);

        for (const [route, findId] of Object.entries(screens))
          await test.step(route, async () => {
            const id = findId ? await findId(call(demo, { token })) : '';
            expect(id, 'an id in the sample data').toBeDefined();
            await phone.page.goto(pathOf(route, id));
            await expectToHold(phone, `${percent} ${route}`);
          });
      });
  });
