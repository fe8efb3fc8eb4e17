import type { MoveChildMetadata } from '../records/recordMetadata';

export interface Box extends MoveChildMetadata {
  number: number;
  roomId: string;
  items: string[];
  fragile: boolean;
  notes: string;
}

/** The synced part of a photo. Its file path derives from `id`; its upload state is device-local. */
export interface BoxPhoto extends MoveChildMetadata {
  boxId: string;
  width: number;
  height: number;
  bytes: number;
  createdAt: string;
}
