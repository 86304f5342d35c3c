import { startTextEndpoint } from '@yvo/testbed';
import { startTestApi } from '../../api/src/testing/test-api';
import { Phone, SMALL_SCREEN } from '../support/phone';
import { completeSetup, signIn, signOut } from '../support/sign-in';
import { expect, test } from '../support/test';

test('a real code: a wrong one is told inline, and the right one signs in', async ({
  browser,
}) => {
  const gateway = await startTextEndpoint();
  const api = await startTestApi({
    mode: 'production',
    texts: { url: gateway.url },
  });
  const phone = await Phone.open(browser, api.origin, {
    viewport: SMALL_SCREEN,
  });
  const { page } = phone;

  try {
    // This server sends texts only, and is not the demo.
    const contact = page.getByRole('textbox', { name: 'Phone number' });
    await contact.fill('555');
    await expect(page.getByText('Demo accounts')).toBeHidden();
    await contact.press('Enter');
    await expect(page.getByRole('alert')).toContainText('area code');
    await phone.expectAccessible();
    await contact.fill('(312) 555-0142');
    await page.getByRole('button', { name: 'Send code' }).click();

    const boxes = page.getByRole('textbox', { name: 'Six-digit code' });
    await expect(boxes).toBeFocused();
    await expect(
      page.getByRole('button', { name: /Send a new code in/ }),
    ).toBeDisabled();
    const code = gateway.lastCode() ?? '';
    await boxes.pressSequentially(code === '000000' ? '111111' : '000000');
    await expect(page.getByRole('alert')).toContainText(/code/i);
    await expect(boxes).toHaveValue('');
    await phone.expectAccessible();

    await boxes.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await expect(page.getByText('What should we call you?')).toBeVisible();
    expect(phone.problems).toEqual([]);
  } finally {
    await phone.close();
    await api.stop();
    gateway.close();
  }
});

test('setup suggests a handle, explains each mistake, and saves the profile', async ({
  api,
  openPhone,
}) => {
  await api.make.member({ handle: 'taken_name' });
  const phone = await openPhone({ viewport: SMALL_SCREEN });
  const { page } = phone;
  const next = page.getByRole('button', { name: 'Next' });
  const box = (name: string) => page.getByRole('textbox', { name });
  const expectError = async (words: string) => {
    await expect(page.getByRole('alert')).toContainText(words);
    await phone.expectAccessible();
  };
  await signIn(page, ' New.Member@Example.org ');

  await next.click();
  await expectError('Fill this in');
  await box('Name').fill('Zoë Park');
  await next.click();

  await expect(box('Handle')).toHaveValue(/^zoe_\d+$/);
  await box('Handle').fill('@Taken_Name');
  await next.click();

  await box('Birth year').fill('11');
  await next.click();
  await expectError('all four digits');
  await box('Birth year').fill('2010');
  await next.click();

  await next.click();
  await expectError('Choose a town');
  await box('Town or city').fill('sao paulo');
  await page
    .getByRole('button', { name: /^São Paulo, / })
    .first()
    .click();
  await page.getByRole('button', { name: 'How far you can go: more' }).click();
  await phone.expectAccessible();
  await next.click();

  await page.getByRole('checkbox', { name: 'Tech' }).click();
  await page.getByRole('checkbox', { name: 'Arts' }).click();
  await phone.expectAccessible();
  await page.getByRole('button', { name: 'Finish' }).click();

  // The handle's step comes back, and every other answer is kept.
  await expectError('That handle is taken');
  await box('Handle').fill('@Zoe_Draws');
  for (const step of [/What year/, /Where should/, /What are you into/]) {
    await next.click();
    await expect(page.getByRole('heading', { name: step })).toBeVisible();
  }
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();

  const { body: session } = await api
    .as()
    .post('/auth/verify')
    .send({ contact: 'new.member@example.org', code: '000000' });
  expect((await api.as(session).get('/me')).body).toMatchObject({
    displayName: 'Zoë Park',
    handle: 'zoe_draws',
    birthYear: 2010,
    homeName: expect.stringContaining('São Paulo'),
    radiusKm: 20,
    interestTags: ['tech', 'arts'],
  });
});

test('a link is followed after sign-in, a reload and setup', async ({
  api,
  openPhone,
}) => {
  const { id } = await api.make.opportunity({ title: 'Tree planting' });
  const { page } = await openPhone({ path: `/opportunity/${id}` });
  await signIn(page, 'new@example.org');
  await page.getByText('What should we call you?').waitFor();
  await page.reload();
  await completeSetup(page, 'Sam');
  await expect(
    page.getByRole('heading', { name: 'Tree planting' }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('a session that the server ends goes to sign-in, says why, and then resumes', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  const { page } = await openPhone({ as: member, path: '/settings' });
  await page.getByText(member.contact).waitFor();
  await api.as(member).post('/auth/sign-out').expect(204);
  await expect(page.getByText('You were signed out')).toBeVisible();
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain(
    member.token,
  );
  await signIn(page, member.contact);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a link opened with a dead session is followed after signing in again', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  const { page } = await openPhone({ as: member, path: '/me' });
  await page.getByText(`@${member.handle}`).waitFor();
  await page.goto('about:blank');
  await api.as(member).post('/auth/sign-out').expect(204);

  await page.goto('/settings');
  await page.getByText('You were signed out').waitFor();
  await signIn(page, member.contact);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('on a shared phone the next member starts at Discover and sees nothing of the last', async ({
  api,
  openPhone,
}) => {
  const first = await api.make.member({
    displayName: 'Maya Ortiz',
    chips: 145,
  });
  const second = await api.make.member({ displayName: 'Jo Tran' });
  const { page } = await openPhone({ as: first });
  await signOut(page);
  await page.getByRole('button', { name: 'Send code' }).waitFor();
  await expect(page.getByText('You were signed out')).toBeHidden();

  await signIn(page, second.contact);
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(page.getByText('Jo Tran')).toBeVisible();
  const everything =
    (await page.content()) +
    String(await page.evaluate('JSON.stringify(localStorage)'));
  for (const trace of ['Maya', first.handle, first.contact, first.token])
    expect(everything).not.toContain(trace);
  await expect
    .poll(async () => (await api.as(first).get('/me')).status)
    .toBe(401);
});

test('the demo offers its accounts, and suggests its town to a new member', async ({
  openDemo,
}) => {
  const member = await openDemo();
  await member.page.getByRole('button', { name: /member@example.org/ }).click();
  await expect(
    member.page.getByRole('heading', { name: 'Discover' }),
  ).toBeVisible();

  const { page } = await openDemo();
  await signIn(page, 'newcomer@example.org');
  await page.getByRole('textbox', { name: 'Name' }).fill('Sam');
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', { name: 'Handle' }).press('Enter');
  await page.getByRole('textbox', { name: 'Birth year' }).fill('2010');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Where the demo is set')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Chicago/ })).toBeVisible();
});
