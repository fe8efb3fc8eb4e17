import type { MoveChildMetadata } from '../records/recordMetadata';

export const BOX_STATUSES = ['packed', 'loaded', 'unloaded', 'inRoom', 'unpacked'] as const;
export type BoxStatus = (typeof BOX_STATUSES)[number];

export const BOX_STATUS_LABELS: Record<BoxStatus, string> = {
  packed: 'Packed',
  loaded: 'Loaded',
  unloaded: 'Unloaded',
  inRoom: 'In room',
  unpacked: 'Unpacked',
};

/** `id` equals the box's id. A box without this record is packed. */
export interface BoxStatusRecord extends MoveChildMetadata {
  status: BoxStatus;
  statusAt: string;
}

export function getNextBoxStatus(status: BoxStatus): BoxStatus | undefined {
  return BOX_STATUSES[BOX_STATUSES.indexOf(status) + 1];
}

export function getPreviousBoxStatus(status: BoxStatus): BoxStatus | undefined {
  return BOX_STATUSES[BOX_STATUSES.indexOf(status) - 1];
}

export function hasReachedBoxStatus(status: BoxStatus, targetStatus: BoxStatus): boolean {
  return BOX_STATUSES.indexOf(status) >= BOX_STATUSES.indexOf(targetStatus);
}

/** Returns the label of `status` for use within a sentence, as in "Box 6 is in its room". */
export function formatBoxStatus(status: BoxStatus): string {
  return status === 'inRoom' ? 'in its room' : BOX_STATUS_LABELS[status].toLowerCase();
}

export function formatPluralBoxStatus(status: BoxStatus): string {
  return status === 'inRoom' ? 'in their rooms' : formatBoxStatus(status);
}
