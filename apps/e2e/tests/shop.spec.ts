import type { Page, Route } from '@playwright/test';
import {
  askToRedeem,
  atCounter,
  balanceOf,
  issuedCode,
  redeem,
} from '../../api/src/testing/shop-steps';
import { readQr } from '../support/qr';
import { button, qrOn, rewardCard } from '../support/shop';
import { expect, test } from '../support/test';

const REDEEM = 'Redeem for 30 chips';
const PURCHASE = '**/api/v1/redemptions';
const SETTLE = '**/settle';

const loseReply = async (route: Route) => {
  await route.fetch();
  await route.abort();
};

test('acceptance check 7: with 20 chips, a 30-chip reward needs 10 more and writes no ledger row', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member({ chips: 20 });
  const reward = await api.make.reward();
  const phone = await openPhone({ as: member, path: '/shop' });
  const { page } = phone;

  await expect(rewardCard(page)).toContainText('10 to go');
  await phone.expectAccessible();
  await rewardCard(page).tap();

  await expect(button(page, 'You need 10 more chips')).toBeDisabled();
  await phone.expectAccessible();
  expect(
    (await askToRedeem(api, member, reward).expect(409)).body.shortfall,
  ).toBe(10);
  expect(await api.pull(member, 'ledger')).toHaveLength(1);

  await button(page, 'Make this my goal').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'My chips: 20 chips').tap();
  await expect(page.getByText('10 chips to Hot chocolate')).toBeVisible();
});

test('acceptance check 8: two members redeem the last one at once, and one gets a code', async ({
  api,
  openPhone,
}) => {
  await api.make.reward({ stock: 1 });
  const held: Route[] = [];
  const buyers = [];
  for (const member of [
    await api.make.member({ chips: 50 }),
    await api.make.member({ chips: 50 }),
  ]) {
    const { page } = await openPhone({
      as: member,
      path: '/shop',
      prepare: (opening) =>
        opening.route(PURCHASE, (route) => void held.push(route)),
    });
    await rewardCard(page).tap();
    await expect(page.getByRole('dialog')).toContainText(
      /Your balance50.*Cost−30.*Left after this20/,
    );
    buyers.push({ member, page });
  }

  await Promise.all(buyers.map(({ page }) => button(page, REDEEM).tap()));
  await expect.poll(() => held.length).toBe(2);
  await Promise.all(held.map((route) => route.continue()));

  const balances = [];
  for (const { member, page } of buyers) {
    await expect(
      qrOn(page).or(page.getByText('This reward is sold out.').first()),
    ).toBeVisible();
    const [won] = await api.pull(member, 'redemptions');
    if (won) await expect(page.getByText(won.code)).toBeVisible();
    else await expect(button(page, 'Sold out')).toBeDisabled();
    await button(page, won ? 'Back' : 'Not now').tap();
    await expect(
      button(page, `My chips: ${won ? 20 : 50} chips`),
    ).toBeVisible();
    await expect(rewardCard(page)).toContainText('Sold out');
    balances.push(await balanceOf(api, member));
  }
  expect(balances.sort()).toEqual([20, 50]);
});

test('offline, the shop reads, says "Connect to redeem", and shows a QR that decodes to the code', async ({
  api,
  openPhone,
}) => {
  const { member, code } = await issuedCode(api);
  await api.make.chips(member, 30);
  const phone = await openPhone({ as: member, path: '/shop' });
  const { page } = phone;
  await expect(rewardCard(page)).toContainText('9 left');
  await phone.goOffline();
  await page.reload();

  await rewardCard(page).tap();
  await expect(button(page, 'Connect to redeem')).toBeDisabled();
  await button(page, 'Not now').tap();
  await page.getByRole('tab', { name: 'My rewards (1)' }).tap();
  await button(page, /Show code$/).tap();

  await expect(page.getByText(code)).toBeVisible();
  expect(await readQr(qrOn(page))).toBe(code);
  await phone.expectAccessible();
});

test('stock is live, and a link opens its reward', async ({
  api,
  openPhone,
}) => {
  const reward = await api.make.reward({ stock: 2 });
  const other = await api.make.member({ chips: 60 });
  const { page } = await openPhone({
    as: await api.make.member({ chips: 30 }),
    path: `/shop?reward=${reward.id}`,
  });
  await expect(page.getByText('2 in stock')).toBeVisible();

  await redeem(api, other, reward);
  await expect(page.getByText('1 in stock')).toBeVisible();
  const { code } = await redeem(api, other, reward);
  await expect(button(page, 'Sold out')).toBeDisabled();
  await atCounter(
    api,
    await api.make.staff({ id: reward.partnerId }),
    'cancel',
    code,
  ).expect(200);

  await button(page, REDEEM).tap();
  await button(page, 'Back').tap();
  await expect(rewardCard(page)).toContainText('Sold out');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('with 60 chips and a 30-chip reward', () => {
  const withNoSocket = {
    prepare: (page: Page) => page.routeWebSocket(/live/, () => undefined),
  };

  test('a lost reply still ends in one code', async ({ api, openPhone }) => {
    const member = await api.make.member({ chips: 60 });
    await api.make.reward();
    const { page } = await openPhone({
      as: member,
      path: '/shop',
      ...withNoSocket,
    });
    await rewardCard(page).tap();
    await page.route(PURCHASE, loseReply);
    await page.route(/settle|pull/, (route) => route.abort());

    await button(page, REDEEM).tap();
    await expect(
      page.getByText("We didn't hear back about Hot chocolate"),
    ).toBeVisible();
    await expect(
      button(page, /^(Connect to redeem|Redeem for)/),
    ).toBeDisabled();
    await page.route(SETTLE, (route) => route.continue());
    await button(page, 'Check again').tap();

    await expect(qrOn(page)).toBeVisible();
    expect(await api.pull(member, 'redemptions')).toHaveLength(1);
    expect(await balanceOf(api, member)).toBe(30);
  });

  for (const arrived of [true, false]) {
    test(`an app killed ${arrived ? 'after' : 'before'} its request arrived finds out, and buys nothing later`, async ({
      api,
      openPhone,
    }) => {
      const member = await api.make.member({ chips: 60 });
      const reward = await api.make.reward();
      const { page } = await openPhone({
        as: member,
        path: '/shop',
        ...withNoSocket,
      });
      await rewardCard(page).tap();
      await page.route(PURCHASE, () => undefined);
      const leaving = page.waitForRequest(PURCHASE);
      await button(page, REDEEM).tap();
      const { id } = (await leaving).postDataJSON();
      if (arrived) await redeem(api, member, reward, id);

      await page.goto('/me');

      await expect(
        page
          .getByText(`Hot chocolate ${arrived ? 'went' : "didn't go"} through`)
          .first(),
      ).toBeVisible();
      await askToRedeem(api, member, reward, id).expect(arrived ? 201 : 409);
      await expect(
        button(page, `My chips: ${arrived ? 30 : 60} chips`),
      ).toBeVisible();
      expect(await balanceOf(api, member)).toBe(arrived ? 30 : 60);
    });
  }
});
