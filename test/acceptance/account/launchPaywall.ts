import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl } from '../../support/renderApp';

/** Opens the paywall from the Profile tab of a free athlete. */
export async function launchPaywall(seed?, serviceOverrides?) {
  const app = await launchApp(seed, serviceOverrides);
  await pressControl('tab', 'Profile');
  await pressButton('See Pro plans');
  return { ...app, billing: app.services.billing };
}

/** Ends on the Profile tab of an athlete who has bought the annual plan. */
export async function launchAsSubscriber(seed?) {
  const app = await launchPaywall(seed);
  await pressButton('Buy annual plan');
  await screen.findByText('Pro · Annual');
  return app;
}
