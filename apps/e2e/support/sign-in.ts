import type { Page } from '@playwright/test';

/** Signs in through the screens, with the stand-in that takes any six digits. */
export async function signIn(page: Page, contact: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email or phone' }).fill(contact);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill('123456');
}

/** Answers every step of profile setup as someone in Chicago who likes the outdoors. */
export async function completeSetup(
  page: Page,
  name: string,
  age = 15,
): Promise<void> {
  const next = page.getByRole('button', { name: 'Next' });
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await next.click();
  await page.getByRole('textbox', { name: 'Handle' }).press('Enter');
  await page
    .getByRole('textbox', { name: 'Birth year' })
    .fill(String(new Date().getUTCFullYear() - age - 1));
  await next.click();
  await page.getByRole('textbox', { name: 'Town or city' }).fill('chicago');
  await page.getByText('Place names from GeoNames').waitFor();
  await page.getByRole('button', { name: /^Chicago, Illinois/ }).click();
  await next.click();
  await page.getByRole('checkbox', { name: 'Outdoors' }).click();
  await page.getByRole('button', { name: 'Finish' }).click();
}

export async function signOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
}
