// Runs SQLite over the origin private file system for openWasmDatabase.js.

import initializeSqlite from "./sqlite/sqlite3.mjs";

const RETRY_INTERVAL_MS = 100;
const MAX_ATTEMPT_COUNT = 30;

let database;

async function assertFilesUnlocked(directory) {
  for await (const entry of directory.values()) {
    if (entry.kind === "directory") {
      await assertFilesUnlocked(entry);
    } else {
      (await entry.createSyncAccessHandle()).close();
    }
  }
}

// After a reload, the previous page's worker holds its file handles briefly.
// The wait must precede installOpfsSAHPoolVfs, which tries to delete the
// pool's directory when it fails.
async function waitForFileHandles() {
  const rootDirectory = await navigator.storage.getDirectory();
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    try {
      return await assertFilesUnlocked(rootDirectory);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, RETRY_INTERVAL_MS));
    }
  }
  throw new Error("database is locked by another tab");
}

// SQLite returns a Number for every integer that is a safe integer.
const methods = {
  async openDatabase() {
    const sqlite = await initializeSqlite();
    await waitForFileHandles();
    const pool = await sqlite.installOpfsSAHPoolVfs();
    database = new pool.OpfsSAHPoolDb("/lowtide.db");
    // Without shared memory, this is what lets the app use WAL as on a phone.
    database.exec("PRAGMA locking_mode = EXCLUSIVE");
  },
  executeScript(sql) {
    database.exec(sql);
  },
  runStatement(sql, parameters) {
    database.exec(sql, { bind: parameters });
    return {
      changes: database.changes(),
      lastInsertRowId: database.selectValue("SELECT last_insert_rowid()"),
    };
  },
  getAllRows: (sql, parameters) => database.selectObjects(sql, parameters),
  getFirstRow: (sql, parameters) => database.selectObject(sql, parameters),
  closeDatabase() {
    database.close();
  },
};

self.onmessage = async ({ data: { requestId, method, sql, parameters } }) => {
  try {
    // SQLite rejects an empty array for a statement without placeholders.
    const bindings = parameters?.length > 0 ? parameters : undefined;
    const result = await methods[method](sql, bindings);
    self.postMessage({ requestId, result });
  } catch (error) {
    self.postMessage({ requestId, errorMessage: error.message });
  }
};
