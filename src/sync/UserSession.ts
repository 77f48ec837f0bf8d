import pLimit from 'p-limit';

import { getRejectionReason } from '@/logic/rejection';
import type { Services } from '@/services/services';

import { CACHE_NAMES, createLocalCache, type CacheName, type LocalCache } from './localCache';
import { Outbox } from './Outbox';
import type { OutboxItem } from './outboxItem';
import { sendOperation } from './sendOperation';
import { UserStorage } from './UserStorage';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export type SyncServices = Pick<Services, 'firebase' | 'storage' | 'network' | 'clock'>;

/** One signed-in user's local data, kept in sync with the server. */
export class UserSession {
  readonly userId: string;
  readonly storage: UserStorage;
  readonly cache: LocalCache;
  readonly outbox: Outbox;
  isLoaded = false;
  isOnline = true;
  hasSyncFailed = false;

  private readonly services: SyncServices;
  private readonly listeners = new Set<() => void>();
  private readonly runFlush = pLimit(1);
  private readonly runDownload = pLimit(1);
  private isActive = false;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeFromNetwork: (() => void) | undefined;

  constructor(services: SyncServices, userId: string) {
    this.services = services;
    this.userId = userId;
    this.storage = new UserStorage(services.storage, userId);
    this.cache = createLocalCache(services.firebase, services.clock, this.storage, userId);
    this.outbox = new Outbox(this.storage, () => this.handleOutboxChange());
  }

  /** Loads the stored data, then syncs in the background. */
  async start(): Promise<void> {
    this.isActive = true;
    await Promise.all([this.outbox.load(), ...CACHE_NAMES.map((name) => this.cache[name].load())]);
    if (!this.isActive) return;
    this.isLoaded = true;
    this.notifyListeners();
    this.unsubscribeFromNetwork = this.services.network.subscribe((isOnline) => {
      this.isOnline = isOnline;
      this.notifyListeners();
      void this.sync();
    });
  }

  stop(): void {
    this.isActive = false;
    clearTimeout(this.retryTimer);
    this.unsubscribeFromNetwork?.();
  }

  /** Stops the session, waits for its writes to end, and removes every stored row of the user. */
  async deleteLocalData(): Promise<void> {
    this.stop();
    await this.runFlush(() => this.runDownload(() => this.storage.removeAllRows()));
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Sends the outbox and downloads all changes. Never rejects: a failure schedules a retry. */
  sync(): Promise<void> {
    return this.runWithRetry(() => Promise.all([this.flush(), this.download(CACHE_NAMES)]));
  }

  /** Resolves when no item is left to send. Rejects on a transient failure. */
  flush(): Promise<void> {
    return this.runFlush(async () => {
      for (
        let item = this.outbox.findNextItemToSend();
        item;
        item = this.outbox.findNextItemToSend()
      ) {
        await this.deliverItem(item);
      }
    });
  }

  /** Updates the named caches from the server. Rejects when the server is unreachable. */
  download(names: readonly CacheName[]): Promise<void> {
    return this.runDownload(async () => {
      this.assertActive();
      const results = await Promise.allSettled(
        names.map((name) => this.cache[name].download().then(() => this.notifyListeners())),
      );
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    });
  }

  private async deliverItem(item: OutboxItem): Promise<void> {
    this.assertActive();
    let staleCacheNames: CacheName[];
    try {
      staleCacheNames = await sendOperation(this.services.firebase, item.operation);
    } catch (error) {
      this.assertActive();
      const rejectionReason = getRejectionReason(error);
      if (rejectionReason === null) throw error;
      return this.outbox.writeItem({ ...item, rejectionReason });
    }
    // The item stays until the cache holds its effect, so the change is visible throughout.
    await this.download(staleCacheNames);
    await this.outbox.remove(item.id);
  }

  private async runWithRetry(task: () => Promise<unknown>): Promise<void> {
    if (!this.isOnline) return;
    clearTimeout(this.retryTimer);
    try {
      await task();
      this.hasSyncFailed = false;
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
    } catch {
      if (!this.isActive) return;
      this.hasSyncFailed = true;
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => void this.sync(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    this.notifyListeners();
  }

  private handleOutboxChange(): void {
    this.notifyListeners();
    if (this.isLoaded && this.outbox.findNextItemToSend())
      void this.runWithRetry(() => this.flush());
  }

  /** Requests carry the current user's token, so none may start after an account switch. */
  private assertActive(): void {
    if (!this.isActive || this.services.firebase.auth.currentUser?.uid !== this.userId) {
      throw new Error(`The session of userId ${this.userId} has ended`);
    }
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
