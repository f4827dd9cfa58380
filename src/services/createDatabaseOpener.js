const DATABASE_NAME = "lowtide.db";

export function createDatabaseOpener(sqliteModule) {
  return function openDatabase() {
    return sqliteModule.openDatabaseAsync(DATABASE_NAME, {
      // The default also finalizes FTS5's internal statements, which causes a
      // use-after-free when the connection closes.
      finalizeUnusedStatementsBeforeClosing: false,
    });
  };
}
