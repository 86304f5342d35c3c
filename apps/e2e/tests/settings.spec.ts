import { SMALL_SCREEN } from '../support/phone';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

test('Me shows the member, and staff entries only by role', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member({
    displayName: 'Maya Ortiz',
    chips: 145,
  });
  const phone = await openPhone({
    as: member,
    path: '/me',
    viewport: SMALL_SCREEN,
  });
  const { page } = phone;
  await expect(page.getByText(`@${member.handle}`)).toBeVisible();
  await expect(page.getByText('145', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Staff' })).toBeHidden();
  await phone.expectAccessible();
  await page.goto('/partner/counter');
  await expect(page.getByText('This is for partner staff')).toBeVisible();

  for (const [as, entry, path] of [
    [await api.make.staff(), 'Partner console', /\/partner$/],
    [await api.make.moderator(), 'Moderator mode', /\/moderation$/],
  ] as const) {
    const staff = await openPhone({ as, path: '/me' });
    await staff.page.getByRole('button', { name: entry }).click();
    await expect(staff.page).toHaveURL(path);
  }
});

test('a profile edit survives a failed save, and is not dropped without asking', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  const phone = await openPhone({
    as: member,
    path: '/me',
    viewport: SMALL_SCREEN,
  });
  const { page } = phone;
  const name = page.getByRole('textbox', { name: 'Name' });
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await name.fill('Maya <b>Ortiz</b>');
  await page.getByRole('checkbox', { name: 'Animals' }).click();
  await phone.expectAccessible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await phone.goOffline();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await expect(name).toHaveValue('Maya <b>Ortiz</b>');

  await phone.goOnline();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Maya <b>Ortiz</b>')).toBeVisible();
  expect((await api.as(member).get('/me')).body.interestTags).toEqual([
    'animals',
  ]);

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await name.fill('Someone else');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();
  await expect(page.getByText('Maya <b>Ortiz</b>')).toBeVisible();
});

test('a notification switch is saved, and goes back when it cannot be', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  const phone = await openPhone({
    as: member,
    path: '/settings',
    viewport: SMALL_SCREEN,
  });
  const { page } = phone;
  const streaks = page.getByRole('switch', { name: 'Streaks' });
  const saved = page.waitForResponse('**/me/settings');
  await streaks.press('Space');
  expect((await (await saved).json()).pushOptIn).toMatchObject({
    streak: false,
    milestone: true,
  });
  await expect(streaks).not.toBeChecked();
  await phone.expectAccessible();

  await phone.goOffline();
  await streaks.click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await expect(streaks).not.toBeChecked();
});

test('the home area and radius are changed', async ({ api, openPhone }) => {
  const member = await api.make.member({ radiusKm: 15 });
  const { page } = await openPhone({ as: member, path: '/settings' });
  await page.getByRole('button', { name: 'Home area' }).click();
  await page.getByRole('button', { name: 'Change town' }).click();
  await page
    .getByRole('textbox', { name: 'Town or city' })
    .fill('leeds england');
  await page
    .getByRole('button', { name: /^Leeds, England/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'How far you can go: less' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Within 10 km of Leeds, England')).toBeVisible();
  expect((await api.as(member).get('/me')).body.homeLat).toBeCloseTo(53.8, 1);
});

test("the email is changed by a code, but not to another member's", async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  const other = await api.make.member();
  const { page } = await openPhone({ as: member, path: '/settings' });
  await page.getByRole('button', { name: 'Email or phone' }).click();
  await signIn(page, other.contact);
  await expect(page.getByRole('alert')).toContainText('already uses');

  await page.getByRole('button', { name: 'Back' }).click();
  await signIn(page, 'Moved@Example.org');
  await expect(
    page.getByRole('button', { name: 'Email or phone, moved@example.org' }),
  ).toBeVisible();
});

test('a child has no friend or sharing settings', async ({
  api,
  openPhone,
}) => {
  const birthYear = api.clock.now().getUTCFullYear() - 11;
  const child = await api.make.member({ birthYear });
  const { page } = await openPhone({ as: child, path: '/settings' });
  await expect(page.getByRole('switch')).toHaveCount(5);
  await expect(page.getByText(/Sharing|Blocked|Friend/)).toHaveCount(0);
});

test('signing out warns of a swipe that has not synced, which is sent at the next sign-in', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  const { id, title } = await api.make.opportunity();
  const phone = await openPhone({ as: member });
  const { page } = phone;
  await page.getByText(title).waitFor();
  await phone.goOffline();
  await page.getByRole('button', { name: /^Interested/ }).click();
  await expect(
    page.getByText('Offline. 1 change will sync later.'),
  ).toBeVisible();

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  const dialog = page.getByRole('dialog', { name: 'Sign out?' });
  await expect(dialog).toContainText('1 change not synced yet');
  await dialog.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Send code' }).waitFor();

  await phone.goOnline();
  await signIn(page, member.contact);
  const reader = await api.make.member();
  await expect
    .poll(
      async () =>
        (await api.as(reader).get(`/opportunities/${id}`)).body.interestCount,
    )
    .toBe(1);
});

test('deleting the account ends it, and signing in again starts a new one', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member({ chips: 40 });
  const phone = await openPhone({
    as: member,
    path: '/settings',
    viewport: SMALL_SCREEN,
  });
  const { page } = phone;
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('dialog')).toContainText('40 chips');
  await phone.expectAccessible();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await page.getByRole('button', { name: 'Send code' }).waitFor();
  await expect(page.getByText('You were signed out')).toBeHidden();
  await api.as(member).get('/me').expect(401);
  await signIn(page, member.contact);
  await expect(page.getByText('What should we call you?')).toBeVisible();
});
