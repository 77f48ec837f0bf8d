import type { ReactNode } from 'react';

import { AppRouter } from './AppRouter';
import type { Services } from './services/services';
import { ServicesContext } from './store/ServicesContext';

/** Returns the root component that an entry point registers. */
export function createApp(services: Services): () => ReactNode {
  return function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <AppRouter />
      </ServicesContext>
    );
  };
}
