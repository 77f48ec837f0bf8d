import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchProgress, openProgressTab, queryRow } from './progressScreen';
import { readCollection } from '../../../dev/seed/adminFirestore';
import { launchOfflineApp } from '../../support/offlineApp';
import { buildDailySeeds } from '../../support/progressSeeds';
import { launchApp, navigateTo, pressButton } from '../../support/renderApp';
import { runAndAdvanceTimers } from '../../support/runAndAdvanceTimers';
import { createMeasurementSave } from '../../sync/operations';

const seed = { measurements: buildDailySeeds('standing', [28, 46, 30.7]) };

function deleteRow(labelPrefix) {
  const event = { nativeEvent: { actionName: 'delete' } };
  return act(async () => fireEvent(queryRow(labelPrefix), 'accessibilityAction', event));
}

async function readDeletedValues({ userId }) {
  const measurements = await readCollection(`users/${userId}/measurements`);
  return measurements.filter(({ deleted }) => deleted).map(({ valueCm }) => valueCm);
}

/** Opens Progress offline, with a standing jump from today in the outbox. */
async function launchWithPendingJump(athleteSeed?) {
  const app = await launchOfflineApp(athleteSeed, () => [createMeasurementSave()]);
  await openProgressTab();
  return app;
}

describe('the list', () => {
  it('gives the value, record status, time, flight time and frame rate', async () => {
    await launchProgress({ measurements: [{ metric: 'standing', value: 30.7 }] });

    expect(queryRow('30.7 cm')).toHaveAccessibleName(
      /^30\.7 cm, Record, \d\d:\d\d, 0\.500 s in the air, 240 fps$/,
    );
  });

  it('turns a pending row into a result when the network returns', async () => {
    const app = await launchWithPendingJump();
    expect(queryRow('Pending')).toBeOnTheScreen();

    await app.setOnline(true);

    await waitFor(() => expect(queryRow('30.7 cm')).toBeOnTheScreen());
    expect(queryRow('Pending')).not.toBeOnTheScreen();
  });

  it('leads from a rejected row to the unsynced changes', async () => {
    const app = await launchWithPendingJump(seed);
    await app.setOnline(true);

    await pressButton(/^Not saved, The free plan keeps one result/);

    expect(app.getPathname()).toBe('/unsynced');
  });
});

describe('deleting', () => {
  it('moves the record point at once, also offline', async () => {
    const app = await launchProgress(seed);
    await app.setOnline(false);

    await deleteRow('46.0 cm');

    expect(await screen.findByTestId('record-point-30.7')).toBeOnTheScreen();
  });

  it('reaches the server after the Undo timeout', async () => {
    const { athlete } = await launchProgress(seed);

    await runAndAdvanceTimers(() => deleteRow('46.0 cm'), 5000);

    await waitFor(async () => expect(await readDeletedValues(athlete)).toEqual([46]));
  });

  it('is undone for the last of two rows only', async () => {
    const { athlete } = await launchProgress(seed);
    await deleteRow('28.0 cm');
    await deleteRow('46.0 cm');

    await pressButton('Undo');

    await waitFor(async () => expect(await readDeletedValues(athlete)).toEqual([28]));
    expect(queryRow('46.0 cm, Record')).toBeOnTheScreen();
  });

  it('keeps the row and says so when the phone cannot store the deletion', async () => {
    const { services } = await launchProgress(seed);
    const { multiSet } = services.storage;
    services.storage.multiSet = (rows) =>
      rows[0][0].includes('/outbox/') ? Promise.reject(new Error('Disk full')) : multiSet(rows);

    await deleteRow('46.0 cm');

    expect(await screen.findByText(/couldn’t be saved on your phone/)).toBeOnTheScreen();
    expect(queryRow('46.0 cm')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  it('shows the marks and the precision', async () => {
    await launchProgress(seed);

    await pressButton(/^30.7 cm,/);

    for (const label of ['Takeoff: frame 1000', 'Landing: frame 1120', 'One frame: ±0.5 cm']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('deletes the measurement and returns to the list', async () => {
    const app = await launchProgress(seed);
    await pressButton(/^30.7 cm,/);

    await pressButton('Delete');

    await screen.findByRole('button', { name: 'Undo' });
    expect(app.getPathname()).toBe('/progress');
    expect(queryRow('30.7 cm')).not.toBeOnTheScreen();
  });

  it('leads to the card', async () => {
    const app = await launchProgress(seed);
    await pressButton(/^30.7 cm,/);

    await pressButton('Make card');

    expect(app.getPathname()).toBe(`/card/${app.athlete.measurements[2].id}`);
  });

  it.each([
    ['opens a current record', 1, 'Make card'],
    ['locks any other measurement', 0, 'See your full history'],
  ])('%s that precedes the free window', async (_name, measurementIndex, expectedButtonName) => {
    const { athlete } = await launchApp({
      measurements: buildDailySeeds('standing', [42, 46, 44], 20),
    });

    await navigateTo(`/measurement/${athlete.measurements[measurementIndex].id}`);

    expect(await screen.findByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
  });

  it('says that an unknown measurement is gone', async () => {
    await launchApp();

    await navigateTo('/measurement/unknown');

    expect(await screen.findByText('This measurement is gone')).toBeOnTheScreen();
  });
});
