import { JWT } from 'google-auth-library';
import { z } from 'zod';

import {
  STORE_TIMEOUT_MS,
  type PurchaseVerifier,
  type StoreSubscription,
} from './purchaseVerifier';
import type { PlayStoreSettings } from './storeSettings';

const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** The token is malformed or another app's (400), unknown (404) or long expired (410). */
const UNKNOWN_TOKEN_STATUS_CODES = [400, 404, 410];

/** A canceled subscription only stops renewing. A revoked one is reported as expired. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];

/** The used part of the API's SubscriptionPurchaseV2. */
const purchaseSchema = z.object({
  subscriptionState: z.string(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      /** Absent until the first payment. */
      expiryTime: z.iso.datetime().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

function parseSubscription(purchaseToken: string, body: unknown): StoreSubscription | null {
  const purchase = purchaseSchema.parse(body);
  const [lineItem] = purchase.lineItems;
  if (!lineItem?.expiryTime) return null;

  const expiresAt = Date.parse(lineItem.expiryTime);
  return {
    purchaseId: purchaseToken,
    productId: lineItem.productId,
    accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    expiresAt,
    willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
    isRevoked: !ENTITLED_STATES.includes(purchase.subscriptionState) && expiresAt > Date.now(),
  };
}

export function createPlayStoreVerifier(settings: PlayStoreSettings): PurchaseVerifier {
  // An explicit key keeps the library from searching for default credentials.
  const tokenClient = new JWT({
    email: settings.clientEmail,
    key: settings.privateKey,
    scopes: [API_SCOPE],
    transporterOptions: {
      timeout: STORE_TIMEOUT_MS,
      // The library has no option for the token URL, and this client requests nothing else.
      fetchImplementation: (_url, options) => fetch(settings.tokenUrl, options),
    },
  });
  const tokensUrl = `${settings.apiUrl}/androidpublisher/v3/applications/${settings.packageName}/purchases/subscriptionsv2/tokens`;

  return async (purchaseToken) => {
    const { token: accessToken } = await tokenClient.getAccessToken();
    const response = await fetch(`${tokensUrl}/${encodeURIComponent(purchaseToken)}`, {
      headers: { Authorization: `Bearer ${accessToken}` },
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    if (UNKNOWN_TOKEN_STATUS_CODES.includes(response.status)) return null;
    if (!response.ok) throw new Error(`The Play Developer API returned status ${response.status}`);
    return parseSubscription(purchaseToken, await response.json());
  };
}
