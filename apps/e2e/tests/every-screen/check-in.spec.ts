import { links } from '@yvo/contract';
import { DAY_MS, MINUTE_MS } from '@yvo/rules';
import {
  checkInItem,
  makePathway,
  northOf,
} from '../../../api/src/testing/check-in-steps';
import type { TestApi } from '../../../api/src/testing/test-api';
import { openTab } from '../../support/cards';
import { LONG, longOpportunity } from '../../support/long-words';
import { atEachSize, test } from '../../support/tour';

const longOnNow = (api: TestApi) =>
  longOpportunity(api, { startsInMs: -10 * MINUTE_MS });

atEachSize(() => {
  test('the banner, offline and a check-in hold', async ({ api, start }) => {
    const venue = await longOnNow(api);
    await longOnNow(api);
    await api.make.opportunity();
    await api.make.reward({ title: LONG.reward, cost: 500 });
    await makePathway(api, ['any']);
    const tour = await start({
      as: await api.make.member(),
      path: links.discover,
      at: venue,
      serviceWorkers: 'allow',
    });
    const { page, phone } = tour;
    const banner = page.getByRole('button', { name: /^You're at/ });
    await page.getByRole('button', { name: /^2 things are on here/ }).click();
    await tour.check('sheet What did you come for', 'What did you come for?');
    await phone.moveTo(venue);
    await tour.tap(`Check in to ${LONG.title}`);
    await tour.check('check-in accepted', 'Stage 1 complete');
    await tour.tap('Done');

    await phone.goOffline();
    await banner.waitFor();
    await tour.check('discover offline with the banner', /^Offline/);
    await phone.moveTo(northOf(venue, 1));
    await banner.click();
    await tour.check('check-in pending', "It's saved on this phone");
    await tour.tap('Done');
    await openTab(phone, 'Shop');
    await tour.check('shop offline', LONG.reward);
    await tour.checkSheet(LONG.reward, LONG.reward);
    await page.goto(links.chips);
    await tour.check('chips with one pending', 'Pending sync');
  });

  test('each refusal of a check-in holds', async ({ api, start }) => {
    const member = await api.make.member();
    const [venue, attended] = [await longOnNow(api), await longOnNow(api)];
    await api.sync(member, checkInItem(api, attended));
    const cancelled = await api.make.opportunity({ status: 'cancelled' });
    const tomorrow = await api.make.opportunity();
    const tour = await start({
      as: member,
      path: links.opportunity(venue.id),
      at: northOf(venue, 2000),
    });
    const { page, phone } = tour;
    await tour.tap('Check in');
    await tour.check('refused too far', "You're too far away");

    // The app sends only what it expects to count, so each item is spoilt on its way to the real server.
    const spoilers = {
      'This one was cancelled': { opportunityId: cancelled.id },
      "You're already checked in": { opportunityId: attended.id },
      "The time didn't match": { opportunityId: tomorrow.id },
      "This is your team's event": { mocked: true },
      "That didn't go through": { lat: 999 },
    };
    for (const [metres, [title, spoiler]] of Object.entries(
      spoilers,
    ).entries()) {
      await tour.tap('Close');
      await page.route('**/sync', (route) => {
        const { items } = route.request().postDataJSON() as { items: object[] };
        return route.continue({
          postData: { items: items.map((item) => ({ ...item, ...spoiler })) },
        });
      });
      await phone.moveTo(northOf(venue, metres));
      await tour.tap('Check in');
      await tour.check(`refused ${title}`, title);
    }

    const refused = checkInItem(api, venue, northOf(venue, 2000));
    await api.sync(member, refused);
    await page.goto(links.checkIn(refused.id));
    await tour.check('refused, opened later', "This check-in didn't count");
  });

  test('checking in without a position holds', async ({ api, start }) => {
    const venue = await longOnNow(api);
    const ended = await longOpportunity(api, { startsInMs: -DAY_MS });
    const tour = await start({
      as: await api.make.member(),
      path: links.opportunity(venue.id),
      async prepare(page) {
        await page.clock.install();
        await page.addInitScript(() => {
          navigator.geolocation.watchPosition = () => 0;
        });
      },
    });
    const { page, phone } = tour;
    await tour.checkSheet('Use your location?', 'Check in');

    await phone.moveTo(venue);
    await tour.tap('Check in');
    await page.getByRole('heading', { name: 'Finding you' }).waitFor();
    await tour.inspect('check-in locating');
    await page.clock.fastForward(MINUTE_MS);
    await tour.check('check-in with no fix', "We couldn't find you");
    await tour.tap('Close');

    await phone.denyLocation();
    await tour.check(
      'opportunity with location blocked',
      'Location is blocked',
    );

    await page.goto(links.opportunity(ended.id));
    await tour.check('opportunity ended', 'This has ended');
    await tour.checkSheet('Were you there?', 'I was there');
    await tour.tap('I was there', 'Ask staff to confirm');
    await tour.check('check-in waiting for staff', "We've asked the staff");
  });
});
