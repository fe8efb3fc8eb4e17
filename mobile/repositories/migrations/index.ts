import { CREATE_RECORDS } from './createRecords';
import { CREATE_SEARCH_INDEX } from './createSearchIndex';

/** Append only: `PRAGMA user_version` holds the number of applied entries. */
export const MIGRATIONS: readonly (readonly string[])[] = [CREATE_RECORDS, CREATE_SEARCH_INDEX];
