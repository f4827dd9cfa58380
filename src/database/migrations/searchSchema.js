// `rowid` is the record's `sortKey`. Both columns hold terms that
// src/domain/search has normalized, so the tokenizer only splits at spaces.
// A query seeks in every segment, and the lowest `automerge` keeps them few.
function defineSearchTable(name) {
  return `
  CREATE VIRTUAL TABLE ${name} USING fts5(
    terms,
    tagKeys,
    content = '',
    contentless_delete = 1,
    tokenize = 'ascii',
    prefix = '1 2 3 4 5 6'
  );
  INSERT INTO ${name} (${name}, rank) VALUES ('automerge', 2);
  CREATE VIRTUAL TABLE ${name}Vocabulary USING fts5vocab(${name}, row);`;
}

// `noteCount` excludes soft-deleted notes. A tag without notes has no row.
const TAGS = `
  CREATE TABLE tags (
    name TEXT PRIMARY KEY,
    noteCount INTEGER NOT NULL
  ) WITHOUT ROWID;`;

export const SEARCH_TABLES = [
  "noteSearch",
  "itemSearch",
  "canvasSearch",
  "nodeSearch",
];

export const SEARCH_SCHEMA = [
  ...SEARCH_TABLES.map(defineSearchTable),
  TAGS,
].join("\n");
