import type { Change, RejectionReason } from '@boxturtle/domain';
import { and, count, eq, gte, isNull } from 'drizzle-orm';
import type { Database } from './database';
import { records } from './schema';
import { listUntransferredPhotos } from './syncPhotos';
import { CHANGE_COLUMNS, REJECTION_JOIN_CONDITION } from './syncPush';
import { photoTransfers, quarantinedChanges, rejectedChanges } from './syncSchema';

interface RejectedRecord extends Change {
  reason: RejectionReason;
}

/** Everything that differs between this device and the server, as far as the device knows. */
export interface SyncBacklog {
  /** Excludes `rejectedRecords`. */
  pendingChangeCount: number;
  /** Photos that await an upload or a download. */
  pendingPhotoCount: number;
  rejectedRecords: RejectedRecord[];
  rejectedPhotoGroups: { reason: RejectionReason; photoCount: number }[];
  hasQuarantinedChanges: boolean;
}

/** Ignores a quarantined change that a stored version has superseded. */
async function hasQuarantinedChanges(database: Database): Promise<boolean> {
  const isSupersedingVersion = and(
    eq(records.recordType, quarantinedChanges.recordType),
    eq(records.id, quarantinedChanges.id),
    gte(records.updatedAt, quarantinedChanges.updatedAt),
  );
  const rows = await database
    .select({ id: quarantinedChanges.id })
    .from(quarantinedChanges)
    .leftJoin(records, isSupersedingVersion)
    .where(isNull(records.id))
    .limit(1);
  return rows.length > 0;
}

export async function getSyncBacklog(database: Database): Promise<SyncBacklog> {
  const [pendingTotal] = await database
    .select({ recordCount: count() })
    .from(records)
    .where(eq(records.pending, true));
  const rejectedRecords = await database
    .select({ ...CHANGE_COLUMNS, reason: rejectedChanges.reason })
    .from(rejectedChanges)
    .innerJoin(records, REJECTION_JOIN_CONDITION);
  const photoGroups = await database
    .select({ reason: photoTransfers.rejectionReason, photoCount: count() })
    .from(photoTransfers)
    .groupBy(photoTransfers.rejectionReason);
  return {
    pendingChangeCount: (pendingTotal?.recordCount ?? 0) - rejectedRecords.length,
    pendingPhotoCount: (await listUntransferredPhotos(database)).length,
    rejectedRecords,
    rejectedPhotoGroups: photoGroups.flatMap(({ reason, photoCount }) =>
      reason === null ? [] : { reason, photoCount },
    ),
    hasQuarantinedChanges: await hasQuarantinedChanges(database),
  };
}
