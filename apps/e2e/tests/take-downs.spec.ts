import { links } from '@yvo/contract';
import { HOUR_MS } from '@yvo/rules';
import {
  checkInItem,
  onNow,
  tickItem,
} from '../../api/src/testing/check-in-steps';
import { balanceOf, redeem } from '../../api/src/testing/shop-steps';
import { StaffSteps } from '../../api/src/testing/staff-steps';
import { SMALL_SCREEN, USUAL_SCREEN, type Phone } from '../support/phone';
import { qrOn } from '../support/shop';
import { answerSheet, button, shown, tap } from '../support/staff';
import { expect, test } from '../support/test';

async function inspect(phone: Phone, name: string) {
  await phone.expectAccessible();
  await phone.screenshot(name);
  await phone.page.setViewportSize(SMALL_SCREEN);
  await phone.screenshot(`${name}-small`);
  await phone.page.setViewportSize(USUAL_SCREEN);
}

test("a moderator takes down a partner's reward and pathway, and a member's code is refunded before their eyes", async ({
  api,
  openPhone,
}) => {
  const steps = await StaffSteps.start(api);
  const reward = await steps.publish('reward');
  const pathway = await steps.publish('pathway');
  const member = await api.make.member({ chips: 30 });
  for (const { id } of pathway.milestones[0].tasks)
    await api.sync(member, tickItem(api, id));
  const code = await redeem(api, member, reward);
  const own = await openPhone({ as: member, path: links.redemption(code.id) });
  await expect(qrOn(own.page)).toBeVisible();

  const phone = await openPhone({
    as: steps.moderator,
    path: `/moderation/partners/${reward.partnerId}`,
  });
  const { page } = phone;
  await expect(page.getByRole('article')).toHaveCount(2);
  await inspect(phone, 'moderation-listings');
  await page.setViewportSize(SMALL_SCREEN);
  for (const { title } of [reward, pathway]) {
    const card = page.getByRole('article', { name: title });
    await tap(card, 'Take down');
    await phone.expectAccessible();
    await phone.screenshot('take-down-reason-small');
    await answerSheet(page, 'Take down', { Reason: 'Not safe for children.' });
    await expect(card).toHaveCount(0);
  }
  await expect(shown(page, 'None are live.')).toBeVisible();

  await expect(
    shown(own.page, 'A moderator removed this reward.'),
  ).toBeVisible();
  await expect(qrOn(own.page)).toHaveCount(0);
  await inspect(own, 'removed-reward');
  await own.page.goto(links.chips);
  await expect(button(own.page, 'Removed milestone')).toBeVisible();
  await expect(own.page.getByText(/Hot chocolate|Get ready/)).toHaveCount(0);
  await inspect(own, 'removed-history');
  expect(await balanceOf(api, member)).toBe(40);

  const partner = await openPhone({
    as: steps.staff,
    path: links.ownReward(reward.id),
  });
  await expect(shown(partner.page, 'Not safe for children.')).toBeVisible();
  await expect(button(partner.page, '(Edit|Restock|Resume)')).toHaveCount(0);
  await inspect(partner, 'own-reward-taken-down');
  await partner.page.goto(links.ownPathway(pathway.id));
  await expect(shown(partner.page, 'Taken down by a moderator')).toBeVisible();
  await expect(button(partner.page, 'Edit')).toHaveCount(0);
});

test("a taken-down opportunity stays in a member's calendar of the past, with no way to get there", async ({
  api,
  openPhone,
}) => {
  const steps = await StaffSteps.start(api);
  const member = await api.make.member();
  const venue = await onNow(api);
  await api.sync(member, checkInItem(api, venue));
  api.clock.advance(3 * HOUR_MS);
  const phone = await openPhone({
    as: member,
    path: links.opportunity(venue.id),
  });
  const { page } = phone;
  await expect(button(page, 'Get directions')).toBeVisible();

  await steps.takeDown('opportunity', venue.id).expect(200);
  await expect(shown(page, /You keep the chips and hours/)).toBeVisible();
  await expect(page.getByText(/Riverbank|Sample Street/)).toHaveCount(0);
  await expect(button(page, 'Get directions')).toHaveCount(0);
  await inspect(phone, 'removed-opportunity');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Riverbank|Sample Street/);

  await page.goto(links.calendar);
  const card = page.getByRole('button', { name: /^Removed opportunity/ });
  await expect(card).toContainText('Checked in');
  await expect(card).not.toContainText(/\d (km|mi|m|ft)\b/);
  await inspect(phone, 'removed-in-calendar');
});
