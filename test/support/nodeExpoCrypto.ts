// The used part of expo-crypto, on Node's crypto. jest-expo's mock returns no values.
import { createHash } from 'node:crypto';

export { randomFillSync as getRandomValues, randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const CryptoEncoding = { BASE64: 'base64' };

export async function digestStringAsync(algorithm, text, { encoding = 'hex' } = {}) {
  return createHash(algorithm).update(text).digest(encoding);
}
