export const MAX_STATEMENT_COUNT = 100;

// `finalizeAsync` releases the statement even when it rejects, which it does with the
// error of a failed execution. A second call would be a double free.
const finalizeStatement = (statement) =>
  statement.finalizeAsync().catch(() => {});

/** A least-recently-used cache of the prepared statements of an expo-sqlite `database`. */
export function createStatementCache(database) {
  // A statement has one cursor, so it is absent from this map while it executes.
  const idleStatementBySql = new Map();
  let isClosed = false;

  function acquireStatement(sql) {
    const statement = idleStatementBySql.get(sql);
    idleStatementBySql.delete(sql);
    return statement ?? database.prepareAsync(sql);
  }

  async function releaseStatement(sql, statement) {
    if (isClosed || idleStatementBySql.has(sql))
      return finalizeStatement(statement);
    idleStatementBySql.set(sql, statement);
    if (idleStatementBySql.size <= MAX_STATEMENT_COUNT) return;
    const [oldestSql] = idleStatementBySql.keys();
    await finalizeStatement(acquireStatement(oldestSql));
  }

  return {
    /** Resolves to `readResult(result)`, which must exhaust or reset the cursor. */
    async executeStatement(sql, parameters, readResult) {
      const statement = await acquireStatement(sql);
      let value;
      try {
        value = await readResult(await statement.executeAsync(parameters));
      } catch (error) {
        await finalizeStatement(statement);
        throw error;
      }
      await releaseStatement(sql, statement);
      return value;
    },

    async close() {
      isClosed = true;
      const statements = [...idleStatementBySql.values()];
      idleStatementBySql.clear();
      for (const statement of statements) await finalizeStatement(statement);
    },
  };
}
