import { expect } from '@playwright/test';
import { DAY_MS, HOUR_MS } from '@yvo/rules';
import type { TestApi } from '../../api/src/testing/test-api';
import type { Phone } from './phone';

/** The card that a finger or a screen reader would get. The others are hidden from both. */
export const topCard = ({ page }: Phone) =>
  page.getByTestId('card table').getByRole('button', { name: /\d+ chips?\./ });

export async function swipeCard(phone: Phone, way: 'left' | 'right') {
  await topCard(phone).waitFor();
  await phone.drag(phone.page.getByTestId('card table'), {
    dx: way === 'right' ? 150 : -150,
    dy: 10,
  });
}

export const expectOnTop = (phone: Phone, title: string) =>
  expect(topCard(phone)).toContainText(title);

/** Published opportunities that the stack shows in the order given. */
export async function makeCards(api: TestApi, ...titles: string[]) {
  const rows = [];
  for (const [place, title] of titles.entries())
    rows.push(
      await api.make.opportunity({
        title,
        startsInMs: DAY_MS + place * HOUR_MS,
      }),
    );
  return rows;
}

export const openTab = ({ page }: Phone, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

export const press = ({ page }: Phone, name: string) =>
  page.getByRole('button', { name, exact: true }).click();
