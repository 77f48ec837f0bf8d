import { test } from '../support/browserTest';

test('tab bar', async ({ page, openApp, captureScreen }) => {
  await openApp({}, '/progress');
  await page.getByRole('heading', { name: 'Progress' }).waitFor();
  await captureScreen('shell/tabs');
});
