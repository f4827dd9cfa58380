import { createStatementCache } from "./createStatementCache";

// An active cursor makes a checkpoint fail, which would leave erased text in the
// write-ahead log. So each of these readers exhausts or resets its cursor.

const readAllRows = (result) => result.getAllAsync();

async function readFirstRow(result) {
  const row = await result.getFirstAsync();
  await result.resetAsync();
  return row;
}

async function readChanges(result) {
  // This makes no native call unless the statement returned a row.
  await result.getAllAsync();
  return { changes: result.changes, lastInsertRowId: result.lastInsertRowId };
}

/** Returns `openDatabase(name)`, whose connections reuse their prepared statements. */
export function createDatabaseOpener(sqliteModule) {
  return async function openDatabase(name) {
    const database = await sqliteModule.openDatabaseAsync(name, {
      // The default also finalizes FTS5's internal statements, which causes a
      // use-after-free when the connection closes.
      finalizeUnusedStatementsBeforeClosing: false,
    });
    const cache = createStatementCache(database);
    const createMethod =
      (readResult) =>
      (sql, parameters = []) =>
        cache.executeStatement(sql, parameters, readResult);
    return {
      execAsync: (sql) => database.execAsync(sql),
      runAsync: createMethod(readChanges),
      getAllAsync: createMethod(readAllRows),
      getFirstAsync: createMethod(readFirstRow),
      async closeAsync() {
        await cache.close();
        await database.closeAsync();
      },
    };
  };
}
