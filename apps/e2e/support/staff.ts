import { expect, type Locator, type Page } from '@playwright/test';
import { png } from '../../api/src/testing/staff-steps';

type Within = Page | Locator;

/** A button by how its name starts: rows add their subtitle to it. */
export const button = (within: Within, name: string) =>
  within.getByRole('button', { name: new RegExp(`^${name}(,|$)`) });

export const textbox = (within: Within, name: string) =>
  within.getByRole('textbox', { name, exact: true });

export async function tap(within: Within, ...names: string[]): Promise<void> {
  for (const name of names) await button(within, name).click();
}

export async function fill(
  within: Within,
  values: Record<string, string>,
): Promise<void> {
  for (const [name, value] of Object.entries(values))
    await textbox(within, name).fill(value);
}

export const timeInput = (page: Page, name: 'Starts' | 'Ends') =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });

/** Fills the open sheet, presses its button, and waits for it to close. */
export async function answerSheet(
  page: Page,
  confirm: string,
  values: Record<string, string> = {},
): Promise<void> {
  const sheet = page.getByRole('dialog');
  await fill(sheet, values);
  await tap(sheet, confirm);
  await expect(sheet).toHaveCount(0);
}

export async function choosePicture(
  page: Page,
  name: string,
  buffer = png(1200, 800),
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, name);
  await (
    await chooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

/** Earlier screens stay in the page, hidden. */
export const shown = (within: Within, text: string | RegExp) =>
  within.getByText(text).filter({ visible: true }).first();
