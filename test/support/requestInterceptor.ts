import { setLogLevel } from 'firebase/firestore/lite';

import { EMULATOR_PORTS } from '../../dev/emulatorSettings';

const nodeFetch = globalThis.fetch;

// Firestore logs an error for each request that a test fails on purpose.
setLogLevel('silent');

afterEach(() => {
  globalThis.fetch = nodeFetch;
});

/**
 * Records the app's requests until the end of the test, and fails them while `network` is offline.
 * Assign `handleRequest` to inject a fault. Seeding and inspection with the admin token pass through.
 */
export function interceptRequests(network) {
  const interceptor = {
    requests: [],
    handleRequest: (request, sendRequest) => sendRequest(),
  };
  globalThis.fetch = async (url, options = {}) => {
    const headers = Object.fromEntries(new Headers(options.headers));
    if (headers.authorization === 'Bearer owner') return nodeFetch(url, options);
    if (!network.isOnline) throw new TypeError('Network request failed');

    const { port, pathname } = new URL(url);
    const functionName =
      Number(port) === EMULATOR_PORTS.functions ? pathname.split('/').at(-1) : null;
    const request = { url: String(url), functionName, headers, body: options.body };
    interceptor.requests.push(request);
    return interceptor.handleRequest(request, () => nodeFetch(url, options));
  };
  return interceptor;
}
