import { signInWithEmailAndPassword, signOut } from 'firebase/auth';

import {
  selectDeletedMeasurementIds,
  selectHistories,
  selectPendingMeasurements,
  selectWorkoutLogs,
  selectWorkouts,
} from '@/sync/localView';
import { UserSession } from '@/sync/UserSession';

import { createMemoryMediaStore } from '../../dev/media/memoryMediaStore';
import { readCollection } from '../../dev/seed/adminFirestore';
import { createAthlete } from '../../dev/seed/createAthlete';
import {
  createFakeClock,
  createFakeNetworkMonitor,
  createMemoryStorage,
} from '../support/fakeDevice';
import { createTestClient } from '../support/firebaseClients';
import { interceptRequests } from '../support/requestInterceptor';

const devices = [];

afterEach(() => devices.splice(0).forEach((device) => device.killApp()));

/** One phone without screens. Its storage and sign-in outlast `killApp`. */
class TestDevice {
  storage = createMemoryStorage();
  network = createFakeNetworkMonitor();
  clock = createFakeClock();
  mediaStore = createMemoryMediaStore(jest.fn());
  firebase;
  session;
  appProcess = { isKilled: false };

  constructor(firebase) {
    this.firebase = firebase;
    devices.push(this);
  }

  /** Starts a new session and waits for its first sync. */
  async startApp() {
    this.killApp();
    const appProcess = (this.appProcess = { isKilled: false });
    // Unlike a stopped session, a killed process completes no further storage call.
    const storage = new Proxy(this.storage, {
      get: (target, name) => (appProcess.isKilled ? () => new Promise(() => {}) : target[name]),
    });
    this.session = new UserSession({ ...this, storage }, this.firebase.auth.currentUser.uid);
    await this.session.start();
  }

  killApp() {
    this.appProcess.isKilled = true;
    this.session?.stop();
  }

  async switchAccount({ email, password }) {
    await signOut(this.firebase.auth);
    await signInWithEmailAndPassword(this.firebase.auth, email, password);
  }

  /** Goes offline, then queues `operations`. */
  async appendOffline(...operations) {
    this.network.setOnline(false);
    for (const operation of operations) await this.session.outbox.append(operation);
  }

  async reconnect() {
    this.network.setOnline(true);
    await this.session.sync();
  }

  async appendAndSync(...operations) {
    for (const operation of operations) await this.session.outbox.append(operation);
    await this.session.sync();
  }

  getHistory(metric = 'standing') {
    const { cache, outbox } = this.session;
    return selectHistories(cache.measurements.value, selectDeletedMeasurementIds(outbox.items))[
      metric
    ];
  }

  getPendingMeasurements() {
    return selectPendingMeasurements(
      this.session.cache.measurements.value,
      this.session.outbox.items,
    );
  }

  getWorkouts() {
    return selectWorkouts(this.session.cache.workouts.value, this.session.outbox.items);
  }

  getWorkoutLogs() {
    return selectWorkoutLogs(this.session.cache.workoutLogs.value, this.session.outbox.items);
  }

  findKeys(keyPart) {
    return [...this.storage.rows.keys()].filter((key) => key.includes(keyPart));
  }
}

/** Signs `account` in on a new phone and starts the app. */
export async function startDevice(account) {
  const device = new TestDevice(await createTestClient(account));
  await device.startApp();
  return device;
}

/** Creates an athlete from `seed` with one synced phone, whose requests `interceptor` handles. */
export async function startAthleteDevice(seed?) {
  const athlete = await createAthlete(seed);
  const device = await startDevice(athlete);
  return { athlete, device, interceptor: interceptRequests(device.network) };
}

export function readServerDocuments({ userId }, collectionName = 'measurements') {
  return readCollection(`users/${userId}/${collectionName}`);
}

export function isWriteRequest({ url, functionName }) {
  return functionName !== null || url.includes(':commit');
}

export function failRequest() {
  throw new TypeError('Network request failed');
}

export async function dropResponse(sendRequest) {
  await sendRequest();
  failRequest();
}

/** Passes the next request that `isMatch` accepts to `handleRequest`, and resolves once it is handled. */
export function interceptOnce(interceptor, isMatch, handleRequest) {
  return new Promise((resolve) => {
    let isHandled = false;
    interceptor.handleRequest = async (request, sendRequest) => {
      if (isHandled || !isMatch(request)) return sendRequest();
      isHandled = true;
      try {
        return await handleRequest(sendRequest);
      } finally {
        resolve(request);
      }
    };
  });
}

export function waitUntil(session, isReached) {
  return new Promise((resolve) => {
    const resolveIfReached = () => isReached(session) && resolve(session);
    session.subscribe(resolveIfReached);
    resolveIfReached();
  });
}
