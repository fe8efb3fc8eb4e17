import { getNextBoxStatus, hasReachedBoxStatus, type BoxStatus } from './boxStatus';
import { hasUnloadingStarted } from './unloadingReport';

const SCAN_TARGET_STATUSES = ['loaded', 'unloaded', 'inRoom', 'unpacked'] as const;
export type ScanTargetStatus = (typeof SCAN_TARGET_STATUSES)[number];

export type ScanOutcome = 'advanced' | 'repeated' | 'skipped';

/** Only `advanced` changes the box: a scan moves it one step, and only to `targetStatus`. */
export function getScanOutcome(status: BoxStatus, targetStatus: ScanTargetStatus): ScanOutcome {
  if (hasReachedBoxStatus(status, targetStatus)) return 'repeated';
  return getNextBoxStatus(status) === targetStatus ? 'advanced' : 'skipped';
}

/** Returns the earliest status that a box can advance to. Loading ends when unloading starts. */
export function getDefaultScanTarget(boxes: { status: BoxStatus }[]): ScanTargetStatus {
  const nextStatuses = new Set(boxes.map(({ status }) => getNextBoxStatus(status)));
  if (hasUnloadingStarted(boxes)) nextStatuses.delete('loaded');
  return SCAN_TARGET_STATUSES.find((status) => nextStatuses.has(status)) ?? 'loaded';
}
