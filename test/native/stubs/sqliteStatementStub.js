/** Runs `sql`, of any kind. better-sqlite3 refuses `all` before it runs a statement without columns. */
async function executeSql(callMethod, sql, parameters) {
  try {
    return { rows: await callMethod("getAllAsync", [sql, parameters]) };
  } catch (error) {
    if (!error.message.includes("does not return data")) throw error;
    return { rows: [], ...(await callMethod("runAsync", [sql, parameters])) };
  }
}

/**
 * expo-sqlite's `SQLiteStatement`. `isActive` is true while its cursor is on a row.
 * As in the library, `getFirstAsync` runs a statement again if it returned no row,
 * and `finalizeAsync` rejects with the error of the last execution.
 */
export function createStatementStub(callMethod, sql) {
  let executionError = null;

  function assertNotFinalized() {
    if (statement.isFinalized) throw new Error("Access to closed resource");
  }

  const statement = {
    sql,
    isActive: false,
    isFinalized: false,

    async executeAsync(parameters) {
      assertNotFinalized();
      executionError = null;
      const execute = () => executeSql(callMethod, sql, parameters);
      const { rows, changes, lastInsertRowId } = await execute().catch(
        (error) => {
          executionError = error;
          throw error;
        },
      );
      statement.isActive = rows.length > 0;
      return {
        changes,
        lastInsertRowId,
        getFirstAsync: async () => rows[0] ?? (await execute()).rows[0] ?? null,
        async getAllAsync() {
          statement.isActive = false;
          return rows;
        },
        async resetAsync() {
          statement.isActive = false;
        },
      };
    },

    async finalizeAsync() {
      assertNotFinalized();
      Object.assign(statement, { isActive: false, isFinalized: true });
      if (executionError) throw executionError;
    },
  };
  return statement;
}
