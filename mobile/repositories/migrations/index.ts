import { CREATE_RECORDS } from './createRecords';
import { CREATE_SEARCH_INDEX } from './createSearchIndex';
import { CREATE_SYNC_STATE } from './createSyncState';

/** Append only: `PRAGMA user_version` holds the number of applied entries. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  CREATE_RECORDS,
  CREATE_SEARCH_INDEX,
  CREATE_SYNC_STATE,
];
