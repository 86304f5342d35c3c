import { openTab, press, swipeCard, topCard } from '../support/cards';
import { button, qrOn, rewardCard } from '../support/shop';
import { completeSetup, signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

test('in the demo a newcomer swipes, checks in and redeems, and a friend sees all three', async ({
  openDemo,
}) => {
  test.slow();
  const newcomer = await openDemo();
  const friend = await openDemo({ path: '/friends' });
  const { page } = newcomer;

  await test.step('sign in and set up', async () => {
    await signIn(page, `newcomer-${Date.now()}@example.org`);
    await completeSetup(page, 'Robin Newcomer');
    await expect(topCard(newcomer)).toBeVisible();
    await signIn(friend.page, 'friend@example.org');
  });

  await test.step('make friends', async () => {
    await openTab(newcomer, 'Feed');
    await button(page, /^Friends/).click();
    await page.getByRole('textbox', { name: /handle/i }).fill('@Maya');
    await page.keyboard.press('Enter');
    await button(page, /^Add/).click();
    await button(friend.page, /^Accept.*Robin/).click();
    await friend.page.goto('/feed');
    await press(newcomer, 'Back');
  });

  const seenByFriend = (words: RegExp) =>
    expect(friend.page.getByText(words)).toBeVisible();

  await test.step('swipe right', async () => {
    await openTab(newcomer, 'Discover');
    await swipeCard(newcomer, 'right');
    await seenByFriend(/Robin.* interested/);
  });

  await test.step('check in to something that is on now', async () => {
    await button(page, /list/i).click();
    await page
      .getByRole('button', { name: /On now/ })
      .first()
      .click();
    await press(newcomer, "Demo: Pretend I'm there");
    await expect(page.getByText("You're checked in").first()).toBeVisible();
    await expect(page.getByText(/^\+2[05] chips$/).last()).toBeVisible();
    await press(newcomer, 'Done');
    await seenByFriend(/Robin.* checked in/);
  });

  await test.step('redeem', async () => {
    await page.goto('/shop');
    await rewardCard(page, 'Arcade game token').click();
    await press(newcomer, 'Redeem for 15 chips');
    await expect(qrOn(page)).toBeVisible();
    await seenByFriend(/Robin.* redeemed/);
  });
});
