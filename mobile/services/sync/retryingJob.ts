import { Mutex } from 'async-mutex';
import { calculateRetryDelay } from './calculateRetryDelay';

const MAX_RETRY_DELAY_MS = 2 * 60_000;

/** Runs `operation`, which resolves to whether it succeeded, one call at a time and with backoff. */
export class RetryingJob {
  private readonly mutex = new Mutex();
  private queuedRun: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly operation: () => Promise<boolean>) {}

  /** All calls made during a run share the one run that follows it. */
  runNow(): Promise<void> {
    this.queuedRun ??= this.mutex.runExclusive(async () => {
      this.queuedRun = null;
      clearTimeout(this.retryTimer);
      if (await this.operation()) this.failureCount = 0;
      else this.scheduleRetry();
    });
    return this.queuedRun;
  }

  runUnlessBackingOff(): void {
    if (this.failureCount === 0) void this.runNow();
  }

  /** Also cancels the scheduled retry. */
  resetBackoff(): void {
    clearTimeout(this.retryTimer);
    this.failureCount = 0;
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.runExclusive(() => undefined);
  }

  private scheduleRetry(): void {
    this.failureCount += 1;
    const delayMs = calculateRetryDelay(this.failureCount, MAX_RETRY_DELAY_MS);
    this.retryTimer = setTimeout(() => void this.runNow(), delayMs);
  }
}
