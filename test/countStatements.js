const QUERY_METHODS = ["execAsync", "runAsync", "getAllAsync", "getFirstAsync"];

/** Resolves to the number of statements, BEGIN and COMMIT included, that `operation` runs on `connection`. */
export async function countStatements(connection, operation) {
  const originalMethods = { ...connection };
  let statementCount = 0;
  for (const method of QUERY_METHODS) {
    connection[method] = (sql, parameters) => {
      statementCount += 1;
      return originalMethods[method](sql, parameters);
    };
  }
  try {
    await operation();
  } finally {
    Object.assign(connection, originalMethods);
  }
  return statementCount;
}
