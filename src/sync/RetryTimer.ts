const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** A timer with exponential backoff. */
export class RetryTimer {
  private readonly onTimeout: () => void;
  private delayMs = MIN_RETRY_DELAY_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(onTimeout: () => void) {
    this.onTimeout = onTimeout;
  }

  get isScheduled(): boolean {
    return this.timer !== undefined;
  }

  /** Does nothing while a retry is scheduled, so failures with one cause double the delay once. */
  schedule(): void {
    if (this.isScheduled) return;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.onTimeout();
    }, this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, MAX_RETRY_DELAY_MS);
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  resetDelay(): void {
    this.delayMs = MIN_RETRY_DELAY_MS;
  }
}
