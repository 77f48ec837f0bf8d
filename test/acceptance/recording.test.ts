import { act, screen } from '@testing-library/react-native';

import { waitForPathname } from '../support/measureFlow';
import { launchApp, navigateTo, pressButton } from '../support/renderApp';
import { JUMP_CLIP_PATH } from '../support/sampleClips';

async function openCamera(fps = 240) {
  const app = await launchApp();
  const { camera } = app.services;
  await navigateTo('/measure/capture');
  await pressButton('Record a video');
  await act(async () => {
    camera.previewProps.onFrameRateSelect(fps);
    camera.previewProps.onReadyChange(true);
  });
  return { app, camera };
}

it('shows the frame rate that the camera selected', async () => {
  await openCamera(120);

  expect(screen.getByText('120 fps')).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('suggests slow motion and the gallery below 60 fps', async () => {
  await openCamera(30);

  expect(screen.getByRole('alert')).toHaveTextContent(/slow-motion mode.*gallery/);
});

it('counts the elapsed time', async () => {
  await openCamera();

  await pressButton('Start recording');

  expect(await screen.findByText(/^0:(?!00)\d\d$/)).toBeVisible();
});

it('opens a recording in the frame marker and deactivates the camera', async () => {
  const { app, camera } = await openCamera();

  await pressButton('Start recording');
  await pressButton('Stop recording');

  await waitForPathname(app, '/measure/marker');
  expect(camera.previewProps.isActive).toBe(false);
});

it('records again after an interrupted recording', async () => {
  const { app, camera } = await openCamera();
  await pressButton('Start recording');

  await act(async () => camera.recording.reject(new Error('Session interrupted')));
  expect(screen.getByRole('alert')).toHaveTextContent(/recording was interrupted/);
  await pressButton('Start recording');
  await pressButton('Stop recording');

  await waitForPathname(app, '/measure/marker');
});

it('disables the shutter while the system holds the camera', async () => {
  const { camera } = await openCamera();

  await act(async () => camera.previewProps.onReadyChange(false));

  expect(screen.getByRole('button', { name: 'Start recording' })).toBeDisabled();
});

it('offers the gallery when the camera fails', async () => {
  const { camera } = await openCamera();

  await act(async () => camera.previewProps.onError(new Error('Camera in use')));

  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t available.*gallery/);
});

it('asks before Back ends a recording', async () => {
  const { app } = await openCamera();
  await pressButton('Start recording');

  await pressButton('Back');

  expect(screen.getByText('Leave while recording?')).toBeVisible();
  expect(app.getPathname()).toBe('/measure/record');
});

it('asks before Back deletes an unmarked recording', async () => {
  const { app } = await openCamera();
  await pressButton('Start recording');
  await pressButton('Stop recording');
  await waitForPathname(app, '/measure/marker');

  await pressButton('Back');

  expect(screen.getByText('Leave this video?')).toBeVisible();
});

it('closes the question about leaving when the recording reaches its maximum duration', async () => {
  const { app, camera } = await openCamera();
  await pressButton('Start recording');
  await pressButton('Back');

  await act(async () => camera.recording.resolve(JUMP_CLIP_PATH));
  await waitForPathname(app, '/measure/marker');

  expect(screen.queryByText('Leave while recording?', { includeHiddenElements: true })).toBeNull();
});
