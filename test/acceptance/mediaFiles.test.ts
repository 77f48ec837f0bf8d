import { screen, waitFor } from '@testing-library/react-native';

import { createAthlete } from '../../dev/seed/createAthlete';
import { measureClip, pickClip, submitMarks, waitForMeasurements } from '../support/measureFlow';
import { createTestServices, launchApp, pressButton, renderApp } from '../support/renderApp';
import { JUMP_CLIP_PATH } from '../support/sampleClips';

function waitForFileKinds({ mediaStore }, expectedKinds) {
  return waitFor(() => expect(mediaStore.files.map(({ kind }) => kind)).toEqual(expectedKinds));
}

it('takes the still from the middle of the flight', async () => {
  const app = await launchApp();

  await measureClip(app, 'standing', 1000, 1120);

  const [, stillTimeS] = app.services.images.extractStill.mock.lastCall;
  expect(Math.floor(stillTimeS * 240)).toBe(1060);
});

it('keeps the still and deletes the video after Save', async () => {
  const app = await launchApp();
  await measureClip(app);

  await pressButton('Save');
  await screen.findByRole('button', { name: /^30.7 cm/ });

  await waitForFileKinds(app.services, ['still']);
});

it('deletes the still of a discarded pending result', async () => {
  const app = await launchApp();
  await app.setOnline(false);
  await measureClip(app);
  await waitForFileKinds(app.services, ['video', 'still']);

  await pressButton('Discard');

  await waitForFileKinds(app.services, ['video']);
});

it('deletes a video that a killed app left behind', async () => {
  const athlete = await createAthlete();
  const services = await createTestServices(athlete);
  await services.mediaStore.saveVideo(athlete.userId, JUMP_CLIP_PATH);

  renderApp(services);

  await waitForFileKinds(services, []);
});

it('deletes the images of a deleted measurement and keeps the others', async () => {
  const athlete = await createAthlete({
    measurements: [
      { id: 'deleted', metric: 'standing', value: 45, deleted: true },
      { id: 'kept', metric: 'approach', value: 50 },
    ],
  });
  const services = await createTestServices(athlete);
  await services.mediaStore.saveStill(athlete.userId, 'deleted', 'file:///still.jpg');
  await services.mediaStore.saveCard(athlete.userId, 'deleted', 'file:///card.jpg');
  await services.mediaStore.saveStill(athlete.userId, 'kept', 'file:///still.jpg');

  renderApp(services);

  await waitFor(() => expect(services.mediaStore.files).toMatchObject([{ id: 'kept' }]));
});

it('saves the measurement when its video is missing at Submit', async () => {
  const app = await launchApp();
  await pickClip(app);
  await screen.findByRole('button', { name: 'Submit' });
  app.services.mediaStore.files = [];

  await submitMarks(1000, 1120);
  await pressButton('Save');

  expect(await waitForMeasurements(app, 1)).toMatchObject([{ valueCm: 30.7 }]);
});

it.each([
  ['images', 'extractStill'],
  ['mediaStore', 'saveStill'],
])('saves the measurement when %s.%s fails', async (serviceName, methodName) => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
  const app = await launchApp();
  jest.spyOn(app.services[serviceName], methodName).mockRejectedValue(new Error('I/O error'));

  await measureClip(app);
  await pressButton('Save');

  expect(await waitForMeasurements(app, 1)).toMatchObject([{ valueCm: 30.7 }]);
  consoleWarn.mockRestore();
});
