import { expect } from '@playwright/test';

import { findTextDefects } from './findTextDefects';
import { scaleText } from './scaleText';

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } };
const LARGE_PHONE = { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } };
const VARIANTS = [
  { ...LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
  { ...LARGE_PHONE, colorScheme: 'light', fontScale: 1 },
  { ...SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { ...SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { ...SMALL_PHONE, colorScheme: 'dark', fontScale: 1.3 },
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
 * Writes screenshots/NAME.png with the current screen in both themes at both phone sizes and at
 * 130% text size, and fails the test when text is clipped or overlaps in any of them.
 */
export async function captureScreen(page, name) {
  const originalViewport = page.viewportSize();
  const devTools = await page.context().newCDPSession(page);
  const images = [];
  for (const { viewport, insets, colorScheme, fontScale } of VARIANTS) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    const textStyle = fontScale === 1 ? null : await page.evaluateHandle(scaleText, fontScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })),
    );
    images.push(await page.screenshot());
    expect
      .soft(
        await page.evaluate(findTextDefects),
        `${name} at width ${viewport.width}, fontScale ${fontScale}`,
      )
      .toEqual([]);
    await textStyle?.evaluate((element) => element.remove());
  }
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 0, bottom: 0 } });
  await page.setViewportSize(originalViewport);
  await writeContactSheet(page.context(), images, `screenshots/${name}.png`);
}
