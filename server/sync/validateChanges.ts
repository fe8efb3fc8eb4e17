import {
  isCalendarDate,
  MAX_RECORD_DATA_BYTES,
  RECORD_TYPES,
  type Change,
  type RecordType,
  type RejectedChange,
  type RejectionReason,
} from '@boxturtle/domain';
import partition from 'lodash/partition';
import { isJsonObject } from '../http/parseBody';
import { isRecordId, RECORD_ID_MESSAGE } from './recordId';

const INSTANT_PATTERN = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/;
/** `JSON.stringify` is recursive: unbounded nesting would overflow the stack. */
const MAX_DATA_DEPTH = 32;

function isRecordType(value: unknown): value is RecordType {
  return RECORD_TYPES.some((recordType) => recordType === value);
}

function isInstant(value: unknown): value is string {
  if (typeof value !== 'string') return false;
  return isCalendarDate(INSTANT_PATTERN.exec(value)?.[1]) && !Number.isNaN(Date.parse(value));
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

function validateChange(candidate: unknown): Change | RejectedChange {
  const { recordType, id, updatedAt, deleted, data } = isJsonObject(candidate) ? candidate : {};
  const rejectChange = (message: string, reason: RejectionReason = 'invalid'): RejectedChange => ({
    recordType: typeof recordType === 'string' ? recordType : '',
    id: typeof id === 'string' ? id : '',
    reason,
    message,
  });

  if (!isRecordType(recordType)) return rejectChange('recordType is unknown');
  if (!isRecordId(id)) return rejectChange(RECORD_ID_MESSAGE);
  if (!isInstant(updatedAt)) return rejectChange('updatedAt must be an ISO 8601 instant');
  if (typeof deleted !== 'boolean') return rejectChange('deleted must be a boolean');
  if (!isJsonObject(data)) return rejectChange('data must be a JSON object');
  if (exceedsDepth(data, MAX_DATA_DEPTH)) {
    return rejectChange(`data must be nested at most ${MAX_DATA_DEPTH} levels deep`);
  }
  if (Buffer.byteLength(JSON.stringify(data)) > MAX_RECORD_DATA_BYTES) {
    return rejectChange(`data must be at most ${MAX_RECORD_DATA_BYTES} bytes`, 'tooLarge');
  }
  return { recordType, id, updatedAt, deleted, data };
}

/** Checks the envelope of each candidate. The fields inside `data` are opaque to the server. */
export function validateChanges(candidates: unknown[]): {
  validChanges: Change[];
  invalidChanges: RejectedChange[];
} {
  const [invalidChanges, validChanges] = partition(
    candidates.map(validateChange),
    (result): result is RejectedChange => 'reason' in result,
  );
  return { validChanges, invalidChanges };
}
