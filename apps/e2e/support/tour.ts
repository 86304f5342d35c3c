import { expect, type Page } from '@playwright/test';
import { findLayoutFaults, scrollOn, type Way } from './layout';
import {
  type Phone,
  type PhoneOptions,
  SMALL_SCREEN,
  USUAL_SCREEN,
} from './phone';
import { button } from './staff';
import { test as base } from './test';

export const USUAL_FONT_SIZE = 16;
const MOST_PICTURES = 6;

/** Also visits the usual phone, and saves pictures of each screen from its top to its end. */
const PICTURES = Boolean(process.env.PICTURES);

const SMALL_WITH_LARGE_TEXT = { viewport: SMALL_SCREEN, percent: 200 };
const SIZES = [
  { viewport: SMALL_SCREEN, percent: 100 },
  SMALL_WITH_LARGE_TEXT,
  ...(PICTURES ? [{ viewport: USUAL_SCREEN, percent: 100 }] : []),
];
type Size = (typeof SIZES)[number];

const nameOf = ({ viewport, percent }: Size) =>
  `${viewport.width} wide and ${percent}% text`;
const fileName = (words: string) => words.replace(/\W+/g, '-');

/** One phone at one size, going from state to state and checking each. */
export class Tour {
  readonly page: Page;

  private constructor(
    readonly phone: Phone,
    private readonly size: Size,
  ) {
    this.page = phone.page;
  }

  static async start(
    open: (options: PhoneOptions) => Promise<Phone>,
    size: Size,
    { path = '/', ...options }: PhoneOptions,
  ): Promise<Tour> {
    const phone = await open({
      viewport: size.viewport,
      reducedMotion: 'reduce',
      // Saving the app for offline use is slow, and only a tour that goes offline needs it.
      serviceWorkers: 'block',
      ...options,
      path: 'about:blank',
    });
    await phone.devtools.send('Page.setFontSizes', {
      fontSizes: { standard: (USUAL_FONT_SIZE * size.percent) / 100 },
    });
    await phone.page.goto(path);
    return new Tour(phone, size);
  }

  /** The first of each in turn, by how its name starts. */
  async tap(...names: string[]): Promise<void> {
    for (const name of names) await button(this.page, name).first().click();
  }

  /** Waits for `words` to show and for loading to end, then inspects the screen. */
  check(name: string, words?: string | RegExp): Promise<void> {
    const { page } = this;
    return test.step(name, async () => {
      const landmark = words
        ? page.getByText(words).filter({ visible: true })
        : page.getByRole('heading');
      await expect(landmark.first()).toBeVisible();
      await expect(
        page.getByRole('progressbar', { name: 'Loading' }),
      ).toHaveCount(0);
      await expect(page.getByText("That didn't load")).toHaveCount(0);
      await this.inspect(name);
    });
  }

  /** Runs axe and the layout check on what is there now. A layout fault fails the test, but lets the tour go on. */
  async inspect(name: string): Promise<void> {
    await this.page.evaluate(() => document.fonts.ready);
    await this.phone.expectAccessible();
    if (PICTURES) await this.takePictures(name);
    await expect
      .configure({ soft: true })
      .poll(() => this.page.evaluate(findLayoutFaults), { message: name })
      .toEqual([]);
  }

  /** Taps its way to the sheet with this title, checks it and closes it. */
  async checkSheet(title: string, ...taps: string[]): Promise<void> {
    await this.tap(...taps);
    const sheet = this.page.getByRole('dialog', { name: title });
    await expect(sheet).toBeVisible();
    await this.check(`sheet ${title.slice(0, 30)}`);
    await this.page.keyboard.press('Escape');
    await expect(sheet).toHaveCount(0);
  }

  private async takePictures(name: string): Promise<void> {
    const start = `every-screen/${fileName(nameOf(this.size))}/${fileName(name)}`;
    await this.page.evaluate(scrollOn, 'top' as const);
    for (let shot = 1; shot <= MOST_PICTURES; shot++) {
      await this.phone.screenshot(`${start}-${shot}`);
      const way = shot < MOST_PICTURES - 1 ? 'down' : 'end';
      if (!(await this.page.evaluate<boolean, Way>(scrollOn, way))) break;
    }
  }
}

type Start = (options: PhoneOptions) => Promise<Tour>;

export const test = base.extend<{ size: Size; start: Start }>({
  size: [SMALL_WITH_LARGE_TEXT, { option: true }],
  start: ({ openPhone, size }, provide) =>
    provide((options) => Tour.start(openPhone, size, options)),
});

/** Declares the same tests for each size. */
export function atEachSize(declare: () => void): void {
  for (const size of SIZES)
    test.describe(`at ${nameOf(size)}`, () => {
      test.use({ size });
      test.slow();
      declare();
    });
}
