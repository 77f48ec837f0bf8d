import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { PEM_ENCODING, startLoopbackServer, verifyJwt } from './loopbackServer';

const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PURCHASE_PATH_PATTERN =
  /^\/androidpublisher\/v3\/applications\/([^/]+)\/purchases\/subscriptionsv2\/tokens\/([^/]+)$/;

function getState({ gracePeriodEnd, willRenew }, expiresAt) {
  if (expiresAt <= Date.now()) return 'EXPIRED';
  if (gracePeriodEnd) return 'IN_GRACE_PERIOD';
  return willRenew ? 'ACTIVE' : 'CANCELED';
}

/** Google Play moves the expiry to the time of a revocation, or to the end of a grace period. */
function serializeSubscription(subscription) {
  const { productId, accountToken, willRenew, isRevoked, gracePeriodEnd } = subscription;
  const expiresAt = isRevoked ? Date.now() : (gracePeriodEnd ?? subscription.expiresAt);
  const state = subscription.state ?? getState(subscription, expiresAt);
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    externalAccountIdentifiers: accountToken && { obfuscatedExternalAccountId: accountToken },
    lineItems: [
      {
        productId,
        expiryTime: state === 'PENDING' ? undefined : new Date(expiresAt).toISOString(),
        autoRenewingPlan: willRenew ? { autoRenewEnabled: true } : {},
      },
    ],
  };
}

/** Serves Google's token endpoint and purchases.subscriptionsv2.get of the Play Developer API. */
export async function startMockPlayStore(appId) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    ...PEM_ENCODING,
  });
  const accessToken = randomUUID();
  const store = { subscriptions: new Map(), hasOutage: false };

  const { url, close } = await startLoopbackServer(({ path, bearerToken, body }) => {
    if (path === '/token') {
      const claims = verifyJwt(new URLSearchParams(body).get('assertion'), publicKey);
      return claims?.scope === API_SCOPE
        ? [200, { access_token: accessToken, expires_in: 3600 }]
        : [400, { error: 'invalid_grant' }];
    }
    if (store.hasOutage) return [503];
    if (bearerToken !== accessToken) return [401];

    const [, packageName, purchaseId] = path.match(PURCHASE_PATH_PATTERN);
    const subscription = store.subscriptions.get(purchaseId);
    if (!subscription) return [404];
    return subscription.appId === packageName ? [200, serializeSubscription(subscription)] : [400];
  });
  const settings = {
    packageName: appId,
    clientEmail: 'verifier@example.com',
    privateKey,
    tokenUrl: `${url}/token`,
    apiUrl: url,
  };
  return Object.assign(store, { settings, close });
}
