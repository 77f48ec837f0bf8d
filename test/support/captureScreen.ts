import { expect } from '@playwright/test';

import { findTextDefects } from './findTextDefects';

const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 430, height: 932 };
const VARIANTS = [
  { viewport: LARGE_PHONE, colorScheme: 'dark' },
  { viewport: LARGE_PHONE, colorScheme: 'light' },
  { viewport: SMALL_PHONE, colorScheme: 'light' },
  { viewport: SMALL_PHONE, colorScheme: 'dark' },
];
const LAYOUT_DELAY_MS = 350;

async function writeContactSheet(context, images, path) {
  const sheetPage = await context.newPage();
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheetPage.setContent(
    `<main style="display:flex;align-items:start;gap:12px;padding:12px;width:max-content;background:gray">${imageTags.join('')}</main>`,
  );
  await sheetPage.locator('main').screenshot({ path });
  await sheetPage.close();
}

/**
 * Writes screenshots/NAME.png with the current screen in both themes at both phone sizes, and
 * fails the test when text is clipped or overlaps in any of them.
 */
export async function captureScreen(page, name) {
  const originalViewport = page.viewportSize();
  const images = [];
  for (const { viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })),
    );
    images.push(await page.screenshot());
    expect
      .soft(await page.evaluate(findTextDefects), `${name} at width ${viewport.width}`)
      .toEqual([]);
  }
  await page.setViewportSize(originalViewport);
  await writeContactSheet(page.context(), images, `screenshots/${name}.png`);
}
