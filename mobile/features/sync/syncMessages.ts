import { formatCount, type Change, type RecordType, type RejectionReason } from '@boxturtle/domain';
import sumBy from 'lodash/sumBy';
import truncate from 'lodash/truncate';
import type { SyncBacklog } from '../../repositories/syncBacklog';
import type { SyncFailure } from '../../services/sync/syncStatus';

export const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  network: 'Can’t connect right now. We’ll keep trying.',
  server: 'Something’s wrong on our side. We’ll keep trying.',
  device: 'Couldn’t save to this phone. Check its free space.',
};

const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  accountFull: 'your account is full',
  tooLarge: 'too big to sync',
  invalid: 'couldn’t be synced',
};

const RECORD_LABELS: Record<RecordType, string> = {
  move: 'A move',
  task: 'A task',
  room: 'A room',
  box: 'A box',
  boxStatus: 'A box’s status',
  boxPhoto: 'A photo',
  essentialItem: 'An essential',
  cost: 'A cost',
  chatMessage: 'An assistant message',
};

const MAX_LISTED_RECORD_COUNT = 3;
const MAX_NAME_LENGTH = 40;

function getRecordName({ recordType, data }: Change): string {
  if (typeof data.number === 'number') return `Box ${data.number}`;
  const name = data.title ?? data.name;
  if (typeof name !== 'string') return RECORD_LABELS[recordType];
  return truncate(name, { length: MAX_NAME_LENGTH, omission: '…' });
}

/** Returns, for example, "3 changes and 1 photo"; null when both counts are 0. */
function formatItemCounts(changeCount: number, photoCount: number): string | null {
  const changeText = changeCount > 0 ? formatCount(changeCount, 'change') : null;
  const photoText = photoCount > 0 ? formatCount(photoCount, 'photo') : null;
  return changeText && photoText ? `${changeText} and ${photoText}` : (changeText ?? photoText);
}

export function formatPendingItems(backlog: SyncBacklog): string | null {
  return formatItemCounts(backlog.pendingChangeCount, backlog.pendingPhotoCount);
}

/** Counts both pending and rejected items. */
export function formatUnsyncedItems(backlog: SyncBacklog): string | null {
  return formatItemCounts(
    backlog.pendingChangeCount + backlog.rejectedRecords.length,
    backlog.pendingPhotoCount + sumBy(backlog.rejectedPhotoGroups, 'photoCount'),
  );
}

export function listRejectionLines({
  rejectedRecords,
  rejectedPhotoGroups,
}: SyncBacklog): string[] {
  const photoLines = rejectedPhotoGroups.map(
    ({ reason, photoCount }) =>
      `${formatCount(photoCount, 'photo')} – ${REJECTION_MESSAGES[reason]}`,
  );
  const recordLines = rejectedRecords
    .slice(0, MAX_LISTED_RECORD_COUNT)
    .map((record) => `${getRecordName(record)} – ${REJECTION_MESSAGES[record.reason]}`);
  const omittedCount = rejectedRecords.length - recordLines.length;
  return [...photoLines, ...recordLines, ...(omittedCount > 0 ? [`and ${omittedCount} more`] : [])];
}
