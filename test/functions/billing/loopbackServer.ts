import { verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '../../../dev/emulatorSettings';

/** `handleRequest` returns the response as `[statusCode, body]`. */
export async function startLoopbackServer(handleRequest) {
  const server = createServer(async (request, response) => {
    const [statusCode, body] = handleRequest({
      path: request.url.split('?')[0],
      bearerToken: request.headers.authorization?.replace('Bearer ', ''),
      body: await readText(request),
    });
    response.writeHead(statusCode, { 'Content-Type': 'application/json', Connection: 'close' });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    close: () => once(server.close(), 'close'),
  };
}

/** Returns the claims of `jwt`, or null when `publicKey` does not verify its signature. */
export function verifyJwt(jwt, publicKey) {
  const [header, payload, signature] = jwt.split('.');
  const isValid = verify(
    'sha256',
    Buffer.from(`${header}.${payload}`),
    { key: publicKey, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  return isValid ? JSON.parse(Buffer.from(payload, 'base64url').toString()) : null;
}

export const PEM_ENCODING = {
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
};
