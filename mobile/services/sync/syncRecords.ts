import { clearPhotoTransfers } from '../../repositories/syncPhotos';
import { markAllRecordsPending } from '../../repositories/syncPush';
import { ApiFailureError, unwrapResult } from '../api/apiResult';
import { applySyncResponse } from './applySyncResponse';
import { readPushPage } from './readPushPage';
import { getCursorSetting, getLastSyncedAtSetting, type SyncContext } from './syncContext';

function isCursorError(error: unknown): boolean {
  if (!(error instanceof ApiFailureError)) return false;
  return error.failure.kind === 'rejected' && error.failure.code === 'cursor_invalid';
}

function requeueAllItems({ recordStore }: SyncContext): Promise<void> {
  return recordStore.runTransaction(async ({ database }) => {
    await markAllRecordsPending(database);
    await clearPhotoTransfers(database);
  });
}

async function exchangePages(context: SyncContext): Promise<void> {
  const { transport, recordStore, settingsStore, storageName } = context;
  const cursorSetting = getCursorSetting(storageName);
  // Without a cursor, the server may lack anything that it once acknowledged.
  if (settingsStore.getValue(cursorSetting) === null) await requeueAllItems(context);

  let hasMore = true;
  while (hasMore) {
    const cursor = settingsStore.getValue(cursorSetting);
    const page = await readPushPage(recordStore);
    const response = unwrapResult(await transport.syncChanges({ cursor, changes: page.changes }));
    await applySyncResponse(recordStore, page, response);
    // The cursor follows the commit: after a crash between the two, the page is pulled again.
    if (response.cursor !== cursor) await settingsStore.setValue(cursorSetting, response.cursor);
    hasMore = page.hasMore || response.hasMore;
  }
}

/** Pushes every pending change and pulls every remote one. Throws `ApiFailureError`. */
export async function syncRecords(context: SyncContext): Promise<void> {
  const { settingsStore, storageName } = context;
  try {
    await exchangePages(context);
  } catch (error) {
    if (!isCursorError(error)) throw error;
    await settingsStore.setValue(getCursorSetting(storageName), null);
    await exchangePages(context);
  }
  await settingsStore.setValue(getLastSyncedAtSetting(storageName), new Date().toISOString());
}
