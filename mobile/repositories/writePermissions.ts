import {
  isCustomTask,
  isFreeLimitReached,
  isPremiumMoveType,
  PremiumRequiredError,
  type LimitedResource,
  type PremiumFeature,
} from '@boxturtle/domain';
import type { Database } from './database';
import { findRecord, listRecords } from './recordQueries';
import { convertRowToRecord } from './recordRows';
import type { RecordRow } from './schema';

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

async function isChangeToPremiumMoveType(database: Database, row: RecordRow): Promise<boolean> {
  if (row.recordType !== 'move') return false;
  const { moveType } = convertRowToRecord<'move'>(row);
  const previous = await findRecord(database, 'move', row.id);
  return isPremiumMoveType(moveType) && moveType !== previous?.moveType;
}

async function findRestriction(
  database: Database,
  activeMoveId: string | null,
  row: RecordRow,
): Promise<PremiumFeature | null> {
  if (row.recordType === 'move' && row.deleted) return null;

  const previous = await findRecord(database, row.recordType, row.id);
  const isCreation = !row.deleted && (previous === undefined || previous.deleted);
  const isInactiveMove = activeMoveId !== null && row.moveId !== activeMoveId;
  if (isInactiveMove) return row.recordType === 'move' && isCreation ? 'moves' : 'inactiveMove';
  if (row.recordType === 'boxStatus') return 'moveDay';
  if (await isChangeToPremiumMoveType(database, row)) return 'moveTypes';
  return isCreation ? findCreationRestriction(database, row) : null;
}

/** Enforces the free limits and the downgrade rules. Restoring a record counts as creating it. */
export async function assertWritePermitted(
  database: Database,
  { isPremium, activeMoveId }: WritePermissions,
  row: RecordRow,
): Promise<void> {
  if (isPremium) return;
  const restrictedFeature = await findRestriction(database, activeMoveId, row);
  if (restrictedFeature !== null) throw new PremiumRequiredError(restrictedFeature);
}
