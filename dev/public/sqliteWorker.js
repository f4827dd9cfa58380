// Runs SQLite over the origin private file system for createWasmStorage.js.

import initializeSqlite from "./sqlite/sqlite3.mjs";

const RETRY_INTERVAL_MS = 100;
const MAX_ATTEMPT_COUNT = 30;

// A repair uses four databases, and each can have a log.
const POOL_CAPACITY = 12;

const databasesByName = new Map();
let pool;
let poolInstallation = null;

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

async function installPool() {
  const sqlite = await initializeSqlite();
  await waitForFileHandles();
  pool = await sqlite.installOpfsSAHPoolVfs();
  await pool.reserveMinimumCapacity(POOL_CAPACITY);
}

// SQLite returns a Number for every integer that is a safe integer.
const methods = {
  openDatabase(name) {
    const database = new pool.OpfsSAHPoolDb(`/${name}`);
    // Without shared memory, this is what lets the app use WAL as on a phone.
    database.exec("PRAGMA locking_mode = EXCLUSIVE");
    databasesByName.set(name, database);
  },
  executeScript(name, sql) {
    databasesByName.get(name).exec(sql);
  },
  runStatement(name, sql, parameters) {
    const database = databasesByName.get(name);
    database.exec(sql, { bind: parameters });
    return {
      changes: database.changes(),
      lastInsertRowId: database.selectValue("SELECT last_insert_rowid()"),
    };
  },
  getAllRows: (name, sql, parameters) =>
    databasesByName.get(name).selectObjects(sql, parameters),
  getFirstRow: (name, sql, parameters) =>
    databasesByName.get(name).selectObject(sql, parameters),
  closeDatabase(name) {
    databasesByName.get(name).close();
  },
  listNames: () => pool.getFileNames().map((path) => path.slice(1)),
  readFile: (name) => pool.exportFile(`/${name}`),
  deleteFile: (name) => pool.unlink(`/${name}`),
  renameFile(name, newName) {
    pool.importDb(`/${newName}`, pool.exportFile(`/${name}`));
    pool.unlink(`/${name}`);
  },
};

self.onmessage = async ({ data: { requestId, method, methodArguments } }) => {
  try {
    await (poolInstallation ??= installPool());
    const result = await methods[method](...methodArguments);
    self.postMessage({ requestId, result });
  } catch (error) {
    if (!pool) poolInstallation = null;
    self.postMessage({ requestId, errorMessage: error.message });
  }
};
