export function createDatabaseOpener(sqliteModule) {
  return function openDatabase(name) {
    return sqliteModule.openDatabaseAsync(name, {
      // The default also finalizes FTS5's internal statements, which causes a
      // use-after-free when the connection closes.
      finalizeUnusedStatementsBeforeClosing: false,
    });
  };
}
