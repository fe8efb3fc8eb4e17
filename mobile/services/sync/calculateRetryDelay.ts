import random from 'lodash/random';

const FIRST_RETRY_DELAY_MS = 2_000;

/** Doubles with each failure up to `maxDelayMs`; jitter then subtracts up to half. */
export function calculateRetryDelay(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  return random(delayMs / 2, delayMs);
}
