export const CREATE_SYNC_STATE = [
  `CREATE TABLE rejected_changes (
    record_type TEXT NOT NULL,
    id TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    reason TEXT NOT NULL,
    PRIMARY KEY (record_type, id) ON CONFLICT REPLACE
  )`,
  `CREATE TABLE quarantined_changes (
    record_type TEXT NOT NULL,
    id TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (record_type, id) ON CONFLICT REPLACE
  )`,
  `CREATE TABLE photo_transfers (
    photo_id TEXT NOT NULL PRIMARY KEY ON CONFLICT REPLACE,
    cloud_asset_id TEXT,
    rejection_reason TEXT
  )`,
];
