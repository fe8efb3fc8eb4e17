export const CREATE_RECORDS = [
  `CREATE TABLE records (
    record_type TEXT NOT NULL,
    id TEXT NOT NULL,
    move_id TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    pending INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (record_type, id)
  )`,
  'CREATE INDEX records_by_move ON records (record_type, move_id, deleted)',
  'CREATE INDEX records_pending ON records (pending)',
];
