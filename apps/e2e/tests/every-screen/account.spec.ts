import { links } from '@yvo/contract';
import { notify } from '../../../api/src/testing/notify';
import { LONG, longMember } from '../../support/long-words';
import { fill } from '../../support/staff';
import { expect } from '../../support/test';
import { atEachSize, test } from '../../support/tour';

atEachSize(() => {
  test('code entry and setup hold', async ({ start }) => {
    const tour = await start({});
    const { page } = tour;
    await fill(page, { 'Email or phone': LONG.contact });
    await tour.tap('Send code');
    await tour.check('code entry', 'Enter your code');
    await fill(page, { 'Six-digit code': '123456' });

    await fill(page, { Name: LONG.name });
    await tour.check('setup name');
    await tour.tap('Next');
    await tour.check('setup handle', 'Pick a handle');
    await tour.tap('Next');
    await fill(page, { 'Birth year': '12' });
    await tour.tap('Next');
    await tour.check('setup birth year, refused', 'What year were you born?');
    await fill(page, {
      'Birth year': String(new Date().getUTCFullYear() - 12),
    });
    await tour.tap('Next');
    await fill(page, { 'Town or city': 'chicago' });
    await tour.check('setup town search', 'Place names from GeoNames');
    await tour.tap('Chicago, Illinois');
    await tour.check('setup town', 'How far you can go');
    await tour.tap('Next');
    await page.getByRole('checkbox', { name: 'Leadership' }).click();
    await tour.check('setup interests');
    await tour.tap('Finish');

    await tour.check('discover for a newcomer', 'so there are no cards');
    await page.getByRole('tab', { name: 'Feed' }).click();
    await tour.check('feed for a child', 'Friends start in');
  });

  test("a member's own sheets and toasts hold", async ({ api, start }) => {
    const member = await longMember(api, 0, 120);
    const tour = await start({ as: member, path: links.me });
    const { page } = tour;
    await tour.check('me with a long name', LONG.name);

    await tour.tap('Edit profile');
    await fill(page, { Name: 'Max' });
    await tour.checkSheet('Leave without saving?', 'Back');

    await page.goto(links.settings);
    await tour.checkSheet('Sign out?', 'Sign out');
    await tour.checkSheet('Delete your account?', 'Delete account');

    await notify(api, member, { title: LONG.title, body: LONG.reason });
    const toast = page.getByRole('alert').filter({ hasText: LONG.title });
    const [back, shown] = await Promise.all(
      [page.getByRole('button', { name: 'Back' }), toast].map((each) =>
        each.boundingBox(),
      ),
    );
    expect(shown?.y).toBeGreaterThanOrEqual(
      (back?.y ?? NaN) + (back?.height ?? NaN),
    );
    await tour.phone.expectAccessible();
    await page.goto(links.notifications);
    await tour.check('notifications with a long one', LONG.reason);
  });

  test('the recovery screen holds', async ({ api, start }) => {
    const tour = await start({
      as: await api.make.member(),
      path: links.settings,
      prepare: (page) =>
        page.route('**/home-area-*.js', (route) => route.abort()),
    });
    await tour.tap('Home area');
    await tour.check('crash', "It's not your fault");
  });
});
