import { CREATE_RECORDS } from './createRecords';

/** Append only: `PRAGMA user_version` holds the number of applied entries. */
export const MIGRATIONS: readonly (readonly string[])[] = [CREATE_RECORDS];
