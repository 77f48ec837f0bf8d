import { expect, test } from '../support/browserTest';
import { buildDailySeeds } from '../support/progressSeeds';

const VALUES = [41, 42.5, 44, 47.5, 48, 50.5];

test.use({ hasTouch: true });

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ measurements: buildDailySeeds('standing', VALUES) }, '/progress');
  await page.getByRole('slider').waitFor();
});

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts one finger on the center of `locator`. */
async function startTouch(locator) {
  const session = await locator.page().context().newCDPSession(locator.page());
  const center = await getCenter(locator);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [center] });
  return { session, ...center };
}

/** Drags one finger from the center of `locator`. */
async function swipeBy(locator, { xDistance = 0, yDistance = 0 }) {
  const stepCount = 12;
  const { session, x, y } = await startTouch(locator);
  for (let step = 1; step <= stepCount; step++) {
    const point = { x: x + (xDistance * step) / stepCount, y: y + (yDistance * step) / stepCount };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Returns the screen position of each absolute vertex of the SVG path at `locator`. */
function getPathVertices(locator) {
  return locator.evaluate((path) =>
    [...path.getAttribute('d').matchAll(/([\d.]+) ([\d.]+)/g)].map(([, x, y]) =>
      new DOMPoint(Number(x), Number(y)).matrixTransform(path.getScreenCTM()).toJSON(),
    ),
  );
}

test('the line of the chart library passes through the markers', async ({ page }) => {
  const line = page.getByTestId('series-line').locator('path[fill="none"]').last();
  const lineVertices = await getPathVertices(line);
  const diamondVertices = await getPathVertices(page.getByTestId('record-point-50.5'));

  for (const index of VALUES.keys()) {
    const [topCorner, rightCorner] = diamondVertices.slice(index * 4);
    // The markers are drawn newest first.
    const { x, y } = lineVertices.at(-1 - index);
    expect(Math.hypot(x - topCorner.x, y - rightCorner.y)).toBeLessThan(0.25);
  }
});

test('a horizontal drag on the plot selects the nearest point', async ({ page }) => {
  await swipeBy(page.getByRole('slider'), { xDistance: -150 });

  await expect(page.getByTestId('chart-headline')).toContainText('41.0');
});

test('a hold on the plot selects a point before the finger lifts', async ({ page }) => {
  await startTouch(page.getByRole('slider'));

  await expect(page.getByTestId('chart-cursor')).toBeVisible();
});

test('a vertical drag on the plot scrolls and selects nothing', async ({ page }) => {
  await swipeBy(page.getByRole('slider'), { yDistance: -150 });

  const list = page.getByTestId('measurement-list');
  await expect.poll(() => list.evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(100);
  await expect(page.getByTestId('chart-cursor')).toBeHidden();
});

// Swipes with the mouse, because Chromium suppresses the click of a tap that follows a touch fling.
test('a swipe uncovers the Delete button without opening the row', async ({ page }) => {
  const row = page.getByRole('button', { name: /^50.5 cm/ });
  const { x, y } = await getCenter(row);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 120, y, { steps: 8 });
  await page.mouse.up();

  await page.getByTestId('measurement-list').getByRole('button', { name: 'Delete' }).tap();

  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await expect(row).toBeHidden();
});
