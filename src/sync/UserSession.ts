import pLimit from 'p-limit';

import { signOutUser } from '@/firebase/authState';
import { updateProfile } from '@/firebase/profiles';
import { getRejectionReason } from '@/logic/rejection';
import type { Services } from '@/services/services';

import { coalesceCalls } from './coalesceCalls';
import { CACHE_NAMES, createLocalCache, type CacheName, type LocalCache } from './localCache';
import { Outbox } from './Outbox';
import { RetryTimer } from './RetryTimer';
import { retryItemsAllowedByPro, sendOutboxItems } from './sendOutboxItems';
import { SessionGuard } from './SessionGuard';
import { UserStorage } from './UserStorage';

export type SyncServices = Pick<
  Services,
  'firebase' | 'storage' | 'network' | 'clock' | 'mediaStore'
>;

/** Like `Promise.all`, but rejects only after every promise has settled. */
async function waitForAll(promises: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}

/** One signed-in user's local data, kept in sync with the server. */
export class UserSession {
  readonly userId: string;
  readonly storage: UserStorage;
  readonly cache: LocalCache;
  readonly outbox: Outbox;
  isLoaded = false;
  isOnline = true;
  hasLoadFailed = false;
  /** True from a transient failure until a whole sync succeeds. */
  hasSyncFailed = false;
  /** True while downloaded data is in memory only, because the device could not store it. */
  hasPersistFailed = false;

  private readonly services: SyncServices;
  private readonly guard: SessionGuard;
  private readonly listeners = new Set<() => void>();
  private readonly enqueueDownload = pLimit(1);
  private readonly retryTimer = new RetryTimer(() => void this.sync());
  private unsubscribeFromNetwork: (() => void) | undefined;

  constructor(services: SyncServices, userId: string) {
    this.services = services;
    this.userId = userId;
    this.guard = new SessionGuard(services.firebase, userId);
    this.storage = new UserStorage(services.storage, userId, () => this.notifyListeners());
    this.cache = createLocalCache(services.firebase, services.clock, this.storage, userId);
    this.outbox = new Outbox(this.storage, () => this.handleOutboxChange());
  }

  /** Resolves after the first sync; `isLoaded` is set before it. Never rejects. */
  start(): Promise<void> {
    this.guard.isActive = true;
    this.unsubscribeFromNetwork = this.services.network.subscribe((isOnline) =>
      this.handleNetworkChange(isOnline),
    );
    return this.sync();
  }

  stop(): void {
    this.guard.isActive = false;
    this.retryTimer.cancel();
    this.unsubscribeFromNetwork?.();
  }

  /** Stops the session and removes the user's files and rows for good. */
  async deleteLocalData(): Promise<void> {
    this.stop();
    await waitForAll([
      this.storage.removeAllRows(),
      this.services.mediaStore.deleteUserFiles(this.userId),
    ]);
  }

  /** Removes the local data of an account that the server has deleted, and signs out. */
  async closeDeletedAccount(): Promise<void> {
    try {
      await this.deleteLocalData();
    } finally {
      if (this.guard.isCurrentUser()) await signOutUser(this.services.firebase);
    }
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Loads the stored data if need be, sends the outbox and downloads all changes. Never rejects. */
  sync = coalesceCalls(async () => {
    if (!this.isLoaded) await this.load();
    if (!this.canSync()) return;
    this.retryTimer.cancel();
    await Promise.allSettled([
      this.flush(),
      this.download(CACHE_NAMES).then(() => this.runWithRetry(() => this.updateTimeZone())),
    ]);
    // Any failure since the start of this run, in this run or not, has scheduled the timer.
    if (!this.retryTimer.isScheduled) this.clearFailure();
  });

  /**
   * Resolves when no item is left to send; a rejected item stays in the outbox. Rejects on a
   * transient failure, after scheduling a retry.
   */
  flush = coalesceCalls(() =>
    this.runWithRetry(() =>
      sendOutboxItems({
        firebase: this.services.firebase,
        outbox: this.outbox,
        guard: this.guard,
        download: (names) => this.download(names),
      }),
    ),
  );

  /** Updates the named caches from the server. Rejects on a failure, after scheduling a retry. */
  download(names: readonly CacheName[]): Promise<void> {
    return this.enqueueDownload(() => this.runWithRetry(() => this.downloadCaches(names)));
  }

  private async load(): Promise<void> {
    const results = await Promise.allSettled([
      this.outbox.load(),
      this.storage.loadCorruptRows(),
      ...CACHE_NAMES.map((name) => this.cache[name].load()),
    ]);
    this.isLoaded = results.every(({ status }) => status === 'fulfilled');
    this.hasLoadFailed = !this.isLoaded;
    this.notifyListeners();
  }

  private async downloadCaches(names: readonly CacheName[]): Promise<void> {
    await this.guard.authenticate();
    try {
      await waitForAll(
        names.map((name) => this.cache[name].download().then(() => this.notifyListeners())),
      );
    } finally {
      // After a sign-out the rows are removed, or belong to a newer session of the same user.
      if (!this.guard.hasEnded()) await this.persistCaches();
    }
    this.guard.assertActive();
    if (names.includes('entitlement')) {
      await retryItemsAllowedByPro(this.outbox, this.cache.entitlement.value ?? null);
    }
  }

  private async persistCaches(): Promise<void> {
    const results = await Promise.allSettled(CACHE_NAMES.map((name) => this.cache[name].persist()));
    this.hasPersistFailed = results.some(({ status }) => status === 'rejected');
    this.notifyListeners();
  }

  /** The server takes today's date, for the daily limit, from the profile's time zone. */
  private async updateTimeZone(): Promise<void> {
    const profile = this.cache.profile.value;
    const timeZone = this.services.clock.getTimeZone();
    if (!profile || profile.timeZone === timeZone) return;
    await updateProfile(this.services.firebase, this.userId, { timeZone });
    await this.download(['profile']);
  }

  /** Rethrows a failure of `task` after scheduling a whole sync. */
  private async runWithRetry(task: () => Promise<void>): Promise<void> {
    try {
      await task();
    } catch (error) {
      if (getRejectionReason(error) === 'account_deleted') await this.closeDeletedAccount();
      this.guard.handleRequestError(error);
      if (this.guard.isActive) {
        this.hasSyncFailed = true;
        this.retryTimer.schedule();
        this.notifyListeners();
      }
      throw error;
    }
  }

  private clearFailure(): void {
    this.hasSyncFailed = false;
    this.retryTimer.resetDelay();
    this.notifyListeners();
  }

  private handleNetworkChange(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.clearFailure();
    void this.sync();
  }

  private handleOutboxChange(): void {
    this.notifyListeners();
    // A failed flush needs no handler here: it sets `hasSyncFailed` and schedules its own retry.
    if (this.canSync() && this.outbox.findNextItemToSend()) void Promise.allSettled([this.flush()]);
  }

  private canSync(): boolean {
    return this.guard.isActive && this.isLoaded && this.isOnline;
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
