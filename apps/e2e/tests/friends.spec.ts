import type { Page } from '@playwright/test';
import { links } from '@yvo/contract';
import { socialSteps } from '../../api/src/testing/social-steps';
import { SMALL_SCREEN } from '../support/phone';
import { cameraSeeing, readQr } from '../support/qr';
import { expect, test } from '../support/test';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function search(page: Page, typed: string) {
  await page.getByLabel("Friend's handle").fill(typed);
  await page.getByLabel("Friend's handle").press('Enter');
}

test('search, send, cancel and accept: the new friend and their earlier activity appear live', async ({
  api,
  openPhone,
}) => {
  const alex = await api.make.member({ displayName: 'Alex Sample' });
  const maya = await api.make.member({
    displayName: 'Maya Okafor',
    handle: 'maya_204',
  });
  await socialSteps(api).interest(alex, await api.make.opportunity());
  const { page: asked } = await openPhone({ as: maya, path: links.feed });
  const phone = await openPhone({ as: alex, path: links.friends });
  const { page } = phone;
  await expect(page.getByText('No friends yet')).toBeVisible();
  await phone.screenshot('friends-empty');

  await search(page, 'maya');
  await expect(page.getByText("We couldn't find @maya")).toBeVisible();
  await search(page, ' @Maya_204');
  await expect(button(page, 'Add Maya Okafor')).toBeVisible();
  await phone.screenshot('friends-search');
  await button(page, 'Add Maya Okafor').click();
  await expect(button(asked, 'Friends, 1 request')).toBeVisible();
  await expect(button(asked, 'Notifications, 1 unread')).toBeVisible();

  await button(page, 'Cancel request to Maya Okafor').click();
  await expect(button(asked, 'Friends')).toBeVisible();
  await expect(button(asked, 'Notifications')).toBeVisible();

  await button(page, 'Add Maya Okafor').click();
  await button(asked, 'See 1 request').click();
  await button(asked, 'Accept Alex Sample').click();
  await expect(
    page.getByRole('heading', { name: 'Friends (1)' }),
  ).toBeVisible();
  await expect(
    asked.getByRole('heading', { name: 'Friends (1)' }),
  ).toBeVisible();
  await asked.goBack();
  await expect(asked.getByRole('article')).toHaveText([/Alex is interested/]);
});

test("a friend scans a member's code and sends a request", async ({
  api,
  openPhone,
}) => {
  const maya = await api.make.member({
    displayName: 'Maya Okafor',
    handle: 'maya_204',
  });
  const shower = await openPhone({
    as: maya,
    path: links.friends,
    viewport: SMALL_SCREEN,
  });
  await button(shower.page, 'My code').click();
  const code = shower.page.getByRole('img', { name: 'QR code of @maya_204' });
  await expect.poll(() => readQr(code)).toBe('@maya_204');
  await shower.screenshot('friends-code');

  const scanner = await openPhone({
    as: await api.make.member(),
    path: links.friends,
    permissions: ['camera'],
    prepare: cameraSeeing(await code.screenshot()),
  });
  await button(scanner.page, 'Scan a code').click();
  await button(scanner.page, 'Add Maya Okafor').click();
  await expect(
    scanner.page.getByText('Waiting for them to accept.'),
  ).toBeVisible();
  await scanner.screenshot('friends-scan');
  expect(await api.pull(maya, 'friendships')).toMatchObject([
    { direction: 'received' },
  ]);
});

test('requests can be declined, and their senders reported, blocked and unblocked', async ({
  api,
  openPhone,
}) => {
  const steps = socialSteps(api);
  const member = await api.make.member();
  const named = (displayName: string) => api.make.member({ displayName });
  await steps.ask(await named('Jo Tan'), member);
  await steps.ask(await named('Maximiliana Featherstonehaugh-Okafor'), member);
  await steps.ask(member, await named('Lee Park'));
  await api.make.friends(member, await named('Sam Kim'));
  const phone = await openPhone({ as: member, path: links.friends });
  const { page } = phone;
  await expect(button(page, 'Decline Jo Tan')).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('friends');
  await page.setViewportSize(SMALL_SCREEN);
  await phone.screenshot('friends-small');

  await button(page, 'Decline Jo Tan').click();
  await expect(page.getByText('Jo Tan')).toHaveCount(0);
  await button(page, /^Maximiliana.*Block or report/).click();
  await button(page, /^Block,/).click();
  await button(page, 'Block').click();
  await expect(page.getByRole('heading', { name: /^Requests/ })).toHaveCount(0);

  await page.goto(links.blocked);
  await expect(button(page, /^Report Maximiliana/)).toBeVisible();
  await phone.screenshot('friends-blocked');
  await button(page, /^Report Maximiliana/).click();
  await page.getByLabel('What is wrong?').fill('Keeps sending requests.');
  await button(page, 'Send report').click();
  await expect(page.getByText(/A moderator will read it/)).toBeVisible();
  await button(page, /^Unblock Maximiliana/).click();
  await button(page, 'Unblock').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
});

test("a friend's page shows what is in common, follows their sharing switch, and closes on unfriending", async ({
  api,
  openPhone,
}) => {
  const steps = socialSteps(api);
  const [member, maya] = [
    await api.make.member(),
    await api.make.member({ displayName: 'Maya Okafor', handle: 'maya_204' }),
  ];
  await steps.befriend(member, maya);
  const both = await api.make.opportunity();
  await steps.interest(member, both);
  await steps.interest(maya, both);
  await steps.interest(
    maya,
    await api.make.opportunity({ title: 'Coding club', tags: ['tech'] }),
  );
  const phone = await openPhone({ as: member, path: links.feed });
  const { page } = phone;
  await button(page, "Maya Okafor's page").first().click();
  const inCommon = page.getByRole('heading', {
    name: "You're both interested",
  });
  await expect(inCommon).toBeVisible();
  await expect(page.getByRole('article')).toHaveText([
    /Coding club/,
    /Riverbank clean-up/,
  ]);
  await phone.expectAccessible();
  await phone.screenshot('friend-page');

  const sharer = await openPhone({ as: maya, path: links.sharing });
  await sharer.page.getByRole('switch', { name: /^Interests/ }).click();
  await expect(page.getByText('Nothing shared yet')).toBeVisible();
  await expect(inCommon).toHaveCount(0);
  await sharer.expectAccessible();
  await sharer.screenshot('friends-sharing');

  await sharer.page.goto(links.friend(member.id));
  await button(page, 'Remove, block or report').click();
  await button(page, 'Remove friend').click();
  await page
    .getByRole('dialog', { name: 'Remove Maya?' })
    .getByRole('button', { name: 'Remove friend' })
    .click();
  await expect(page.getByText('No friends yet')).toBeVisible();
  await expect(sharer.page.getByText('This page is private')).toBeVisible();
});
