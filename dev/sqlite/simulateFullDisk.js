const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|REPLACE)\b/i;

/**
 * Wraps a connection so that, while `isDiskFull()` is true, a statement that
 * would change a row is rolled back and rejects. As on a full disk, a write
 * that matches no row succeeds.
 */
export function simulateFullDisk(connection, isDiskFull) {
  function wrapMethod(method) {
    return async (sql, parameters = []) => {
      if (!isDiskFull() || !WRITE_STATEMENT.test(sql)) {
        return connection[method](sql, parameters);
      }
      await connection.execAsync("SAVEPOINT full_disk");
      try {
        const result = await connection[method](sql, parameters);
        const { changeCount } = await connection.getFirstAsync(
          "SELECT changes() AS changeCount",
        );
        if (changeCount > 0) {
          throw new Error("database or disk is full");
        }
        return result;
      } finally {
        await connection.execAsync("ROLLBACK TO full_disk; RELEASE full_disk");
      }
    };
  }

  return {
    execAsync: wrapMethod("execAsync"),
    runAsync: wrapMethod("runAsync"),
    getAllAsync: wrapMethod("getAllAsync"),
    getFirstAsync: wrapMethod("getFirstAsync"),
    closeAsync: () => connection.closeAsync(),
  };
}
