import { links } from '@yvo/contract';
import { CARDS_KEPT_OFFLINE, DAY_MS, HOUR_MS } from '@yvo/rules';
import { socialSteps } from '../../../api/src/testing/social-steps';
import { StaffSteps } from '../../../api/src/testing/staff-steps';
import { expectOnTop, openTab, swipeCard, topCard } from '../../support/cards';
import { LONG, longMember, longOpportunity } from '../../support/long-words';
import { fill } from '../../support/staff';
import { expect } from '../../support/test';
import { atEachSize, test } from '../../support/tour';

atEachSize(() => {
  test('Discover and the calendar hold with nothing saved', async ({
    api,
    start,
  }) => {
    const tour = await start({
      as: await api.make.member(),
      path: links.discover,
      // The profile arrives, and the signal goes before the cards do.
      prepare: (page) =>
        page.route('**/pull', (route) =>
          'opportunities' in route.request().postDataJSON().collections
            ? route.abort()
            : route.continue(),
        ),
    });
    await tour.check('discover with nothing saved', 'Nothing saved yet');
    await openTab(tour.phone, 'Calendar');
    await tour.page.getByText("isn't saved on this phone yet").waitFor();
    await tour.inspect('calendar with nothing saved');
  });

  test('Discover and the calendar hold', async ({ api, start }) => {
    const member = await api.make.member();
    const popular = await longOpportunity(api, { capacity: 2 });
    await longOpportunity(api, { startsInMs: -2 * DAY_MS });
    for (const number of [1, 2, 3]) {
      const friend = await longMember(api, number);
      await api.make.friends(member, friend);
      await socialSteps(api).interest(friend, popular);
    }
    const tour = await start({ as: member, path: links.discover });
    const { page, phone } = tour;
    await tour.check('discover with a long card', '3 interested');

    await tour.checkSheet('Filters', 'Filters');
    await tour.tap('Filters');
    await page.getByRole('checkbox', { name: 'Animals' }).click();
    await tour.tap('Done');
    await tour.check('discover filtered out', 'Nothing matches your filters');
    await tour.tap('Clear filters', 'Interested');
    await tour.check('discover all seen', "That's all within");

    await tour.tap('Search in a list');
    await tour.check('discover list', 'Coming up');
    await openTab(phone, 'Ended');
    await tour.check('discover list of ended', 'Ended. Were you there?');
    await fill(page, { 'Search opportunities': 'zebra' });
    await tour.check('discover nothing found', 'Nothing found');

    await openTab(phone, 'Calendar');
    await tour.check('calendar with a long entry', 'with you');
    await openTab(phone, 'Month');
    await tour.check('calendar month', /^Nothing on/);
    await openTab(phone, 'Feed');
    await tour.check('feed with long names', 'are interested');

    await page.goto(links.opportunity(popular.id));
    await tour.check('opportunity with long words', LONG.address);
    await tour.checkSheet('Report this opportunity', 'Report this opportunity');
    const staff = await StaffSteps.start(api);
    await staff.takeDown('opportunity', popular.id).expect(200);
    await tour.check('opportunity taken down', "Please don't go");
  });

  test('Discover holds with every saved card swiped', async ({
    api,
    start,
  }) => {
    const member = await api.make.member();
    const { id: partnerId } = await api.make.partner();
    for (let n = 0; n < CARDS_KEPT_OFFLINE; n++)
      await socialSteps(api).interest(
        member,
        await api.make.opportunity({ partnerId }),
      );
    const tour = await start({ as: member, path: links.discover });
    await tour.page.getByText("That's all within").waitFor();
    await tour.page.context().setOffline(true);
    await tour.check('discover out of saved cards', "That's every saved card");
  });
});

test('at 200% text a card cuts no words, scrolls and still swipes', async ({
  api,
  start,
}) => {
  await longOpportunity(api, { startsInMs: HOUR_MS });
  await longOpportunity(api, { title: `Next: ${LONG.title.slice(6)}` });
  const { page, phone } = await start({
    as: await api.make.member(),
    path: links.discover,
  });
  await expectOnTop(phone, LONG.partner);
  const cut = await topCard(phone)
    .locator('[dir=auto]')
    .evaluateAll((texts) =>
      texts
        .filter((text) => getComputedStyle(text).overflow !== 'visible')
        .map((text) => text.textContent),
    );
  expect(cut).toEqual([]);

  const lastLine = topCard(phone).getByText('Be the first');
  await expect(lastLine).not.toBeInViewport();
  await expect(async () => {
    await phone.drag(page.getByTestId('card table'), { dy: -150 });
    await expect(lastLine).toBeInViewport({ ratio: 0.99, timeout: 100 });
  }).toPass();

  await swipeCard(phone, 'right');
  await expectOnTop(phone, 'Next:');
  await expect(topCard(phone).getByText('+100')).toBeInViewport();
});
