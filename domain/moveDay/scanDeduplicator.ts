const SCAN_EXPIRY_MS = 2000;

/** Reduces the camera's per-frame reports to one scan for each time that a code enters the view. */
export class ScanDeduplicator {
  private readonly lastFrameTimes = new Map<string, number>();
  private lastScanKey: string | undefined;

  /** Returns true when `key` was in no frame during the `SCAN_EXPIRY_MS` before `timeMs`. */
  recordFrame(key: string, timeMs: number): boolean {
    const isNewScan = timeMs - (this.lastFrameTimes.get(key) ?? -Infinity) > SCAN_EXPIRY_MS;
    this.lastFrameTimes.set(key, timeMs);
    if (isNewScan) this.lastScanKey = key;
    return isNewScan;
  }

  /** Treats the last scanned code as in view at `timeMs`, for a camera that restarts. */
  extendLastScan(timeMs: number): void {
    if (this.lastScanKey !== undefined) this.lastFrameTimes.set(this.lastScanKey, timeMs);
  }
}
