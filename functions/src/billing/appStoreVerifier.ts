import {
  APIError,
  APIException,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { z } from 'zod';

import { AppStoreClient } from './AppStoreClient';
import type { PurchaseVerifier, StoreSubscription } from './purchaseVerifier';
import type { AppStoreSettings } from './storeSettings';

const TRANSACTION_ID_PATTERN = /^\d+$/;
const UNKNOWN_TRANSACTION_ERRORS: APIException['apiError'][] = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  productId: z.string(),
  expiresDate: z.number(),
  appAccountToken: z.string().toLowerCase().optional(),
  revocationDate: z.number().optional(),
});

/** Rejects unless Apple signed `item` for this app and environment. */
async function decodeSubscription(
  dataVerifier: SignedDataVerifier,
  { status, signedTransactionInfo = '', signedRenewalInfo = '' }: LastTransactionsItem,
): Promise<StoreSubscription> {
  const transaction = transactionSchema.parse(
    await dataVerifier.verifyAndDecodeTransaction(signedTransactionInfo),
  );
  const renewal = await dataVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  const gracePeriodEnd =
    status === Status.BILLING_GRACE_PERIOD ? renewal.gracePeriodExpiresDate : undefined;
  return {
    purchaseId: transaction.originalTransactionId,
    productId: transaction.productId,
    accountToken: transaction.appAccountToken || null,
    expiresAt: gracePeriodEnd ?? transaction.expiresDate,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    isRevoked: status === Status.REVOKED || transaction.revocationDate !== undefined,
  };
}

function compareByRemainingAccess(first: StoreSubscription, second: StoreSubscription): number {
  return Number(first.isRevoked) - Number(second.isRevoked) || second.expiresAt - first.expiresAt;
}

function createEnvironmentVerifier(
  settings: AppStoreSettings,
  environment: Environment,
): PurchaseVerifier {
  const client = new AppStoreClient(settings, environment);
  const dataVerifier = new SignedDataVerifier(
    settings.rootCertificates.map((certificate) => Buffer.from(certificate, 'base64')),
    settings.isOcspEnabled,
    environment,
    settings.bundleId,
    settings.appAppleId,
  );

  return async (transactionId) => {
    try {
      // The response has the latest transaction of each of the customer's subscriptions.
      const { data: groups = [] } = await client.getAllSubscriptionStatuses(transactionId);
      const items = groups.flatMap((group) => group.lastTransactions ?? []);
      const subscriptions = await Promise.all(
        items.map((item) => decodeSubscription(dataVerifier, item)),
      );
      return subscriptions.sort(compareByRemainingAccess)[0] ?? null;
    } catch (error) {
      if (error instanceof APIException && UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError)) {
        return null;
      }
      throw error;
    }
  };
}

/**
 * TestFlight and App Review buy in the sandbox, so both environments are asked. Either one's
 * subscription counts even if the other fails: production answers 401 until the first release.
 */
export function createAppStoreVerifier(settings: AppStoreSettings): PurchaseVerifier {
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map((environment) =>
    createEnvironmentVerifier(settings, environment),
  );

  return async (transactionId) => {
    // The library puts the id into the URL path without escaping it.
    if (!TRANSACTION_ID_PATTERN.test(transactionId)) return null;

    const errors: unknown[] = [];
    for (const verifyPurchase of verifiers) {
      try {
        const subscription = await verifyPurchase(transactionId);
        if (subscription) return subscription;
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length === 0) return null;
    throw new AggregateError(errors, `The App Store did not verify transactionId ${transactionId}`);
  };
}
