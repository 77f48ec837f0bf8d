import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { ServicesContext } from '@/store/ServicesContext';

import { createTestAccountServices } from './createTestAccountServices';
import { createTestMediaServices } from './createTestMediaServices';
import { createFakeClock, createFakeNetworkMonitor, createMemoryStorage } from './fakeDevice';
import { createTestClient } from './firebaseClients';
import { interceptRequests } from './requestInterceptor';
import { createAthlete } from '../../dev/seed/createAthlete';

const routeContext = getMockContext('app');

/** Returns the services of one phone, signed in when `account` is given. */
export async function createTestServices(account?, overrides = {}) {
  return {
    firebase: await createTestClient(account),
    storage: createMemoryStorage(),
    network: createFakeNetworkMonitor(),
    clock: createFakeClock(),
    ...createTestMediaServices(),
    ...createTestAccountServices(),
    ...overrides,
  };
}

// renderRouter is avoided: it renders under fake timers, which drops React's scheduled work.
function mountRoutes(services, initialUrl) {
  const reportPathname = jest.fn();
  function PathnameReporter({ children }) {
    reportPathname(usePathname());
    return children;
  }

  const { unmount } = render(
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} location={initialUrl} wrapper={PathnameReporter} />
    </ServicesContext>,
  );
  return { unmount, getPathname: () => reportPathname.mock.lastCall[0] };
}

/** Renders the real routes with `services`. */
export function renderApp(services, initialUrl = '/') {
  const interceptor = interceptRequests(services.network);
  let rendered = mountRoutes(services, initialUrl);
  return {
    services,
    interceptor,
    getPathname: () => rendered.getPathname(),
    setOnline: (isOnline) => act(async () => services.network.setOnline(isOnline)),
    /** Closes the app and opens it again with the same storage and sign-in. */
    restart() {
      rendered.unmount();
      rendered = mountRoutes(services, '/');
    },
  };
}

/** Creates an athlete from `seed` and opens the app signed in, on Home. */
export async function launchApp(seed?, serviceOverrides?) {
  const athlete = await createAthlete(seed);
  const app = renderApp(await createTestServices(athlete, serviceOverrides));
  await screen.findByRole('tab', { name: 'Home' });
  return { ...app, athlete };
}

export function navigateTo(href) {
  return act(async () => router.navigate(href));
}

/** Waits until the control is enabled, then presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}
