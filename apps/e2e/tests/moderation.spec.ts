import { links } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import {
  balanceOf,
  issuedCode,
  stockOf,
} from '../../api/src/testing/shop-steps';
import { png, StaffSteps } from '../../api/src/testing/staff-steps';
import { loseNextReply } from '../support/lose-reply';
import { SMALL_SCREEN } from '../support/phone';
import { answerSheet, button, fill, shown, tap } from '../support/staff';
import { expect, test } from '../support/test';

test('the queue shows what changed, and an approval holds only for the version on screen', async ({
  api,
  openPhone,
}) => {
  const steps = await StaffSteps.start(api);
  const { id } = await steps.publish('opportunity');
  await steps.edit('opportunity', id, { address: '2 Other Road' });
  const imageUrl = (await steps.upload(png(300, 200))).body.url;
  const reward = await steps.submit('reward', { imageUrl });
  await steps.submit('pathway');
  const phone = await openPhone({
    as: steps.moderator,
    path: links.moderation,
  });
  const { page } = phone;
  await expect(button(page, 'Queue')).toContainText('3');
  await phone.screenshot('moderation-home');

  await tap(page, 'Queue');
  const change = page.getByRole('article', { name: 'Riverbank clean-up' });
  await expect(change).toContainText('Was: 1 Sample StreetNow: 2 Other Road');
  await phone.expectAccessible();
  await phone.screenshot('moderation-queue');

  await steps.edit('opportunity', id, { chipValue: 100 });
  await tap(change, 'Approve');
  await expect(shown(page, /The partner has edited this/)).toBeVisible();
  await expect(change).toContainText('Was: 10Now: 100');
  expect((await steps.read('opportunity', id)).chipValue).toBe(10);
  await tap(change, 'Approve');
  await expect(change).toHaveCount(0);
  expect((await steps.read('opportunity', id)).chipValue).toBe(100);

  const card = page.getByRole('article', { name: 'Hot chocolate' });
  await expect(
    card.locator('img[src^="data:image/png"]').first(),
  ).toBeVisible();
  await expect(card.getByText('New reward')).toBeInViewport();
  await phone.screenshot('moderation-reward');
  await page.setViewportSize(SMALL_SCREEN);
  await tap(card, 'Reject');
  await tap(page.getByRole('dialog'), 'Reject');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    'Fill this in.',
  );
  await phone.screenshot('moderation-reject-small');
  await answerSheet(page, 'Reject', { Reason: 'Say where to collect it.' });
  await expect(card).toHaveCount(0);
  await phone.screenshot('moderation-pathway-small');
  expect(await steps.read('reward', reward.id)).toMatchObject({
    status: 'rejected',
    rejectReason: 'Say where to collect it.',
  });
});

test("a member's report leads to a take-down, and to the log", async ({
  api,
  openPhone,
}) => {
  const steps = await StaffSteps.start(api);
  const { id } = await steps.publish('opportunity');
  const reporter = await api.make.member();
  const member = await openPhone({ as: reporter, path: links.opportunity(id) });
  await tap(member.page, 'Report this opportunity');
  await fill(member.page, { 'What is wrong?': 'No adult was there.' });
  await member.expectAccessible();
  await member.screenshot('report-form');
  await answerSheet(member.page, 'Send report');

  const phone = await openPhone({
    as: steps.moderator,
    path: links.moderation,
  });
  const { page } = phone;
  await tap(page, 'Reports');
  await expect(shown(page, 'No adult was there.')).toBeVisible();
  await expect(page.getByText(reporter.handle)).toHaveCount(0);
  await phone.expectAccessible();
  await phone.screenshot('moderation-reports');
  await tap(page, 'Take down');
  await answerSheet(page, 'Take down', { Reason: 'Not supervised.' });
  await expect(shown(page, 'No open reports')).toBeVisible();
  await expect(shown(member.page, 'A moderator removed this')).toBeVisible();

  await tap(page, 'Back', 'Decision log');
  await expect(shown(page, 'Not supervised.')).toBeVisible();
  await phone.screenshot('moderation-log');
});

test('a flagged member is suspended, found again, corrected and restored', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member({ handle: 'fast_one' });
  for (const town of [api.make.town, { lat: 40.71, lng: -74 }]) {
    const { id } = await api.make
      .in(town)
      .opportunity({ startsInMs: -10 * MINUTE_MS });
    await api.sync(member, {
      kind: 'checkin',
      opportunityId: id,
      ...town,
      capturedAt: api.clock.iso(),
    });
  }
  const phone = await openPhone({
    as: await api.make.moderator(),
    path: links.moderation,
    viewport: SMALL_SCREEN,
  });
  const { page } = phone;
  await tap(page, 'Flagged check-ins');
  await expect(button(page, 'Close flag')).toHaveCount(2);
  await phone.screenshot('moderation-flags-small');
  await button(page, 'Close flag').first().click();
  await expect(button(page, 'Close flag')).toHaveCount(1);
  await tap(page, 'Sample Member', 'Suspend');
  await answerSheet(page, 'Suspend', { Reason: 'A faked position.' });
  await api.as(member).get('/me').expect(401);

  await tap(page, 'Back', 'Back', 'Members');
  await expect(button(page, 'Sample Member')).toBeVisible();
  await fill(page, { 'Find by handle': 'fast' });
  await expect(shown(page, 'No match')).toBeVisible();
  await fill(page, { 'Find by handle': '@Fast_One' });
  await tap(page, 'Sample Member', 'Correct birth year');
  await answerSheet(page, 'Save', {
    'Birth year': '2008',
    Reason: 'Saw a school card.',
  });
  await phone.expectAccessible();
  await phone.screenshot('moderation-member-small');
  await tap(page, 'Restore');
  await expect(button(page, 'Suspend')).toBeVisible();

  const { body } = await api
    .as()
    .post('/auth/verify')
    .send({ contact: member.contact, code: '123456' });
  expect((await api.as(body).get('/me')).body.birthYear).toBe(2008);
});

test("staff are removed, and a member's contact is refused", async ({
  api,
  openPhone,
}) => {
  const { member, staff } = await issuedCode(api);
  const phone = await openPhone({
    as: await api.make.moderator(),
    path: links.moderation,
  });
  const { page } = phone;
  await tap(page, 'Partners');
  await fill(page, { 'Find a partner': 'bakery' });
  await tap(page, 'Corner Bakery');
  await expect(shown(page, staff.contact)).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('moderation-partner');

  await tap(page, `Remove ${staff.contact}`);
  await answerSheet(page, 'Remove');
  await api.as(staff).get('/partner/rewards').expect(401);

  await tap(page, 'Invite staff');
  await fill(page, { 'Their email or phone': member.contact });
  await tap(page, 'Send invitation');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    "That contact is a member's.",
  );
});

test("a moderator refunds any partner's code once, even if the reply is lost, and the member reads why", async ({
  api,
  openPhone,
}) => {
  const { member, reward, redemption, code } = await issuedCode(api);
  const own = await openPhone({
    as: member,
    path: links.redemption(redemption.id),
  });
  const phone = await openPhone({
    as: await api.make.moderator(),
    path: links.moderation,
  });
  const { page } = phone;
  await tap(page, 'Refund a code');
  await fill(page, { 'Reward code': code.toLowerCase() });
  await tap(page, 'Look up');
  await expect(page.getByRole('dialog')).toContainText(`@${member.handle}`);
  await expect(button(page, 'Confirm and hand over')).toHaveCount(0);
  await tap(page, 'Cancel and refund');
  await fill(page, { 'Reason (optional)': 'The bakery has closed.' });
  await phone.expectAccessible();
  await phone.screenshot('moderation-refund');
  await loseNextReply(page, '**/redemptions/cancel');
  await tap(page, 'Refund 30 chips');
  await expect(shown(page, /Can't reach the server/)).toBeVisible();
  await tap(page, 'Refund 30 chips');

  await expect(shown(page, 'The member got 30 chips back')).toBeVisible();
  await expect(shown(own.page, 'The bakery has closed.')).toBeVisible();
  expect(await balanceOf(api, member)).toBe(50);
  expect(await stockOf(api, member, reward)).toBe(10);
  await page.goto('/moderation/log');
  await expect(page.getByText('Code refunded: Hot chocolate')).toHaveCount(1);
});
