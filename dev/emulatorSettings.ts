export const PROJECT_ID = 'demo-leapmark';
export const API_KEY = 'demo-api-key';
export const LOOPBACK_HOST = '127.0.0.1';

/** As in firebase.dev.json and firebase.test.json. */
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001, hub: 4400 };

/** The environment variables that point firebase-admin at the emulators. */
export const ADMIN_SDK_VARIABLES = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  // Without it, the SDK probes the cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
};
