import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const rewardCard = (page: Page, title = 'Hot chocolate') =>
  button(page, new RegExp(`^${title},`));

export const qrOn = (page: Page) =>
  page.getByRole('img', { name: 'QR code for staff to scan' });
