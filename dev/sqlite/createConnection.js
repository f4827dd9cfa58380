// Both drivers bind a Number as REAL in some cases, and a BigInt as INTEGER.
function toSqliteValue(value) {
  if (typeof value === "boolean" || Number.isSafeInteger(value)) {
    return BigInt(value);
  }
  return value ?? null;
}

/**
 * Gives a SQLite driver the methods of an expo-sqlite connection that the app
 * uses. Driver methods may return a value or a promise.
 */
export function createConnection(driver) {
  async function callDriver(method, sql, parameters = []) {
    try {
      return await driver[method](sql, parameters.map(toSqliteValue));
    } catch (error) {
      // better-sqlite3's error class belongs to the first Jest sandbox that
      // loaded it, so it is not an Error in any other test file.
      throw new Error(error.message);
    }
  }

  return {
    execAsync: (sql) => callDriver("executeScript", sql),
    runAsync: (sql, parameters) => callDriver("runStatement", sql, parameters),
    getAllAsync: (sql, parameters) => callDriver("getAllRows", sql, parameters),
    getFirstAsync: async (sql, parameters) =>
      (await callDriver("getFirstRow", sql, parameters)) ?? null,
    closeAsync: () => callDriver("closeDatabase"),
  };
}
