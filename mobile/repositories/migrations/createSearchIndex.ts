const INSERT_INTO_INDEX = `INSERT INTO search_index (rowid, index_text, room_index_text)
  VALUES (new.id, new.index_text, new.room_index_text);`;

const DELETE_FROM_INDEX = `INSERT INTO search_index (search_index, rowid, index_text, room_index_text)
  VALUES ('delete', old.id, old.index_text, old.room_index_text);`;

/**
 * A box that is not deleted has one row in `search_entries` per item, one for its notes and one
 * for its room's name. Triggers mirror that table into the FTS5 table `search_index`.
 */
export const CREATE_SEARCH_INDEX = [
  `CREATE TABLE search_entries (
    id INTEGER PRIMARY KEY,
    index_text TEXT NOT NULL,
    room_index_text TEXT NOT NULL,
    field TEXT NOT NULL,
    box_number INTEGER NOT NULL,
    move_id TEXT NOT NULL,
    room_id TEXT NOT NULL,
    box_id TEXT NOT NULL,
    source_text TEXT NOT NULL
  )`,
  'CREATE INDEX search_entries_by_box ON search_entries (box_id)',
  'CREATE INDEX search_entries_by_number ON search_entries (box_number)',
  `CREATE VIRTUAL TABLE search_index USING fts5 (
    index_text,
    room_index_text,
    content = 'search_entries',
    content_rowid = 'id',
    columnsize = 0,
    tokenize = 'trigram case_sensitive 1'
  )`,
  `CREATE TRIGGER search_entries_insert AFTER INSERT ON search_entries
    BEGIN ${INSERT_INTO_INDEX} END`,
  `CREATE TRIGGER search_entries_delete AFTER DELETE ON search_entries
    BEGIN ${DELETE_FROM_INDEX} END`,
  `CREATE TRIGGER search_entries_update AFTER UPDATE ON search_entries
    BEGIN ${DELETE_FROM_INDEX} ${INSERT_INTO_INDEX} END`,
];
