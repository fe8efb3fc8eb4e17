import { hasReachedBoxStatus, type BoxStatus } from './boxStatus';

export interface UnloadingReport<TrackedBox> {
  onTruckBoxes: TrackedBox[];
  neverLoadedBoxes: TrackedBox[];
}

/** Counts the boxes at `targetStatus` or a later status. */
export function countBoxesAtOrAfter(
  boxes: { status: BoxStatus }[],
  targetStatus: BoxStatus,
): number {
  return boxes.filter(({ status }) => hasReachedBoxStatus(status, targetStatus)).length;
}

export function hasUnloadingStarted(boxes: { status: BoxStatus }[]): boolean {
  return countBoxesAtOrAfter(boxes, 'unloaded') > 0;
}

/** Returns undefined until one of `boxes` is unloaded. */
export function buildUnloadingReport<TrackedBox extends { status: BoxStatus }>(
  boxes: TrackedBox[],
): UnloadingReport<TrackedBox> | undefined {
  if (!hasUnloadingStarted(boxes)) return undefined;
  return {
    onTruckBoxes: boxes.filter(({ status }) => status === 'loaded'),
    neverLoadedBoxes: boxes.filter(({ status }) => status === 'packed'),
  };
}
