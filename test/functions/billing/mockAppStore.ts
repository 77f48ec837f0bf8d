import { createAppStoreSigner, generateEcKeyPair } from './appStoreSigner';
import { startLoopbackServer, verifyJwt } from './loopbackServer';

const STATUSES = { active: 1, expired: 2, gracePeriod: 4, revoked: 5 };
const TRANSACTION_ID_NOT_FOUND = 4040010;

function getStatus({ isRevoked, gracePeriodEnd, expiresAt }) {
  if (isRevoked) return STATUSES.revoked;
  if (gracePeriodEnd) return STATUSES.gracePeriod;
  return expiresAt > Date.now() ? STATUSES.active : STATUSES.expired;
}

function serializeSubscription(subscription, signer) {
  const { purchaseId, appId, productId, environment } = subscription;
  const sharedFields = { originalTransactionId: purchaseId, productId, environment };
  const lastTransaction = {
    originalTransactionId: purchaseId,
    status: getStatus(subscription),
    signedTransactionInfo: signer.signPayload({
      ...sharedFields,
      bundleId: appId,
      expiresDate: subscription.expiresAt,
      appAccountToken: subscription.accountToken,
      revocationDate: subscription.isRevoked ? Date.now() : undefined,
    }),
    signedRenewalInfo: signer.signPayload({
      ...sharedFields,
      autoRenewStatus: Number(subscription.willRenew),
      gracePeriodExpiresDate: subscription.gracePeriodEnd,
    }),
  };
  return { environment, bundleId: appId, data: [{ lastTransactions: [lastTransaction] }] };
}

/** Serves Get All Subscription Statuses of the App Store Server API, in both environments. */
export async function startMockAppStore(appId) {
  const signer = createAppStoreSigner();
  const { publicKey, privateKey } = generateEcKeyPair();
  const store = { subscriptions: new Map(), hasOutage: false, isAppReleased: true };

  const { url, close } = await startLoopbackServer(({ path, bearerToken }) => {
    const [, environment, purchaseId] = path.match(/^\/(\w+)\/inApps\/v1\/subscriptions\/(\d+)$/);
    if (store.hasOutage) return [500, { errorCode: 5000001 }];
    if (verifyJwt(bearerToken, publicKey)?.bid !== appId) return [401];
    if (environment === 'Production' && !store.isAppReleased) return [401];

    const subscription = store.subscriptions.get(purchaseId);
    return subscription?.environment === environment
      ? [200, serializeSubscription(subscription, subscription.signer ?? signer)]
      : [404, { errorCode: TRANSACTION_ID_NOT_FOUND }];
  });
  const settings = {
    bundleId: appId,
    appAppleId: 1,
    issuerId: 'test-issuer',
    keyId: 'test-key',
    privateKey,
    rootCertificates: [signer.rootCertificate],
    isOcspEnabled: false,
    productionUrl: `${url}/Production`,
    sandboxUrl: `${url}/Sandbox`,
  };
  return Object.assign(store, { settings, close });
}
