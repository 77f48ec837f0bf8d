import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { MeasurementsProvider, useMeasurements } from '@/store/MeasurementsContext';
import { ServicesContext } from '@/store/ServicesContext';
import { SessionProvider, useSession } from '@/store/SessionContext';

import { createAthlete } from '../../dev/seed/createAthlete';
import { waitUntilCacheIsStored } from '../support/offlineApp';
import { createTestServices } from '../support/renderApp';
import {
  createMeasurementDeletion,
  createMeasurementSave,
  createWorkoutSave,
} from '../sync/operations';

/** Renders the hooks offline, for an athlete with one downloaded measurement. */
async function renderSessionHooks() {
  const athlete = await createAthlete({ measurements: [{ metric: 'standing', value: 40 }] });
  const services = await createTestServices(athlete);
  const { result } = renderHook(
    () => ({ session: useSession(), status: useSyncStatus(), ...useMeasurements() }),
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <SessionProvider userId={athlete.userId}>
            <MeasurementsProvider>{children}</MeasurementsProvider>
          </SessionProvider>
        </ServicesContext>
      ),
    },
  );
  await waitUntilCacheIsStored(services.storage);
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  await act(async () => services.network.setOnline(false));
  return { athlete, result, outbox: result.current.session.outbox };
}

it('does not recompute the histories for an outbox change that deletes no measurement', async () => {
  const { athlete, result, outbox } = await renderSessionHooks();
  const expectedHistories = result.current.histories;

  await act(() => outbox.append(createWorkoutSave(athlete.userId)));
  await act(() => outbox.append(createMeasurementSave()));

  expect(result.current.pendingMeasurements).toHaveLength(1);
  expect(result.current.histories).toBe(expectedHistories);
});

it('hides a measurement during its Undo wait, without counting it as waiting to sync', async () => {
  const { athlete, result, outbox } = await renderSessionHooks();
  const deletion = createMeasurementDeletion(athlete.measurements[0].id);

  await act(() => outbox.append(deletion, { isHeld: true }));

  expect(result.current.histories.standing).toEqual([]);
  expect(result.current.status.waitingCount).toBe(0);
});
