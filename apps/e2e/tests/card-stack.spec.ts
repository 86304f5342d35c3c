import { links } from '@yvo/contract';
import { DAY_MS, HOUR_MS } from '@yvo/rules';
import {
  swipe,
  unswipe,
} from '../../api/src/modules/swipes/__tests__/swipe-items';
import { CHICAGO } from '../../api/src/testing/fixtures';
import type { TestApi } from '../../api/src/testing/test-api';
import {
  expectOnTop,
  makeCards,
  openTab,
  press,
  swipeCard,
  topCard,
} from '../support/cards';
import { completeSetup, signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

/** The member's swipes as the server has them, such as `{ Alpha: 'pass' }`. */
const expectSwipes = (
  api: TestApi,
  member: { token: string },
  swipes: Record<string, string>,
) =>
  expect
    .poll(async () =>
      Object.fromEntries(
        (await api.pull(member, 'opportunities')).flatMap(
          ({ title, mySwipe }) => (mySwipe ? [[title, mySwipe]] : []),
        ),
      ),
    )
    .toEqual(swipes);

async function withThreeInterests(api: TestApi) {
  const row = await api.make.opportunity({ title: 'Alpha' });
  for (let others = 0; others < 3; others++)
    await api.sync(await api.make.member(), swipe(row));
  return row;
}

test('acceptance check 1: a new member sees only published, upcoming opportunities within the radius, then the empty message', async ({
  api,
  openPhone,
}) => {
  await api.make.opportunity({ title: 'Nearby and soon' });
  await api.make.opportunity({ title: 'Not vetted', status: 'pending' });
  await api.make.opportunity({ title: 'Called off', status: 'cancelled' });
  await api.make.opportunity({ title: 'Under way', startsInMs: -HOUR_MS });
  await api.make.opportunity({ title: 'Further out', lat: CHICAGO.lat + 0.17 });
  const phone = await openPhone();
  await signIn(phone.page, 'new@example.org');
  await completeSetup(phone.page, 'River');

  await expectOnTop(phone, 'Nearby and soon');
  await swipeCard(phone, 'left');
  await expect(
    phone.page.getByText("You've seen everything nearby"),
  ).toBeVisible();
  await phone.expectAccessible();

  await press(phone, 'Widen to 25 km');
  await expectOnTop(phone, 'Further out');
  await swipeCard(phone, 'left');
  await press(phone, 'Widen to 50 km');
  await press(phone, 'Look again in the list');
  await expect(phone.page.getByText('Passed', { exact: true })).toHaveCount(2);
});

test("acceptance check 2: a swipe right raises the count, fills the calendar and shows in a friend's feed", async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member({ displayName: 'Maya Sample' });
  const friend = await api.make.member();
  await api.make.friends(member, friend);
  const row = await withThreeInterests(api);
  const phone = await openPhone({ as: member, path: links.discover });
  const friends = await openPhone({ as: friend, path: links.feed });

  await swipeCard(phone, 'right');
  await openTab(phone, 'Calendar');
  await expect(
    phone.page.getByRole('button', { name: /^Alpha\./ }),
  ).toContainText('4 interested');
  await expect(friends.page.getByRole('article')).toContainText(
    /Maya is interested.*Alpha/,
  );
  expect(
    (await api.as(member).get(`/opportunities/${row.id}`)).body.interestCount,
  ).toBe(4);
  await openTab(friends, 'Discover');
  await expect(topCard(friends)).toContainText('4 interested, with Maya');
});

test('acceptance check 3: a card with 3 interests shows 3 and never "Be the first", through a swipe and its undo, online and offline', async ({
  api,
  openPhone,
}) => {
  await withThreeInterests(api);
  const member = await api.make.member();
  const phone = await openPhone({ as: member, path: links.discover });
  const { page } = phone;
  await expect(topCard(phone)).toContainText('3 interested');
  const everFirst = await page.evaluateHandle(() => {
    const seen = { text: false };
    new MutationObserver(() => {
      seen.text ||= document.body.textContent.includes('Be the first');
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return seen;
  });

  for (const offline of [false, true]) {
    if (offline) await phone.goOffline();
    await swipeCard(phone, 'right');
    await openTab(phone, 'Calendar');
    await expect(page.getByRole('button', { name: /^Alpha\./ })).toContainText(
      '4 interested',
    );
    await openTab(phone, 'Discover');
    await press(phone, 'Undo last swipe');
    await expect(topCard(phone)).toContainText('3 interested');
  }
  await openTab(phone, 'Calendar');
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
  expect(await everFirst.jsonValue()).toEqual({ text: false });
});

test('a refresh that lands during a drag leaves the card under the finger, and the next one next', async ({
  api,
  openPhone,
}) => {
  await makeCards(api, 'Alpha', 'Bravo', 'Charlie');
  const member = await api.make.member();
  const phone = await openPhone({ as: member, path: links.discover });
  await swipeCard(phone, 'left');
  await expectOnTop(phone, 'Bravo');

  const finger = await phone.touch(topCard(phone));
  await finger.moveBy({ dx: 60 });
  const better = await api.make.opportunity({
    title: 'Sooner',
    startsInMs: HOUR_MS,
  });
  const pulled = phone.page.waitForResponse(
    async (reply) =>
      reply.url().endsWith('/pull') && (await reply.text()).includes(better.id),
  );
  await api.sync(member, swipe(better), unswipe(better));
  await pulled;
  await finger.moveBy({ dx: 90 });
  await finger.lift();

  await expectSwipes(api, member, { Alpha: 'pass', Bravo: 'interest' });
  await expectOnTop(phone, 'Charlie');
  await swipeCard(phone, 'left');
  await expectOnTop(phone, 'Sooner');
});

test('three cards are mounted, and the next one rises without being made again', async ({
  api,
  openPhone,
}) => {
  await makeCards(api, 'Alpha', 'Bravo', 'Charlie', 'Delta', 'Echo');
  const phone = await openPhone({
    as: await api.make.member(),
    path: links.discover,
  });
  const mounted = phone.page.getByTestId('card table').locator('[role=button]');
  await expect(mounted).toContainText(['Charlie', 'Bravo', 'Alpha']);
  const beneath = await phone.page.getByText('Bravo').elementHandle();

  await swipeCard(phone, 'right');
  await expect(mounted).toHaveText([/Delta/, /Charlie/, /Bravo/]);
  expect(await beneath?.evaluate((title) => title.isConnected)).toBe(true);
});

test('one press makes one record, and five fast flicks make five more, for five different cards', async ({
  api,
  openPhone,
}) => {
  await makeCards(api, ...'ABCDEFG');
  const member = await api.make.member();
  const phone = await openPhone({ as: member, path: links.discover });
  const sent = new Set<string>();
  phone.page.on('request', (request) => {
    if (request.url().endsWith('/sync'))
      for (const { id } of request.postDataJSON().items) sent.add(id);
  });
  await topCard(phone).waitFor();

  await press(phone, 'Interested');
  await expectSwipes(api, member, { A: 'interest' });
  for (let flicks = 0; flicks < 5; flicks++)
    await phone.drag(phone.page.getByTestId('card table'), { dx: -90, ms: 64 });

  await expectSwipes(api, member, {
    A: 'interest',
    B: 'pass',
    C: 'pass',
    D: 'pass',
    E: 'pass',
    F: 'pass',
  });
  expect(sent.size).toBe(6);
});

test('a short slow drag springs back, by finger or mouse, and opens nothing', async ({
  api,
  openPhone,
}) => {
  await makeCards(api, 'Alpha');
  const member = await api.make.member();
  const phone = await openPhone({ as: member, path: links.discover });
  const { page } = phone;
  await topCard(phone).waitFor();
  const left = async () =>
    Math.round((await topCard(phone).boundingBox())?.x ?? NaN);
  const atRest = await left();

  const finger = await phone.touch(topCard(phone));
  await finger.moveBy({ dx: 70, ms: 400 });
  await finger.rest();
  expect(await left()).toBeGreaterThan(atRest + 30);
  await finger.lift();
  await expect.poll(left).toBe(atRest);

  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(200, 360, { steps: 6 });
  await page.mouse.up();
  await expectOnTop(phone, 'Alpha');
  await expect(page).toHaveURL(links.discover);
  await expectSwipes(api, member, {});
});

test('swipe, undo, tap: the detail opens and no interest exists', async ({
  api,
  openPhone,
}) => {
  await makeCards(api, 'Alpha', 'Bravo');
  const member = await api.make.member();
  const phone = await openPhone({ as: member, path: links.discover });
  await swipeCard(phone, 'right');
  await expectSwipes(api, member, { Alpha: 'interest' });
  await press(phone, 'Undo last swipe');
  await expectOnTop(phone, 'Alpha');
  await topCard(phone).tap();

  await expect(
    phone.page.getByRole('heading', { name: 'Alpha' }),
  ).toBeVisible();
  await expect(
    phone.page.getByRole('button', { name: "I'm interested" }),
  ).toBeVisible();
  await expectSwipes(api, member, {});
});

test('a finger that lands before an undone card does still swipes it', async ({
  api,
  openPhone,
}) => {
  await makeCards(api, 'Alpha', 'Bravo');
  const member = await api.make.member();
  const phone = await openPhone({ as: member, path: links.discover });
  await swipeCard(phone, 'right');
  await expectSwipes(api, member, { Alpha: 'interest' });
  await expect(phone.page.getByText('Alpha', { exact: true })).toHaveCount(0);

  // Springs run by the time that each frame reports, so this keeps the card off screen.
  await phone.page.evaluate(() => {
    const [nextFrame, time] = [requestAnimationFrame, performance.now()];
    window.requestAnimationFrame = (draw) => nextFrame(() => draw(time));
  });
  await press(phone, 'Undo last swipe');
  await expectOnTop(phone, 'Alpha');
  await expect(topCard(phone)).not.toBeInViewport();
  await swipeCard(phone, 'left');
  await expectSwipes(api, member, { Alpha: 'pass' });
});

test('the keyboard swipes and opens, and undo goes back 20 swipes, offline and after a restart', async ({
  api,
  openPhone,
}) => {
  const titles = Array.from({ length: 23 }, (_, n) => `Card ${n + 10}`);
  await makeCards(api, ...titles);
  const member = await api.make.member();
  const phone = await openPhone({ as: member, path: links.discover });
  const { page } = phone;
  const hint = page.getByText('Swipe to pass');
  await expect(hint).toBeVisible();
  await phone.goOffline();

  for (let n = 0; n < 22; n++)
    await page.keyboard.press(n % 2 ? 'ArrowLeft' : 'ArrowRight');
  await expect(page.getByText('22 changes will sync later')).toBeVisible();
  await page.reload();
  await expectOnTop(phone, 'Card 32');
  await expect(hint).toBeHidden();
  for (let n = 0; n < 22; n++) await page.keyboard.press('ArrowDown');
  await expectOnTop(phone, 'Card 12');
  await expect(
    page.getByRole('button', { name: 'Undo last swipe' }),
  ).toBeDisabled();
  await page.keyboard.press('ArrowLeft');
  await expectOnTop(phone, 'Card 13');

  await phone.goOnline();
  await expectSwipes(api, member, {
    'Card 10': 'interest',
    'Card 11': 'pass',
    'Card 12': 'pass',
  });
  await topCard(phone).press('Enter');
  await expect(page.getByRole('heading', { name: 'Card 13' })).toBeVisible();
});

test('a card drops out when it is swiped on another device, is cancelled or starts', async ({
  api,
  openPhone,
}) => {
  const partner = await api.make.partner();
  const make = (title: string, startsInMs: number) =>
    api.make.opportunity({ title, startsInMs, partnerId: partner.id });
  const elsewhere = await make('Alpha', HOUR_MS);
  const cancelled = await make('Bravo', 2 * HOUR_MS);
  await make('Charlie', 3 * HOUR_MS);
  await make('Delta', DAY_MS);
  const member = await api.make.member();
  const phone = await openPhone({
    as: member,
    path: links.discover,
    prepare: (page) => page.clock.install(),
  });
  await expectOnTop(phone, 'Alpha');

  await api.sync(member, swipe(elsewhere));
  await expectOnTop(phone, 'Bravo');
  await api
    .as(await api.make.staff(partner))
    .post(`/partner/opportunities/${cancelled.id}/cancel`)
    .expect(200);
  await expectOnTop(phone, 'Charlie');
  await phone.goOffline();
  await phone.page.clock.fastForward(3 * HOUR_MS);
  await expectOnTop(phone, 'Delta');
});

test('a start with saved cards never says that there are none', async ({
  api,
  openPhone,
}) => {
  await makeCards(api, 'Alpha');
  const phone = await openPhone({ as: await api.make.member() });
  await expectOnTop(phone, 'Alpha');
  await phone.goOffline();
  await phone.page.addInitScript(`window.texts = [];
    new MutationObserver(() => texts.push(document.body?.textContent))
      .observe(document, { childList: true, subtree: true })`);
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Alpha');

  await phone.page.reload();
  await expectOnTop(phone, 'Alpha');
  const shown = await phone.page.evaluate('texts.join()');
  expect(shown).toContain('Alpha');
  expect(shown).not.toContain("You've seen everything");
});
