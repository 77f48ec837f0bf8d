import { AppStoreServerAPIClient, Environment } from '@apple/app-store-server-library';

import { STORE_TIMEOUT_MS } from './purchaseVerifier';
import type { AppStoreSettings } from './storeSettings';

type LibraryResponse = Awaited<ReturnType<AppStoreServerAPIClient['makeFetchRequest']>>;

/** Apple's API client, with a timeout and with its address taken from the settings. */
export class AppStoreClient extends AppStoreServerAPIClient {
  private readonly apiUrl: string;

  constructor(settings: AppStoreSettings, environment: Environment) {
    super(settings.privateKey, settings.keyId, settings.issuerId, settings.bundleId, environment);
    this.apiUrl =
      environment === Environment.PRODUCTION ? settings.productionUrl : settings.sandboxUrl;
  }

  protected override async makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | undefined,
    headers: Record<string, string>,
  ): Promise<LibraryResponse> {
    const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
    const response = await fetch(`${this.apiUrl}${path}?${query}`, {
      method,
      body,
      headers,
      signal,
    });
    // The library declares node-fetch's Response, but reads only `ok`, `status` and `json`.
    return response as unknown as LibraryResponse;
  }
}
