import type { Page } from '@playwright/test';
import { links } from '@yvo/contract';
import { onNow } from '../../api/src/testing/check-in-steps';
import { StaffSteps } from '../../api/src/testing/staff-steps';
import { loseNextReply } from '../support/lose-reply';
import { SMALL_SCREEN } from '../support/phone';
import { answerSheet, button, fill, shown, tap } from '../support/staff';
import { expect, test } from '../support/test';

async function sendAndLoseReply(page: Page, url: string, label: string) {
  await loseNextReply(page, url);
  await button(page, label).last().click();
  await expect(shown(page, /Can't reach the server/)).toBeVisible();
}

const storedKeys = (page: Page) =>
  page.evaluate(() => Object.keys(localStorage).join());

test('a reward sent again with edits is one reward, with the edits', async ({
  api,
  openPhone,
}) => {
  const staff = await api.make.staff();
  const { page } = await openPhone({ as: staff, path: '/partner/rewards/new' });
  await fill(page, {
    Title: 'Hot chocolat',
    'Cost in chips': '30',
    Stock: '10',
  });
  await sendAndLoseReply(page, '**/partner/rewards', 'Send for vetting');
  await fill(page, { Title: 'Hot chocolate', Stock: '12' });
  await sendAndLoseReply(page, '**/restock', 'Send for vetting');
  await tap(page, 'Send for vetting');

  await expect(button(page, 'Restock')).toContainText('12 in stock');
  expect(
    (await api.as(staff).get('/partner/rewards')).body.items,
  ).toMatchObject([{ title: 'Hot chocolate', stock: 12, status: 'pending' }]);
});

test('a copied opportunity and a pathway sent again are made once', async ({
  api,
  openPhone,
}) => {
  const steps = await StaffSteps.start(api);
  const { id } = await steps.publish('opportunity');
  const listed = async (path: string) =>
    (await api.as(steps.staff).get(path)).body.items;
  const { page } = await openPhone({
    as: steps.staff,
    path: `${links.ownOpportunity(id)}/copy`,
  });
  await sendAndLoseReply(page, '**/partner/opportunities', 'Save draft');
  await fill(page, { Title: 'Second clean-up' });
  await tap(page, 'Save draft');
  await expect(button(page, 'Submit for vetting')).toBeVisible();
  expect(await listed('/partner/opportunities?status=draft')).toMatchObject([
    { title: 'Second clean-up' },
  ]);

  await page.goto('/partner/pathways/new');
  await fill(page, {
    Title: 'First steps',
    'Milestone title': 'Get ready',
    'Bonus in chips': '5',
    'What to do': 'Read the guide',
  });
  await sendAndLoseReply(page, '**/partner/pathways', 'Send for vetting');
  await tap(page, 'Send for vetting');
  await expect(shown(page, 'With a moderator')).toBeVisible();
  expect(await listed('/partner/pathways')).toMatchObject([
    { title: 'First steps', version: 1 },
  ]);
});

test('a restock sent again counts once, and a changed one says what the first did', async ({
  api,
  openPhone,
}) => {
  const steps = await StaffSteps.start(api);
  const { id } = await steps.publish('reward');
  const phone = await openPhone({
    as: steps.staff,
    path: links.ownReward(id),
    viewport: SMALL_SCREEN,
  });
  const { page } = phone;
  const stock = button(page, 'Restock');
  async function addFiveAndLoseReply() {
    await stock.click();
    await fill(page, { 'How many': '5' });
    await sendAndLoseReply(page, '**/restock', 'Update stock');
  }

  await addFiveAndLoseReply();
  await answerSheet(page, 'Update stock');
  await expect(stock).toContainText('15 in stock');

  await addFiveAndLoseReply();
  await fill(page, { 'How many': '7' });
  await tap(page, 'Update stock');
  await expect(
    shown(page, /went through and added 5. There are 20 in stock/),
  ).toBeVisible();
  await phone.screenshot('restock-repeated-small');
  await answerSheet(page, 'Update stock', { 'How many': '2' });
  await expect(stock).toContainText('22 in stock');

  await test.step('the same number after closing the sheet is a new restock', async () => {
    await addFiveAndLoseReply();
    await page.keyboard.press('Escape');
    await expect(stock).toContainText('27 in stock');
    await stock.click();
    await answerSheet(page, 'Update stock', { 'How many': '5' });
    await expect(stock).toContainText('32 in stock');
  });
});

test('a partner sent again under another name is made once, and the moderator is told', async ({
  api,
  openPhone,
}) => {
  const moderator = await api.make.moderator();
  const phone = await openPhone({
    as: moderator,
    path: '/moderation/partners',
  });
  const { page } = phone;
  await tap(page, 'New partner');
  await fill(page, { 'Organisation name': 'Corner Bakry' });
  await sendAndLoseReply(page, '**/moderation/partners', 'Create partner');
  await answerSheet(page, 'Create partner', {
    'Organisation name': 'Corner Bakery',
  });
  await expect(shown(page, /Corner Bakery was not saved/)).toBeVisible();
  await phone.screenshot('partner-repeated');
  expect(
    (await api.as(moderator).get('/moderation/partners')).body.items,
  ).toHaveLength(1);
});

test("a deletion whose reply is lost takes the account's unsent check-in off the phone", async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  const venue = await onNow(api);
  const { page } = await openPhone({
    as: member,
    at: venue,
    path: links.opportunity(venue.id),
    prepare: (opening) => opening.route('**/sync', (route) => route.abort()),
  });
  await tap(page, 'Check in');
  await expect.poll(() => storedKeys(page)).toContain('yvo.outbox');

  await page.goto(links.settings);
  await tap(page, 'Delete account');
  await sendAndLoseReply(page, '**/me', 'Delete my account');
  await page.unroute('**/sync');
  await expect(button(page, 'Send code')).toBeVisible();
  await expect
    .poll(() => storedKeys(page))
    .not.toMatch(new RegExp(`${member.id}|yvo.ended`));
});

test('a sign-out made offline ends the session when the signal returns', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  const phone = await openPhone({ as: member, path: links.settings });
  const { page } = phone;
  await expect(button(page, 'Sign out')).toBeVisible();
  await phone.goOffline();
  await tap(page, 'Sign out');
  await answerSheet(page, 'Sign out');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(member.token);
  await api.as(member).get('/me').expect(200);

  await phone.goOnline();
  await expect
    .poll(async () => (await api.as(member).get('/me')).status)
    .toBe(401);
});
