import type { Page } from '@playwright/test';

/** The next write to this address reaches the server, and its reply never comes back. */
export async function loseNextReply(page: Page, url: string): Promise<void> {
  let lost = false;
  await page.route(url, async (route) => {
    if (lost || route.request().method() === 'GET') return route.fallback();
    lost = true;
    await route.fetch();
    return route.abort();
  });
}
