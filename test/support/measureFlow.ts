import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { callFunction } from '@/firebase/callFunction';

import { markFrames } from './markFrames';
import { navigateTo, pressButton } from './renderApp';
import { JUMP_CLIP_PATH, SPRINT_CLIP_PATH } from './sampleClips';
import { readCollection } from '../../dev/seed/adminFirestore';

/** Opens Capture and picks the file at `path`, which defaults to the metric's sample clip. */
export async function pickClip(
  app,
  metric = 'standing',
  path = metric === 'sprint10' ? SPRINT_CLIP_PATH : JUMP_CLIP_PATH,
) {
  app.services.gallery.pickVideo.mockResolvedValueOnce({ status: 'picked', uri: path });
  await navigateTo(`/measure/capture?metric=${metric}`);
  await pressButton('Pick from gallery');
}

/** Marks and submits on the frame marker, and waits for Result. */
export async function submitMarks(frameStart, frameEnd) {
  await markFrames(frameStart, frameEnd);
  await pressButton('Submit');
  await screen.findByRole('heading', { name: 'Result' });
}

/** Goes from any screen to Result. The default marks give 30.7 cm. */
export async function measureClip(app, metric = 'standing', frameStart = 1000, frameEnd = 1120) {
  await pickClip(app, metric);
  await submitMarks(frameStart, frameEnd);
}

export function readMeasurements(app) {
  return readCollection(`users/${app.athlete.userId}/measurements`);
}

/** Returns the server's measurements once there are `expectedCount` of them. */
export function waitForMeasurements(app, expectedCount) {
  return waitFor(async () => {
    const measurements = await readMeasurements(app);
    expect(measurements).toHaveLength(expectedCount);
    return measurements;
  });
}

/** Stores a standing jump for today on the server only, as a second phone would. */
export function saveOnOtherPhone({ services: { firebase, clock } }) {
  return callFunction(firebase, 'saveMeasurement', {
    id: randomUUID(),
    measurementInput: { metric: 'standing', fps: 240, frameStart: 0, frameEnd: 115 },
    measuredAtMs: clock.getNow(),
    timeZone: clock.getTimeZone(),
  });
}

export function waitForPathname(app, expectedPathname) {
  return waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
}

/** Goes back as Android's back button or the iOS swipe does. */
export function goBack() {
  return act(async () => router.back());
}

/** Waits for the paywall and buys its selected plan. */
export async function upgradeToPro(app) {
  await waitForPathname(app, '/paywall');
  await pressButton(/^Buy/);
}
