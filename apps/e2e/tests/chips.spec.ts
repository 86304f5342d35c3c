import { MINUTE_MS } from '@yvo/rules';
import {
  atCounter,
  issuedCode,
  redeem,
} from '../../api/src/testing/shop-steps';
import { button, qrOn, rewardCard } from '../support/shop';
import { expect, test } from '../support/test';

test('My chips follows another device live, filters, opens a source and reads offline', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member({ chips: 50 });
  await api.make.reward();
  const event = await api.make.opportunity({ startsInMs: -10 * MINUTE_MS });
  const phone = await openPhone({ as: member, path: '/chips' });
  const { page } = phone;
  await expect(page.getByLabel('Balance: 50 chips')).toBeVisible();

  const other = await openPhone({ as: member, path: '/shop' });
  await rewardCard(other.page).tap();
  await button(other.page, 'Redeem for 30 chips').tap();
  const spent = button(page, 'Hot chocolate, Redeemed, balance 20, −30');
  await expect(spent).toBeVisible();
  await api.sync(member, {
    kind: 'checkin',
    opportunityId: event.id,
    lat: event.lat,
    lng: event.lng,
    capturedAt: api.clock.iso(),
  });
  const earned = button(page, 'Riverbank clean-up, Check-in, balance 30, +10');
  await expect(earned).toBeVisible();
  await expect(page.getByLabel('Balance: 30 chips')).toBeVisible();
  await phone.expectAccessible();

  await phone.goOffline();
  await page.reload();
  await page.getByRole('tab', { name: 'Earned' }).tap();
  await expect(earned).toBeVisible();
  await expect(spent).toBeHidden();
  await page.getByRole('tab', { name: 'Spent' }).tap();
  await expect(earned).toBeHidden();
  await spent.tap();
  await expect(qrOn(page)).toBeVisible();
});

test('history pages past the mirror, and an old row still opens its source', async ({
  api,
  openPhone,
}) => {
  const { member, staff, code } = await issuedCode(api);
  await atCounter(api, staff, 'verify', code).expect(200);
  await api.make.chips(member, 200);
  const sticker = await api.make.reward({
    title: 'Sticker',
    cost: 1,
    stock: 200,
  });
  for (let count = 0; count < 110; count++) await redeem(api, member, sticker);
  const { page } = await openPhone({ as: member, path: '/chips' });
  await expect(page.getByLabel('Balance: 110 chips')).toBeVisible();

  await page.getByRole('tab', { name: 'Earned' }).tap();
  await expect(button(page, /^Earlier shift/)).toHaveCount(3);
  await page.getByRole('tab', { name: 'All' }).tap();
  const old = button(page, 'Hot chocolate, Redeemed, balance 20, −30');
  await expect(async () => {
    await page.mouse.move(195, 600);
    await page.mouse.wheel(0, 3000);
    await expect(old).toBeInViewport({ timeout: 500 });
  }).toPass();
  await old.tap();

  await expect(page.getByText('Enjoy it!', { exact: true })).toBeVisible();
});

test('a goal is picked, comes into reach, and leads to its reward', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member({ chips: 20 });
  await api.make.reward();
  const { page } = await openPhone({ as: member, path: '/me' });

  await button(page, /^My chips: 20 chips/).tap();
  await button(page, 'Pick a goal').tap();
  await rewardCard(page).tap();
  await expect(
    page.getByText('10 chips to Hot chocolate').last(),
  ).toBeVisible();
  await api.make.chips(member, 10);
  await button(page, 'Redeem it').tap();

  await button(page, 'Redeem for 30 chips').tap();
  await expect(qrOn(page)).toBeVisible();
});
