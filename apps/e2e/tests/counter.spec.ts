import type { Page } from '@playwright/test';
import { balanceOf, issuedCode } from '../../api/src/testing/shop-steps';
import { loseNextReply } from '../support/lose-reply';
import { cameraSeeing } from '../support/qr';
import { button, qrOn } from '../support/shop';
import { expect, test } from '../support/test';

const COUNTER = '/partner/counter';

async function lookUp(page: Page, typed: string) {
  await page.getByRole('textbox', { name: 'Reward code' }).fill(typed);
  await button(page, 'Look up').tap();
}

test('acceptance check 9: verifying a code fulfils it and notifies the member', async ({
  api,
  openPhone,
}) => {
  const { member, staff, redemption, code } = await issuedCode(api);
  const own = await openPhone({
    as: member,
    path: `/redemption/${redemption.id}`,
  });
  await expect(qrOn(own.page)).toBeVisible();
  const counter = await openPhone({ as: staff, path: COUNTER });
  const { page } = counter;

  await lookUp(page, `${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
  await expect(
    page.getByRole('dialog', { name: 'Hot chocolate' }),
  ).toContainText(`@${member.handle}`);
  await counter.expectAccessible();
  expect((await api.pull(member, 'redemptions'))[0]?.status).toBe('issued');
  await button(page, 'Confirm and hand over').tap();

  await expect(page.getByText('Hand over the reward.')).toBeVisible();
  await expect(own.page.getByText('Enjoy it!', { exact: true })).toBeVisible();
  await expect(qrOn(own.page)).toHaveCount(0);
  await own.page.goto('/notifications');
  await expect(button(own.page, /Reward collected/)).toBeVisible();

  await button(page, 'Next code').tap();
  await lookUp(page, code);
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    /Already used.*by you: (Today|Yesterday) \d\d:\d\d/,
  );
  await expect(button(page, 'Confirm and hand over')).toHaveCount(0);
});

test("the camera reads the member's screen, and a cancellation refunds them", async ({
  api,
  openPhone,
}) => {
  const { member, staff, redemption } = await issuedCode(api);
  const own = await openPhone({
    as: member,
    path: `/redemption/${redemption.id}`,
  });
  const { page } = await openPhone({
    as: staff,
    path: COUNTER,
    prepare: cameraSeeing(await qrOn(own.page).screenshot()),
  });

  await button(page, 'Use the camera').tap();
  await button(page, 'Cancel and refund').tap();
  await page
    .getByRole('textbox', { name: 'Reason (optional)' })
    .fill('The machine is broken');
  await button(page, 'Refund 30 chips').tap();

  await expect(page.getByText('The member got 30 chips back')).toBeVisible();
  await expect(
    own.page.getByRole('main').getByText('You got 30 chips back'),
  ).toBeVisible();
  await expect(own.page.getByText('The machine is broken')).toBeVisible();
  expect(await balanceOf(api, member)).toBe(50);
});

test('a failed network is never called an unknown code, and a lost confirmation is safe to repeat', async ({
  api,
  openPhone,
}) => {
  const { staff, code } = await issuedCode(api);
  const elsewhere = await issuedCode(api);
  const counter = await openPhone({ as: staff, path: COUNTER });
  const { page } = counter;

  await lookUp(page, elsewhere.code);
  await expect(
    page.getByText("That code isn't for one of your rewards"),
  ).toBeVisible();
  await counter.expectAccessible();

  await page.route('**/look-up', (route) => route.abort(), { times: 1 });
  await lookUp(page, code);
  await expect(page.getByText("Can't reach the server. Check")).toBeVisible();
  await expect(page.getByText("That code isn't")).toHaveCount(0);

  await button(page, 'Look up').tap();
  await loseNextReply(page, '**/verify');
  await button(page, 'Confirm and hand over').tap();
  await expect(page.getByRole('dialog')).toContainText(
    "Can't reach the server",
  );
  await button(page, 'Confirm and hand over').tap();
  await expect(page.getByText('Hand over the reward.')).toBeVisible();
});
