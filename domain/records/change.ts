import type { RecordMetadata } from './recordMetadata';
import type { RecordType } from './recordTypes';

/** One version of one record, as stored on the device and sent to `POST /sync`. */
export interface Change extends RecordMetadata {
  recordType: RecordType;
  data: Record<string, unknown>;
}

export function getRecordKey({ recordType, id }: { recordType: string; id: string }): string {
  return `${recordType}:${id}`;
}

type Version = Pick<Change, 'updatedAt' | 'deleted' | 'data'>;

/**
 * The conflict rule of app and server: the later `updatedAt` wins. On a tie a delete wins, then
 * the greater serialized `data`, so the result does not depend on arrival order.
 */
export function isNewerVersion(candidate: Version, current: Version): boolean {
  const timeDifference = Date.parse(candidate.updatedAt) - Date.parse(current.updatedAt);
  if (timeDifference !== 0) return timeDifference > 0;
  if (candidate.deleted !== current.deleted) return candidate.deleted;
  return JSON.stringify(candidate.data) > JSON.stringify(current.data);
}
