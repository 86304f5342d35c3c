// Redraws the PNG files in this folder: npx tsx apps/mobile/assets/draw-icons.ts
import { chromium } from '@playwright/test';
import { browserLaunchOptions } from '@yvo/testbed';
import { coin } from '../src/constants/coin';
import { colors, tint } from '../src/constants/tokens';

const { r, strokeWidth, strokeOpacity } = coin.rim;

const COIN = `<circle cx="50" cy="50" r="50" fill="${colors.amber}"/>
  <circle cx="50" cy="50" r="${r}" fill="none" stroke="${colors.onAccent}" stroke-width="${strokeWidth}" stroke-opacity="${strokeOpacity}"/>
  <path d="${coin.spark}" fill="${colors.onAccent}"/>`;

const GLOW = `<rect x="-100" y="-100" width="300" height="300" fill="${colors.page}"/>
  <circle cx="50" cy="50" r="86" fill="${tint('amber', 0.06)}"/>
  <circle cx="50" cy="50" r="67" fill="${tint('amber', 0.09)}"/>`;

// Android tints these two itself, from their outline alone.
const OUTLINE = `<path fill="${colors.white}" fill-rule="evenodd" d="M0 50a50 50 0 1 0 100 0a50 50 0 1 0-100 0Z${coin.spark}"/>`;

/** `share` is how much of the width the coin takes. A launcher may crop an adaptive icon to its middle 61%. */
const ICONS = [
  { name: 'icon', pixels: 1024, share: 0.62, drawing: GLOW + COIN },
  { name: 'adaptive-icon', pixels: 1024, share: 0.46, drawing: COIN },
  { name: 'monochrome-icon', pixels: 1024, share: 0.46, drawing: OUTLINE },
  { name: 'notification-icon', pixels: 96, share: 0.84, drawing: OUTLINE },
  { name: 'splash', pixels: 512, share: 1, drawing: COIN },
  { name: 'favicon', pixels: 96, share: 1, drawing: COIN },
];

async function drawIcons() {
  const browser = await chromium.launch(browserLaunchOptions());
  const page = await browser.newPage();
  for (const { name, pixels, share, drawing } of ICONS) {
    const side = 100 / share;
    const corner = 50 - side / 2;
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(
      `<svg style="position:fixed;inset:0" viewBox="${corner} ${corner} ${side} ${side}">${drawing}</svg>`,
    );
    await page.screenshot({
      path: `${__dirname}/${name}.png`,
      omitBackground: true,
    });
  }
  await browser.close();
}

void drawIcons();
