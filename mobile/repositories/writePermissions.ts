import {
  isCustomTask,
  isFreeLimitReached,
  isPremiumMoveType,
  PremiumRequiredError,
  type LimitedResource,
  type PremiumFeature,
  type RecordByType,
  type RecordType,
} from '@boxturtle/domain';
import type { Database } from './database';
import { listRecords } from './recordQueries';
import { convertRowToRecord } from './recordRows';
import type { RecordRow } from './schema';

type StoredRecord = RecordByType[RecordType];

export interface WritePermissions {
  isPremium: boolean;
  /** Null while no move exists. */
  activeMoveId: string | null;
}

function findReachedLimit(resource: LimitedResource, records: unknown[]): LimitedResource | null {
  return isFreeLimitReached(resource, records.length) ? resource : null;
}

async function findCreationRestriction(
  database: Database,
  row: RecordRow,
): Promise<PremiumFeature | null> {
  const filter = { moveId: row.moveId };
  switch (row.recordType) {
    case 'move':
      return findReachedLimit('moves', await listRecords(database, 'move'));
    case 'box':
      return findReachedLimit('boxes', await listRecords(database, 'box', filter));
    case 'cost':
      return findReachedLimit('costs', await listRecords(database, 'cost', filter));
    case 'chatMessage':
      return 'assistant';
    case 'task': {
      const task = convertRowToRecord<'task'>(row);
      if (task.list === 'newHome') return 'newHome';
      if (!isCustomTask(task)) return null;
      const tasks = await listRecords(database, 'task', filter);
      return findReachedLimit('customTasks', tasks.filter(isCustomTask));
    }
    default:
      return null;
  }
}

function isChangeToPremiumMoveType(row: RecordRow, previous: StoredRecord | undefined): boolean {
  if (row.recordType !== 'move') return false;
  const { moveType } = convertRowToRecord<'move'>(row);
  const previousMoveType = previous && 'moveType' in previous ? previous.moveType : undefined;
  return isPremiumMoveType(moveType) && moveType !== previousMoveType;
}

async function findRestriction(
  database: Database,
  activeMoveId: string | null,
  row: RecordRow,
  previous: StoredRecord | undefined,
): Promise<PremiumFeature | null> {
  if (row.recordType === 'move' && row.deleted) return null;

  const isCreation = !row.deleted && (previous === undefined || previous.deleted);
  const isInactiveMove = activeMoveId !== null && row.moveId !== activeMoveId;
  if (isInactiveMove) return row.recordType === 'move' && isCreation ? 'moves' : 'inactiveMove';
  if (row.recordType === 'boxStatus') return 'moveDay';
  if (isChangeToPremiumMoveType(row, previous)) return 'moveTypes';
  return isCreation ? findCreationRestriction(database, row) : null;
}

/** Enforces the free limits and the downgrade rules. Restoring a record counts as creating it. */
export async function assertWritePermitted(
  database: Database,
  { isPremium, activeMoveId }: WritePermissions,
  row: RecordRow,
  previous: StoredRecord | undefined,
): Promise<void> {
  if (isPremium) return;
  const restrictedFeature = await findRestriction(database, activeMoveId, row, previous);
  if (restrictedFeature !== null) throw new PremiumRequiredError(restrictedFeature);
}
