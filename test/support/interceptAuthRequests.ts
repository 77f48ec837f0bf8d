// Firebase Auth keeps the `fetch` that it finds when it loads. Import this file before it, so that
// its requests pass through `interceptRequests` too.
const nodeFetch = globalThis.fetch;

globalThis.fetch = (url, options) => globalThis.fetch(url, options);
require('firebase/auth');
globalThis.fetch = nodeFetch;
