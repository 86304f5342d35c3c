import type { Page } from '@playwright/test';
import { links } from '@yvo/contract';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@yvo/rules';
import { redeem } from '../../api/src/testing/shop-steps';
import { socialSteps } from '../../api/src/testing/social-steps';
import type { TestApi } from '../../api/src/testing/test-api';
import { swipeCard } from '../support/cards';
import { SMALL_SCREEN } from '../support/phone';
import { expect, test } from '../support/test';

const stories = (page: Page) => page.getByRole('article');
const story = (page: Page, text: string) =>
  stories(page).filter({ hasText: text });
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });

async function circle(api: TestApi) {
  const reader = await api.make.member({ displayName: 'Alex Sample' });
  const friend = async (displayName: string) => {
    const member = await api.make.member({ displayName });
    return { ...member, friendship: await api.make.friends(reader, member) };
  };
  return {
    reader,
    maya: await friend('Maya Okafor'),
    jo: await friend('Jo Tan'),
    sam: await friend('Sam Kim'),
    steps: socialSteps(api),
  };
}

test("a swipe reaches the friend's open feed, never the stranger's, and goes again on undo", async ({
  api,
  openPhone,
}) => {
  const { reader, maya } = await circle(api);
  await api.make.opportunity();
  const friend = await openPhone({ as: reader, path: links.feed });
  const heardByStranger: string[] = [];
  const stranger = await openPhone({
    as: await api.make.member(),
    path: links.feed,
    prepare: async (page) =>
      page.on('websocket', (socket) =>
        socket.on('framereceived', ({ payload }) =>
          heardByStranger.push(String(payload)),
        ),
      ),
  });
  const swiper = await openPhone({ as: maya, path: links.discover });
  await expect(friend.page.getByText('Nothing new')).toBeVisible();
  await expect.poll(() => heardByStranger.length).toBeGreaterThan(1);

  await swipeCard(swiper, 'right');
  await expect(stories(friend.page)).toHaveText([
    /Maya is interested.*Riverbank clean-up/,
  ]);
  await stranger.page.reload();
  await expect(stranger.page.getByText('No friends yet')).toBeVisible();
  await stranger.screenshot('feed-no-friends');

  await button(swiper.page, 'Undo last swipe').click();
  await expect(friend.page.getByText('Nothing new')).toBeVisible();
  await expect(stories(stranger.page)).toHaveCount(0);
  expect(heardByStranger.join()).not.toContain(maya.id);
});

test('a friend who was offline during an undo, an unfriending and a deletion loses those events', async ({
  api,
  openPhone,
}) => {
  const { reader, maya, jo, sam, steps } = await circle(api);
  const interest = async (member: typeof maya, title: string) => {
    const opportunity = await api.make.opportunity({ title });
    await steps.interest(member, opportunity);
    return opportunity;
  };
  await interest(maya, 'Stays');
  const undone = await interest(maya, 'Undone');
  await interest(jo, 'Unfriended');
  await interest(sam, 'Deleted');
  const phone = await openPhone({ as: reader, path: links.feed });
  await expect(stories(phone.page)).toHaveCount(4);

  const changes = [
    ['Undone', () => steps.undo(maya, undone)],
    ['Unfriended', () => api.as(jo).delete(`/friendships/${jo.friendship.id}`)],
    ['Deleted', () => api.as(sam).delete('/me')],
  ] as const;
  for (const [title, change] of changes) {
    await phone.goOffline();
    await change();
    await expect(story(phone.page, title)).toBeVisible();
    await phone.goOnline();
    await expect(story(phone.page, title)).toHaveCount(0);
  }
  await expect(stories(phone.page)).toHaveText([/Stays/]);
});

test('the feed folds, says what is cancelled or past, opens each subject, and takes "Me too" offline', async ({
  api,
  openPhone,
}) => {
  const { reader, maya, jo, sam, steps } = await circle(api);
  const cleanUp = await api.make.opportunity({ startsInMs: 3 * DAY_MS });
  const foodBank = await api.make.opportunity({
    title: 'Food bank sorting',
    tags: ['service'],
    chipValue: 20,
    startsInMs: -HOUR_MS,
  });
  const mural = await api.make.opportunity({
    title: 'Underpass mural',
    tags: ['arts'],
  });
  await api.make.chips(jo, 30);
  api.clock.advance(-DAY_MS);
  await steps.interest(
    sam,
    await api.make.opportunity({
      title: 'Park run',
      tags: ['sports'],
      startsInMs: HOUR_MS,
    }),
  );
  await redeem(api, jo, await api.make.reward({ title: 'Cinema ticket' }));
  await steps.interest(maya, mural);
  api.clock.reset();
  await api.sync(sam, {
    kind: 'checkin',
    opportunityId: foodBank.id,
    ...api.make.town,
    capturedAt: api.clock.iso(-HOUR_MS),
  });
  await steps.interest(jo, cleanUp, api.clock.iso(-20 * MINUTE_MS));
  await steps.interest(maya, cleanUp, api.clock.iso(-12 * MINUTE_MS));
  await steps.ask(await api.make.member(), reader);

  const phone = await openPhone({ as: reader, path: links.feed });
  const { page } = phone;
  await expect(story(page, 'Riverbank clean-up')).toHaveText(
    /Maya and Jo are interested\s*12 min ago/,
  );
  await expect(story(page, 'Park run')).toHaveText(/Sam was interested.*Ended/);
  await api
    .as(await api.make.staff({ id: mural.partnerId }))
    .post(`/partner/opportunities/${mural.id}/cancel`)
    .expect(200);
  await expect(story(page, 'Underpass mural')).toHaveText(/Cancelled/);
  await expect(button(page, /^Me too/)).toHaveCount(1);
  await expect(button(page, 'Friends, 1 request')).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('feed');

  await button(page, /^Cinema ticket/).click();
  await expect(
    page.getByRole('dialog').getByText('Cinema ticket').first(),
  ).toBeVisible();
  await page.goto(links.feed);
  await page.setViewportSize(SMALL_SCREEN);
  await expect(story(page, 'Riverbank clean-up')).toBeVisible();
  await phone.screenshot('feed-small');

  await phone.goOffline();
  await page.reload();
  await button(page, /^Me too/).click();
  await expect(button(page, /^Added/)).toBeVisible();
  await button(page, /^Riverbank clean-up/).click();
  await expect(page.getByText('Gloves and bags are provided.')).toBeVisible();
  await phone.goOnline();
  await expect
    .poll(async () => (await steps.feed(maya)).items)
    .toMatchObject([{ user: { id: reader.id }, refId: cleanUp.id }]);
});

test('news waits behind a pill while the reader is scrolled down, and old pages lose what is removed', async ({
  api,
  openPhone,
}) => {
  const { reader, maya, steps } = await circle(api);
  const { id: partnerId } = await api.make.partner();
  const add = async (title: string, createdAt?: string) => {
    const opportunity = await api.make.opportunity({ title, partnerId });
    await steps.interest(maya, opportunity, createdAt);
    return opportunity;
  };
  const oldest = await add('The oldest', api.clock.iso(-HOUR_MS));

  for (let n = 0; n < 90; n++) await add(`Shift ${n}.`);
  const phone = await openPhone({ as: reader, path: links.feed });
  const { page } = phone;
  await expect(story(page, 'Shift 89.')).toBeVisible();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(story(page, 'The oldest')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await steps.undo(maya, oldest);
  await expect(story(page, 'The oldest')).toHaveCount(0);
  await page.mouse.wheel(0, -300);
  await expect(story(page, 'Shift 0.')).not.toBeInViewport();
  const place = async () =>
    Math.round((await story(page, 'Shift 5.').boundingBox())?.y ?? NaN);
  const before = await place();
  await add('First news');
  await add('Second news');
  await expect(button(page, /^2 new/)).toBeVisible();
  expect(await place()).toBe(before);
  await phone.screenshot('feed-pill');

  await button(page, /^2 new/).click();
  await expect(story(page, 'Second news')).toBeInViewport();
  await expect(button(page, /^\d+ new/)).toHaveCount(0);
  await add('Third news');
  await expect(story(page, 'Third news')).toBeInViewport({ ratio: 1 });
});

test('with the socket blocked, pulling down brings everything', async ({
  api,
  openPhone,
}) => {
  const { reader, maya, jo, steps } = await circle(api);
  const [first, second] = [
    await api.make.opportunity(),
    await api.make.opportunity({ title: 'Coding club' }),
  ];
  await steps.interest(maya, first);
  const phone = await openPhone({
    as: reader,
    path: links.feed,
    prepare: (page) => page.routeWebSocket(/live/, () => undefined),
  });
  await expect(stories(phone.page)).toHaveCount(1);
  await steps.undo(maya, first);
  await steps.interest(jo, second);
  await phone.drag(stories(phone.page), { dy: 200 });
  await expect(stories(phone.page)).toHaveText([
    /Jo is interested.*Coding club/,
  ]);
});

test("friends' names on a card, its detail and the calendar follow live", async ({
  api,
  openPhone,
}) => {
  const { reader, maya, jo, steps } = await circle(api);
  const opportunity = await api.make.opportunity();
  const phone = await openPhone({ as: reader, path: links.discover });
  const { page } = phone;
  const shown = (text: RegExp) =>
    page.getByText(text).filter({ visible: true });
  await expect(shown(/Be the first/)).toBeVisible();
  await steps.interest(
    await api.make.member({ displayName: 'Stranger' }),
    opportunity,
  );
  await steps.interest(maya, opportunity);
  await expect(shown(/Maya/)).toBeVisible();

  await page.goto(links.opportunity(opportunity.id));
  await expect(shown(/Maya/).first()).toBeVisible();
  await steps.interest(jo, opportunity);
  await expect(shown(/Jo\b/).first()).toBeVisible();
  await expect(shown(/Stranger/)).toHaveCount(0);

  await steps.interest(reader, opportunity);
  await page.goto(links.calendar);
  await expect(shown(/Maya/).first()).toBeVisible();
  await api
    .as(maya)
    .patch('/me/settings')
    .send({ sharing: { interested: false } });
  await expect(shown(/Maya/)).toHaveCount(0);
  await expect(shown(/Jo\b/).first()).toBeVisible();
});

test('a member who may be under 13 is told why there is no feed', async ({
  api,
  openPhone,
}) => {
  const year = api.clock.now().getUTCFullYear();
  const phone = await openPhone({
    as: await api.make.member({ birthYear: year - 13 }),
    path: links.feed,
  });
  await expect(
    phone.page.getByText(`Friends start in ${year + 1}`),
  ).toBeVisible();
  await expect(button(phone.page, /^Friends/)).toHaveCount(0);
  await phone.screenshot('feed-under-13');
  await phone.page.goto(links.friends);
  await expect(
    phone.page.getByText(`Friends start in ${year + 1}`),
  ).toBeVisible();
});
