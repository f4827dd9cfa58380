// Released: never edit this script.
//
// Instants are UTC milliseconds and dates are YYYY-MM-DD strings. `sortKey` is
// `createdAt`, incremented on collision, and is the row's id in the search index.
// Synced tables have no foreign keys, because records arrive in any order.
// A suggestion can quote its note, so a trigger deletes it with the note or its draft.
// A search table holds terms that src/domain/search has normalized, so its tokenizer
// only splits at spaces. A query seeks in every segment, and `automerge` keeps them few.
export const SCHEMA_1 = `
  CREATE TABLE notes (
    
  sortKey INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  syncState TEXT NOT NULL CHECK (syncState IN ('local', 'pending', 'synced')),
    source TEXT NOT NULL CHECK (source IN ('typed', 'dictated')),
    tags TEXT NOT NULL,
    deletedAt INTEGER,
    conflictOfId TEXT,
    fieldVersions TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX deletedNotes ON notes (deletedAt) WHERE deletedAt IS NOT NULL;

  CREATE TABLE draft (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    noteId TEXT NOT NULL,
    source TEXT NOT NULL,
    body TEXT NOT NULL
  );

  CREATE TABLE items (
    
  sortKey INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  syncState TEXT NOT NULL CHECK (syncState IN ('local', 'pending', 'synced')),
    noteId TEXT,
    deletedNoteId TEXT,
    kind TEXT NOT NULL CHECK (kind IN ('task', 'event')),
    title TEXT NOT NULL,
    dueDate TEXT,
    "start" INTEGER,
    "end" INTEGER,
    energyCost TEXT NOT NULL CHECK (energyCost IN ('low', 'medium', 'high')),
    status TEXT NOT NULL CHECK (status IN ('open', 'done', 'snoozed')),
    snoozedUntil TEXT,
    completedAt INTEGER,
    manualOrder INTEGER NOT NULL,
    reminderTime TEXT,
    reminderLeadMinutes INTEGER,
    fieldVersions TEXT NOT NULL,
    recurrence TEXT NOT NULL,
    subtasks TEXT NOT NULL
  );
  CREATE INDEX itemsByNote ON items (noteId) WHERE noteId IS NOT NULL;
  CREATE INDEX itemsByDeletedNote ON items (deletedNoteId)
    WHERE deletedNoteId IS NOT NULL;
  CREATE INDEX unfinishedTasks ON items (manualOrder)
    WHERE kind = 'task' AND status != 'done';
  CREATE INDEX doneTasks ON items (completedAt)
    WHERE kind = 'task' AND status = 'done';
  CREATE INDEX itemsWithReminders ON items (kind, "start")
    WHERE status != 'done'
      AND (reminderTime IS NOT NULL OR reminderLeadMinutes IS NOT NULL);
  CREATE INDEX eventsByEnd ON items ("end") WHERE kind = 'event';

  CREATE TABLE calendarWrites (
    itemId TEXT PRIMARY KEY,
    intent TEXT NOT NULL CHECK (intent IN ('write', 'remove', 'none')),
    hasFailed INTEGER NOT NULL DEFAULT 0,
    calendarId TEXT,
    calendarEventId TEXT,
    writtenTitle TEXT,
    writtenStart INTEGER,
    writtenEnd INTEGER
  );

  CREATE TABLE canvases (
    
  sortKey INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  syncState TEXT NOT NULL CHECK (syncState IN ('local', 'pending', 'synced')),
    title TEXT NOT NULL,
    fieldVersions TEXT NOT NULL,
    template TEXT NOT NULL
      CHECK (template IN ('blank', 'explore', 'compare', 'plan'))
  );

  CREATE TABLE canvasNodes (
    
  sortKey INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  syncState TEXT NOT NULL CHECK (syncState IN ('local', 'pending', 'synced')),
    canvasId TEXT NOT NULL,
    noteId TEXT,
    label TEXT,
    x REAL NOT NULL,
    y REAL NOT NULL,
    width REAL NOT NULL,
    fieldVersions TEXT NOT NULL,
    text TEXT
  );
  CREATE INDEX nodesByCanvas ON canvasNodes (canvasId, sortKey, updatedAt);

  CREATE TABLE canvasLinks (
    
  sortKey INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  syncState TEXT NOT NULL CHECK (syncState IN ('local', 'pending', 'synced')),
    canvasId TEXT NOT NULL,
    fromNodeId TEXT NOT NULL,
    toNodeId TEXT NOT NULL,
    relation TEXT NOT NULL
      CHECK (relation IN ('supports', 'leadsTo', 'questions', 'pushesAgainst'))
  );
  CREATE INDEX linksByCanvas ON canvasLinks (canvasId, sortKey, updatedAt);

  CREATE TABLE suggestions (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('cleanup', 'tag', 'group')),
    targetNoteId TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pending', 'accepted', 'rejected')),
    score REAL NOT NULL,
    createdAt INTEGER NOT NULL,
    reason TEXT,
    proposed TEXT NOT NULL
  );
  CREATE INDEX suggestionsByNote ON suggestions (targetNoteId);
  CREATE INDEX suggestionsByScore ON suggestions (status, score);

  CREATE TRIGGER deleteNoteSuggestions AFTER DELETE ON notes BEGIN
    DELETE FROM suggestions WHERE targetNoteId = old.id;
  END;
  CREATE TRIGGER deleteDraftSuggestions AFTER DELETE ON draft
  WHEN NOT EXISTS (SELECT 1 FROM notes WHERE id = old.noteId) BEGIN
    DELETE FROM suggestions WHERE targetNoteId = old.noteId;
  END;

  CREATE TABLE tombstones (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    syncState TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (type, id)
  ) WITHOUT ROWID;
  CREATE INDEX notesUnsynced ON notes (syncState) WHERE syncState != 'synced';
  CREATE INDEX itemsUnsynced ON items (syncState) WHERE syncState != 'synced';
  CREATE INDEX canvasesUnsynced ON canvases (syncState) WHERE syncState != 'synced';
  CREATE INDEX canvasNodesUnsynced ON canvasNodes (syncState) WHERE syncState != 'synced';
  CREATE INDEX canvasLinksUnsynced ON canvasLinks (syncState) WHERE syncState != 'synced';
  CREATE INDEX tombstonesUnsynced ON tombstones (syncState) WHERE syncState != 'synced';

  CREATE TABLE cloudFiles (
    fileId TEXT PRIMARY KEY,
    state TEXT NOT NULL
      CHECK (state IN ('listed', 'current', 'superseded', 'skipped')),
    isUploaded INTEGER NOT NULL DEFAULT 1,
    size INTEGER,
    type TEXT,
    id TEXT,
    readerFormat INTEGER
  ) WITHOUT ROWID;
  CREATE INDEX cloudFilesByRecord ON cloudFiles (type, id);
  CREATE INDEX cloudFilesByState ON cloudFiles (state);
  CREATE INDEX unreadCloudFiles ON cloudFiles (fileId)
    WHERE state IN ('listed', 'skipped');
  CREATE INDEX unconfirmedCloudFiles ON cloudFiles (fileId) WHERE NOT isUploaded;

  CREATE TABLE syncProgress (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    cursor TEXT,
    lastSyncedAt INTEGER
  );
  INSERT INTO syncProgress (id) VALUES (1);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    textSize TEXT NOT NULL DEFAULT 'standard',
    theme TEXT NOT NULL DEFAULT 'system',
    highContrast INTEGER NOT NULL DEFAULT 0,
    reduceMotion INTEGER NOT NULL DEFAULT 0,
    lowStimulation INTEGER NOT NULL DEFAULT 0,
    energyLevel INTEGER NOT NULL DEFAULT 3 CHECK (energyLevel BETWEEN 1 AND 5),
    syncEnabled INTEGER NOT NULL DEFAULT 0,
    calendarId TEXT,
    calendarFingerprint TEXT,
    addItemsToCalendar INTEGER NOT NULL DEFAULT 0,
    aiEnabled INTEGER NOT NULL DEFAULT 1
  );
  INSERT INTO settings (id) VALUES (1);

  CREATE VIRTUAL TABLE noteSearch USING fts5(
    terms,
    tagKeys,
    content = '',
    contentless_delete = 1,
    tokenize = 'ascii',
    prefix = '1 2 3 4 5 6'
  );
  INSERT INTO noteSearch (noteSearch, rank) VALUES ('automerge', 2);
  CREATE VIRTUAL TABLE noteSearchVocabulary USING fts5vocab(noteSearch, row);

  CREATE VIRTUAL TABLE itemSearch USING fts5(
    terms,
    tagKeys,
    content = '',
    contentless_delete = 1,
    tokenize = 'ascii',
    prefix = '1 2 3 4 5 6'
  );
  INSERT INTO itemSearch (itemSearch, rank) VALUES ('automerge', 2);
  CREATE VIRTUAL TABLE itemSearchVocabulary USING fts5vocab(itemSearch, row);

  CREATE VIRTUAL TABLE canvasSearch USING fts5(
    terms,
    tagKeys,
    content = '',
    contentless_delete = 1,
    tokenize = 'ascii',
    prefix = '1 2 3 4 5 6'
  );
  INSERT INTO canvasSearch (canvasSearch, rank) VALUES ('automerge', 2);
  CREATE VIRTUAL TABLE canvasSearchVocabulary USING fts5vocab(canvasSearch, row);

  CREATE VIRTUAL TABLE nodeSearch USING fts5(
    terms,
    tagKeys,
    content = '',
    contentless_delete = 1,
    tokenize = 'ascii',
    prefix = '1 2 3 4 5 6'
  );
  INSERT INTO nodeSearch (nodeSearch, rank) VALUES ('automerge', 2);
  CREATE VIRTUAL TABLE nodeSearchVocabulary USING fts5vocab(nodeSearch, row);

  CREATE TABLE tags (
    name TEXT PRIMARY KEY,
    noteCount INTEGER NOT NULL
  ) WITHOUT ROWID;
`;
