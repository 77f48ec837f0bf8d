import { z } from 'zod';

const appStoreSettingsSchema = z.strictObject({
  bundleId: z.string(),
  appAppleId: z.int(),
  issuerId: z.string(),
  keyId: z.string(),
  /** The In-App Purchase key, as PEM. */
  privateKey: z.string(),
  /** Apple's root certificates, as base64 DER. */
  rootCertificates: z.array(z.base64()).min(1),
  isOcspEnabled: z.boolean().default(true),
  productionUrl: z.url().default('https://api.storekit.apple.com'),
  sandboxUrl: z.url().default('https://api.storekit-sandbox.apple.com'),
});
export type AppStoreSettings = z.infer<typeof appStoreSettingsSchema>;

const playStoreSettingsSchema = z.strictObject({
  packageName: z.string(),
  /** The `client_email` and `private_key` of a service account key. */
  clientEmail: z.string(),
  privateKey: z.string(),
  tokenUrl: z.url().default('https://oauth2.googleapis.com/token'),
  apiUrl: z.url().default('https://androidpublisher.googleapis.com'),
});
export type PlayStoreSettings = z.infer<typeof playStoreSettingsSchema>;

/** The STORE_SETTINGS secret. Purchases from a store that it omits are refused. */
export const storeSettingsSchema = z.strictObject({
  appStore: appStoreSettingsSchema.optional(),
  playStore: playStoreSettingsSchema.optional(),
});
