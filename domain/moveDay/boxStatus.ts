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
