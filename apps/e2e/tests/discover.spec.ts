import { links } from '@yvo/contract';
import { DAY_MS, HOUR_MS } from '@yvo/rules';
import { randomUUID } from 'node:crypto';
import { swipe } from '../../api/src/modules/swipes/__tests__/swipe-items';
import { CHICAGO } from '../../api/src/testing/fixtures';
import {
  expectOnTop,
  makeCards,
  openTab,
  press,
  topCard,
} from '../support/cards';
import { SMALL_SCREEN, USUAL_SCREEN } from '../support/phone';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

const LONGEST_TITLE =
  'Neighbourhood mural weekend: sketch, prime and paint the long wall by the depots';

for (const [name, viewport] of Object.entries({
  small: SMALL_SCREEN,
  usual: USUAL_SCREEN,
  tablet: { width: 820, height: 1180 },
}))
  test(`the fullest card fits a ${name} screen`, async ({ api, openPhone }) => {
    const member = await api.make.member({ interestTags: ['community'] });
    const row = await api.make.opportunity({
      title: LONGEST_TITLE,
      tags: ['arts', 'outdoors', 'community'],
      capacity: 3,
      chipValue: 25,
    });
    await api.make.opportunity({
      title: 'Meet a mentor',
      tags: ['mentoring'],
      lat: 41.9,
    });
    for (const displayName of ['Maya Sample', 'Jo Sample', 'Sam Sample']) {
      const friend = await api.make.member({ displayName });
      await api.make.friends(member, friend);
      await api.sync(friend, swipe(row));
    }
    const phone = await openPhone({
      as: member,
      path: links.discover,
      viewport,
    });
    const card = topCard(phone);
    await expect(card).toContainText(
      /May be full.*CommunityArts.*3 interested, with \w+, \w+ and 1 more/s,
    );

    for (const part of [
      '+25 chips',
      LONGEST_TITLE,
      'Greenway Friends',
      '3 interested',
    ])
      await expect(card.getByText(part)).toBeInViewport({ ratio: 0.99 });
    expect(
      await card
        .getByText(LONGEST_TITLE)
        .evaluate((title) => title.scrollHeight - title.clientHeight),
    ).toBeLessThan(4);
    await phone.screenshot(`discover-${name}`);
    await phone.expectAccessible();
    await (await phone.touch(card)).moveBy({ dx: 120, dy: -10 });
    await phone.screenshot(`discover-${name}-drag`);
  });

test('filters count their matches, work offline, are remembered and say when they hide everything', async ({
  api,
  openPhone,
}) => {
  await api.make.opportunity({
    title: 'Choir',
    tags: ['arts'],
    serviceHours: 0,
  });
  await api.make.opportunity({
    title: 'Mural',
    tags: ['arts'],
    startsInMs: 2 * DAY_MS,
    lat: CHICAGO.lat + 0.06,
  });
  await api.make.opportunity({ title: 'Planting', startsInMs: 20 * DAY_MS });
  const phone = await openPhone({
    as: await api.make.member(),
    path: links.discover,
  });
  const { page } = phone;
  await expectOnTop(phone, 'Choir');
  await phone.goOffline();

  await press(phone, 'Filters');
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await expect(sheet).toContainText('3 matches');
  await sheet.getByRole('radio', { name: 'Next 7 days' }).click();
  await expect(sheet).toContainText('2 matches');
  await sheet.getByRole('switch', { name: 'Counts as service hours' }).click();
  await sheet.getByRole('checkbox', { name: 'Arts' }).click();
  await phone.expectAccessible();
  await phone.screenshot('discover-filters');
  await press(phone, 'Show 1 match');
  await page.reload();
  await expectOnTop(phone, 'Mural');

  await press(phone, 'Filters, 3 on');
  await sheet.getByRole('radio', { name: '5 km', exact: true }).click();
  await press(phone, 'Done');
  await expect(page.getByText('Nothing matches your filters')).toBeVisible();
  await press(phone, 'Clear filters');
  await expectOnTop(phone, 'Choir');
});

test('distances are from the phone, and "Near me" moves the centre without sending an exact position', async ({
  api,
  openPhone,
}) => {
  const away = { lat: 43.04123, lng: -87.91234 };
  await api.make.opportunity({ title: 'At home' });
  await api.make.opportunity({
    title: 'By the lake',
    lat: away.lat + 0.01,
    lng: away.lng,
  });
  const phone = await openPhone({
    as: await api.make.member(),
    path: links.discover,
    at: away,
  });
  const sent: string[] = [];
  phone.page.on('request', (request) =>
    sent.push(request.url() + request.postData()),
  );
  await expect(topCard(phone)).toContainText(/At home.*131 km/s);

  await press(phone, 'Filters');
  await phone.page.getByRole('switch', { name: 'Near me' }).click();
  await press(phone, 'Show 1 match');
  await expect(topCard(phone)).toContainText(/By the lake.*1\.1 km/s);
  expect(sent.join()).toContain('"lat":43.04,');
  expect(sent.join()).not.toContain('43.041');
});

test('the list searches as people type, shows what is on now, and reverses a pass', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  const passed = await api.make.opportunity({
    title: 'Café shift',
    tags: ['careers'],
  });
  await api.make.opportunity({
    title: 'Homework club',
    tags: ['learning'],
    startsInMs: -HOUR_MS,
  });
  await makeCards(api, LONGEST_TITLE);
  await api.sync(member, swipe(passed, 'pass'));
  const phone = await openPhone({ as: member, path: links.discover });
  const { page } = phone;
  const listed = (title: string) =>
    page.getByRole('button', { name: new RegExp(`^${title}\\.`) });
  const search = page.getByRole('textbox', { name: 'Search opportunities' });

  await press(phone, 'Search in a list');
  await expect(listed('Homework club')).toContainText('On now');
  await expect(listed('Café shift')).toContainText('Passed');
  await phone.expectAccessible();
  await phone.screenshot('discover-list');
  await search.fill('zzz');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await search.fill('  SHIFT cafe ');
  await expect(listed('Homework club')).toBeHidden();
  await press(phone, 'Show interest in Café shift');

  await openTab(phone, 'Calendar');
  await expect(listed('Café shift')).toContainText('1 interested');
});

test('with nothing saved and no connection, Discover says so, and recovers', async ({
  api,
  openPhone,
}) => {
  await makeCards(api, 'Alpha');
  const phone = await openPhone({
    as: await api.make.member(),
    path: links.discover,
    serviceWorkers: 'block',
    // The profile arrives, and the signal goes before the cards do.
    prepare: (page) =>
      page.route('**/pull', async (route) => {
        const reply = await (await route.fetch()).json();
        const asked = route.request().postDataJSON().collections;
        await ('me' in asked && !('opportunities' in asked)
          ? route.fulfill({ json: reply })
          : route.abort());
      }),
  });
  await expect(phone.page.getByText('Nothing saved yet')).toBeVisible();
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await expectOnTop(phone, 'Alpha');
});

test('a link to a faraway opportunity opens after sign-in, with its facts, friends, interest and report', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  const friend = await api.make.member({ displayName: 'Maya Sample' });
  await api.make.friends(member, friend);
  const row = await api.make.opportunity({
    lat: 40,
    capacity: 12,
    serviceHours: 1.5,
  });
  const phone = await openPhone({ path: links.opportunity(row.id) });
  const { page } = phone;
  await signIn(page, member.contact);

  const screen = page.getByRole('main');
  await expect(screen).toContainText('Be the first to show interest');
  for (const fact of [
    row.title,
    row.description,
    row.address,
    '1.5 hours',
    '12 places',
  ])
    await expect(screen).toContainText(fact);
  await api.sync(friend, swipe(row));
  await press(phone, "I'm interested");
  await expect(screen).toContainText('2 interested: you and Maya');
  await expect(screen).toContainText(`@${friend.handle}`);
  await phone.screenshot('opportunity');
  await phone.expectAccessible();

  await press(phone, 'Remove interest');
  await press(phone, 'Report this opportunity');
  await page
    .getByRole('textbox', { name: 'What is wrong?' })
    .fill('The address is a private home.');
  await press(phone, 'Send report');
  await expect(page.getByText('Thanks for telling us')).toBeVisible();
  await phone.screenshot('opportunity-foot');
});

test('a link to something unvetted, unknown or malformed finds nothing', async ({
  api,
  openPhone,
}) => {
  const draft = await api.make.opportunity({ status: 'pending' });
  const { page } = await openPhone({ as: await api.make.member() });
  for (const id of [draft.id, randomUUID(), 'nonsense']) {
    await page.goto(links.opportunity(id));
    await expect(
      page.getByText("We couldn't find that opportunity"),
    ).toBeVisible();
  }
});
