import { expect, test } from '../support/test';

test('the app reloads offline and opens screens that were never visited, with no reply cached', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  const { id, title } = await api.make.opportunity();
  const phone = await openPhone({ as: member, path: '/me' });
  const { page } = phone;
  await page.getByText(`@${member.handle}`).waitFor();
  await page.waitForFunction(
    `JSON.stringify(localStorage).includes('${title}')`,
  );
  await phone.goOffline();

  await page.goto(`/opportunity/${id}`);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByText("Offline. Showing what's saved.")).toBeVisible();
  expect(
    await page.evaluate(`[...document.fonts].map((font) => font.status)`),
  ).toEqual(['loaded', 'loaded', 'loaded', 'loaded']);

  const cached = await page.evaluate<string[]>(`caches.keys()
    .then(([name]) => caches.open(name))
    .then((cache) => cache.keys())
    .then((requests) => requests.map(({ url }) => new URL(url).pathname))`);
  expect(cached).toContain('/index.html');
  expect(cached.filter((path) => path.startsWith('/api/'))).toEqual([]);
});

test('a sheet holds the focus, and closes by Escape, the scrim or a drag', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone({
    as: await api.make.member(),
    path: '/settings',
  });
  const { page } = phone;
  const opener = page.getByRole('button', { name: 'Delete account' });
  const dialog = page.getByRole('dialog');

  await opener.press('Enter');
  await expect(dialog).toBeFocused();
  for (const name of ['Dismiss', 'Delete my account', 'Keep my account']) {
    await page.keyboard.press('Tab');
    await expect(dialog.getByRole('button', { name })).toBeFocused();
  }
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(opener).toBeFocused();

  await opener.click();
  await dialog.waitFor();
  await page.touchscreen.tap(195, 40);
  await expect(dialog).toBeHidden();

  await opener.click();
  await dialog.getByRole('heading').click();
  await phone.drag(dialog.getByRole('heading'), { dy: 230, ms: 200 });
  await expect(dialog).toBeHidden();
  await opener.click();
  await expect(dialog.getByRole('heading')).toBeInViewport();
});

test('a pull refreshes, and so does the button that a mouse gets in a centred column', async ({
  api,
  openPhone,
}) => {
  const member = await api.make.member();
  const phone = await openPhone({ as: member, path: '/me' });
  const desk = await openPhone({
    as: member,
    path: '/me',
    isMobile: false,
    hasTouch: false,
    viewport: { width: 1280, height: 800 },
  });
  for (const { page } of [phone, desk]) {
    await page.getByText(`@${member.handle}`).waitFor();
    await page.waitForLoadState('networkidle');
  }

  // Written behind the socket's back, so only a refresh can bring it.
  await api.db.orm.execute(`update users set display_name = 'Renamed'`);
  await phone.drag(phone.page.getByText(`@${member.handle}`), { dy: 200 });
  await expect(phone.page.getByText('Renamed')).toBeVisible();
  await desk.page.getByRole('button', { name: 'Refresh' }).click();
  await expect(desk.page.getByText('Renamed')).toBeVisible();
  expect(await desk.page.getByRole('main').boundingBox()).toMatchObject({
    x: 360,
    width: 560,
  });
});

test('an unknown address leads back to Discover', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone({
    as: await api.make.member(),
    path: '/no/such/page',
  });
  const { page } = phone;
  await expect(page.getByText("We can't find that page")).toBeVisible();
  await phone.expectAccessible();
  await page.getByRole('button', { name: 'Go to Discover' }).click();
  await expect(page.getByRole('tab', { name: 'Discover' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a crash shows the recovery screen, which starts the app again', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone({
    as: await api.make.member(),
    path: '/settings',
    serviceWorkers: 'block',
    prepare: (page) =>
      page.route('**/home-area-*.js', (route) => route.abort()),
  });
  const { page } = phone;
  await page.getByRole('button', { name: 'Home area' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await phone.expectAccessible();
  await page.getByRole('button', { name: 'Start again' }).click();
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});
