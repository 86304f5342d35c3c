import AxeBuilder from '@axe-core/playwright';
import {
  type Browser,
  type BrowserContextOptions,
  type CDPSession,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import type { Coordinates } from '@yvo/contract';
import { Finger, type Movement } from './finger';

export const USUAL_SCREEN = { width: 390, height: 844 };
export const SMALL_SCREEN = { width: 320, height: 568 };

const SESSION_KEY = 'yvo.session';

const REPORT_POLICY_VIOLATIONS = `addEventListener('securitypolicyviolation', (event) =>
  reportError(new Error('Content security policy: ' + event.violatedDirective + ' ' + event.blockedURI)))`;

export type Position = Coordinates & { accuracyM?: number };

export interface PhoneOptions extends BrowserContextOptions {
  /** Opens the app signed in as this account. */
  as?: { id: string; token: string };
  path?: string;
  /** Grants the location permission, with the phone here. Without it the permission is not granted. */
  at?: Position;
  /** Runs before the app first loads, for routes and init scripts. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** One person's phone: a touch browser with its own storage, position and network. */
export class Phone {
  /** Uncaught errors, policy violations and requests to other hosts. A test fails if any are left. */
  readonly problems: string[] = [];

  private constructor(
    readonly page: Page,
    readonly devtools: CDPSession,
  ) {}

  static async open(
    browser: Browser,
    origin: string,
    { as, path = '/', at, prepare, ...contextOptions }: PhoneOptions = {},
  ): Promise<Phone> {
    const session = as && {
      name: SESSION_KEY,
      value: JSON.stringify({ token: as.token, userId: as.id }),
    };
    const context = await browser.newContext({
      baseURL: origin,
      viewport: USUAL_SCREEN,
      isMobile: true,
      hasTouch: true,
      locale: 'en-US',
      timezoneId: 'America/Chicago',
      storageState: session && {
        cookies: [],
        origins: [{ origin, localStorage: [session] }],
      },
      ...contextOptions,
    });
    await context.addInitScript(REPORT_POLICY_VIOLATIONS);
    const page = await context.newPage();
    const phone = new Phone(page, await context.newCDPSession(page));
    page.on('pageerror', (error) =>
      phone.problems.push(error.stack || error.message),
    );
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== new URL(origin).hostname)
        phone.problems.push(`Request to another host: ${request.url()}`);
    });
    if (at) await phone.moveTo(at);
    await prepare?.(page);
    await page.goto(path);
    return phone;
  }

  async moveTo({ lat, lng, accuracyM = 10 }: Position): Promise<void> {
    await this.page
      .context()
      .setGeolocation({ latitude: lat, longitude: lng, accuracy: accuracyM });
    await this.page.context().grantPermissions(['geolocation']);
  }

  /** Granting an empty list refuses every permission, where granting nothing leaves them unasked. */
  async denyLocation(): Promise<void> {
    await this.page.context().clearPermissions();
    await this.page.context().grantPermissions([]);
  }

  /** First lets the service worker save the app, which on a phone is installed already. */
  async goOffline(): Promise<void> {
    await expect
      .poll(
        () =>
          this.page.evaluate(() => navigator.serviceWorker.controller?.state),
        { timeout: 60_000 },
      )
      .toBe('activated');
    await this.page.context().setOffline(true);
  }

  goOnline(): Promise<void> {
    return this.page.context().setOffline(false);
  }

  /** Puts a finger on the middle of `target` and leaves it there. */
  async touch(target: Locator): Promise<Finger> {
    const box = await target.boundingBox();
    if (!box) throw new Error(`${target} is not on screen`);
    return Finger.press(this.devtools, {
      x: box.x + box.width / 2,
      y: box.y + box.height / 2,
    });
  }

  async drag(target: Locator, movement: Movement): Promise<void> {
    const finger = await this.touch(target);
    await finger.moveBy(movement);
    await finger.lift();
  }

  /** Runs axe's WCAG 2.2 AA rules, again if need be, since text that is still fading in has low contrast. */
  async expectAccessible(): Promise<void> {
    const violations = async () => {
      const results = await new AxeBuilder({ page: this.page })
        .options({ resultTypes: ['violations'] })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        .setLegacyMode()
        .analyze();
      return results.violations.flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html, failureSummary }) =>
            `${id}: ${html.slice(0, 200)} ${failureSummary}`,
        ),
      );
    };
    await expect.poll(violations, { timeout: 30_000 }).toEqual([]);
  }

  /** Saves `apps/e2e/screenshots/NAME.png`. */
  async screenshot(name: string): Promise<void> {
    await this.page.screenshot({
      path: `${__dirname}/../screenshots/${name}.png`,
    });
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}
