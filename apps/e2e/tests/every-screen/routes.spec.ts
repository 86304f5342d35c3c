import type { VerifyReply } from '@yvo/contract';
import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { call } from '../../production/site';
import { findLayoutFaults } from '../../support/layout';
import { SMALL_SCREEN } from '../../support/phone';
import { pathOf, SCREENS, type Screens } from '../../support/screens';
import { expect } from '../../support/test';
import { atEachSize, test, Tour, USUAL_FONT_SIZE } from '../../support/tour';

const ROUTES = resolve(__dirname, '../../../mobile/app');

test('every route has a way to be opened here', () => {
  const routes = readdirSync(ROUTES, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', ''));
  expect(Object.values(SCREENS).flatMap(Object.keys).sort()).toEqual(
    routes.sort(),
  );
});

test('the layout check notices what is too wide, cut, squeezed, clipped or covered', async ({
  page,
}) => {
  await page.setViewportSize(SMALL_SCREEN);
  await page.setContent(`<!doctype html>
    <button>Fine</button>
    <p dir="auto" style="width: 400px">Wide</p>
    <div style="height: 8px; overflow: hidden"><button>Cut</button></div>
    <div style="height: 8px; overflow: hidden"><div dir="auto">Half</div></div>
    <div style="height: 8px; overflow: auto">Slit</div>
    <button style="position: fixed; bottom: 0">Under</button>
    <div style="position: fixed; inset: 400px 0 0"></div>`);
  expect(await page.evaluate(findLayoutFaults)).toEqual([
    'Sticks out sideways: Wide',
    'Cut: Half',
    'No room to read: Slit',
    'Clipped: Cut',
    'Out of reach: Under',
  ]);
});

atEachSize(() => {
  test("sign-in follows the browser's text size, and holds", async ({
    openDemo,
    size,
  }) => {
    const tour = await Tour.start(openDemo, size, {});
    const { page } = tour;
    for (const text of [
      page.getByRole('textbox', { name: 'Email or phone' }),
      page.getByText('Send code'),
    ])
      await expect(text).toHaveCSS(
        'font-size',
        `${(USUAL_FONT_SIZE * size.percent) / 100}px`,
      );
    await tour.check('sign-in');
  });

  for (const [account, screens] of Object.entries<Screens>(SCREENS))
    test(`every ${account} screen passes axe and holds`, async ({
      demo,
      openDemo,
      size,
    }) => {
      const verified = await call(demo)
        .post('/auth/verify')
        .send({ contact: `${account}@example.org`, code: '123456' })
        .expect(200);
      const { token, userId } = verified.body as VerifyReply;
      const tour = await Tour.start(openDemo, size, {
        as: { id: userId, token },
        path: 'about:blank',
      });

      for (const [route, findId] of Object.entries(screens)) {
        const id = findId ? await findId(call(demo, { token })) : '';
        expect(id, `an id in the sample data for ${route}`).toBeDefined();
        await tour.page.goto(pathOf(route, id));
        await tour.check(`route ${route}`);
      }
    });
});
