export const PROJECT_ID = 'demo-leapmark';
export const API_KEY = 'demo-api-key';
export const LOOPBACK_HOST = '127.0.0.1';

/** As in firebase.dev.json and firebase.test.json. */
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001, hub: 4400 };
