import { test } from '../support/browserTest';

test('recovery screen', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Progress' }).waitFor();
  // React logs the injected error, which would otherwise fail the test.
  page.removeAllListeners('console');
  await page.evaluate(() => {
    console.error = () => {};
    Intl.DateTimeFormat = () => {
      throw new Error('Injected failure');
    };
  });

  await page.getByRole('tab', { name: 'Progress' }).click();

  await page.getByText('Something went wrong').waitFor();
  await captureScreen('shell/recovery');
});
