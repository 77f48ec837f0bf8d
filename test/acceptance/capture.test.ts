import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { VIDEO_ERROR_MESSAGES } from '@/constants/videoErrorMessages';

import { goBack, pickClip, upgradeToPro, waitForPathname } from '../support/measureFlow';
import { enterText, launchApp, navigateTo, pressButton, pressControl } from '../support/renderApp';
import { JUMP_CLIP_PATH } from '../support/sampleClips';
import { createByteSource, readFixture } from '../support/videoFixtures';

const STANDING_TODAY = { measurements: [{ metric: 'standing', value: 45 }] };

async function launchAtDailyLimit() {
  const app = await launchApp(STANDING_TODAY);
  await screen.findByText('Measured today');
  return app;
}

async function openCapture() {
  const app = await launchApp();
  await navigateTo('/measure/capture');
  return app;
}

describe('daily limit', () => {
  it('acceptance check 3: a second standing jump opens the paywall, and the approach jump still opens', async () => {
    const app = await launchAtDailyLimit();

    await navigateTo('/measure/capture?metric=standing');
    await waitForPathname(app, '/paywall');
    await goBack();
    await pressControl('radio', 'Approach');

    expect(await screen.findByRole('button', { name: 'Record a video' })).toBeEnabled();
    expect(app.getPathname()).toBe('/measure/capture');
  });

  it('offers no video source for the limited metric after the paywall is closed', async () => {
    const app = await launchAtDailyLimit();
    await navigateTo('/measure/capture?metric=standing');
    await waitForPathname(app, '/paywall');

    await goBack();

    expect(screen.getByText(/Today’s free standing jump is saved/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Pick from gallery' })).toBeNull();
  });

  it('starts on a metric that is still available when none is requested', async () => {
    await launchAtDailyLimit();

    await navigateTo('/measure/capture');

    expect(await screen.findByRole('radio', { name: 'Approach' })).toBeChecked();
  });

  it('continues with the same metric after an upgrade', async () => {
    const app = await launchAtDailyLimit();
    await navigateTo('/measure/capture?metric=standing');

    await upgradeToPro(app);

    expect(await screen.findByRole('button', { name: 'Record a video' })).toBeEnabled();
    expect(screen.getByRole('radio', { name: 'Standing' })).toBeChecked();
  });
});

describe('missing standing reach', () => {
  beforeEach(async () => {
    await launchApp({ profile: { standingReachCm: null } });
    await navigateTo('/measure/capture?metric=reach');
  });

  it('blocks the reach metric', async () => {
    await pressButton('Not now');

    expect(screen.getByRole('button', { name: 'Add standing reach' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Record a video' })).toBeNull();
  });

  it('unblocks the reach metric once it is entered', async () => {
    await enterText('Standing reach', '238');
    await pressButton('Save reach');

    expect(await screen.findByRole('button', { name: 'Record a video' })).toBeEnabled();
  });
});

describe('permissions', () => {
  it('offers the gallery when the camera is denied', async () => {
    const app = await openCapture();
    app.services.camera.requestPermission.mockResolvedValue(false);

    await pressButton('Record a video');

    expect(await screen.findByRole('alert')).toHaveTextContent(/from your gallery instead/);
    expect(screen.getByRole('button', { name: 'Pick from gallery' })).toBeEnabled();
  });

  it('opens the camera once its permission is granted in Settings', async () => {
    const app = await openCapture();
    app.services.camera.requestPermission.mockResolvedValueOnce(false);
    await pressButton('Record a video');

    await pressButton('Record a video');

    expect(app.getPathname()).toBe('/measure/record');
  });

  it('explains a denied gallery and links to Settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const app = await openCapture();
    app.services.gallery.pickVideo.mockResolvedValue({ status: 'denied' });

    await pressButton('Pick from gallery');
    await pressButton('Open Settings');

    expect(screen.getByRole('alert')).toHaveTextContent(/needs your permission/);
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('gallery', () => {
  async function startSlowCopy(app) {
    let resolvePick;
    app.services.gallery.pickVideo.mockReturnValue(
      new Promise((resolve) => (resolvePick = resolve)),
    );
    await pressButton('Pick from gallery');
    return () => act(async () => resolvePick({ status: 'picked', uri: JUMP_CLIP_PATH }));
  }

  it('shows no error when the pick is cancelled', async () => {
    await openCapture();

    await pressButton('Pick from gallery');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Pick from gallery' })).toBeEnabled();
  });

  it('shows progress until a slow copy ends', async () => {
    const app = await openCapture();

    const finishCopy = await startSlowCopy(app);
    expect(screen.getByRole('button', { name: 'Getting your video…' })).toBeBusy();
    await finishCopy();

    await waitForPathname(app, '/measure/marker');
  });

  it('ignores a copy that ends after the user has left', async () => {
    const app = await openCapture();
    const finishCopy = await startSlowCopy(app);
    await pressButton('Back');

    await finishCopy();

    expect(app.getPathname()).toBe('/');
    expect(app.services.mediaStore.files).toEqual([]);
  });

  it.each([
    ['a file that is not a video', Buffer.from('A training plan as text'), 'unreadable_video'],
    ['a truncated video', readFixture('indexed_240fps.mp4').subarray(0, 5000), 'unreadable_video'],
    ['a file without a video track', readFixture('audio_only.mp4'), 'no_video_track'],
    ['a time-lapse', readFixture('time_lapse.mp4'), 'time_lapse'],
  ])('names the cause for %s and stays on Capture', async (_description, bytes, expectedCode) => {
    const app = await launchApp();
    jest.spyOn(app.services.mediaStore, 'openVideo').mockResolvedValue(createByteSource(bytes));

    await pickClip(app);

    expect(await screen.findByRole('alert')).toHaveTextContent(VIDEO_ERROR_MESSAGES[expectedCode]);
    expect(screen.getByRole('button', { name: 'Pick from gallery' })).toBeEnabled();
  });

  it('reports a failed copy', async () => {
    const app = await openCapture();
    app.services.gallery.pickVideo.mockRejectedValue(new Error('No space left on device'));

    await pressButton('Pick from gallery');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be opened/);
  });
});

it.each(['/measure/marker', '/measure/result'])(
  'leads %s without a video to Home',
  async (href) => {
    const app = await launchApp();

    await navigateTo(href);

    await waitForPathname(app, '/');
    expect(router.canGoBack()).toBe(false);
  },
);
