import Database from "better-sqlite3";
import { createConnection } from "./createConnection.js";

export async function openNodeDatabase(filePath = ":memory:") {
  const database = new Database(filePath);
  // better-sqlite3 enables foreign keys by default and expo-sqlite does not.
  database.pragma("foreign_keys = OFF");
  // expo-sqlite is compiled with this default.
  database.pragma("temp_store = MEMORY");
  const statementsBySql = new Map();

  function getStatement(sql) {
    if (!statementsBySql.has(sql)) {
      statementsBySql.set(sql, database.prepare(sql));
    }
    return statementsBySql.get(sql);
  }

  return createConnection({
    executeScript(sql) {
      database.exec(sql);
    },
    runStatement(sql, parameters) {
      const { changes, lastInsertRowid } = getStatement(sql).run(parameters);
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    getAllRows: (sql, parameters) => getStatement(sql).all(parameters),
    getFirstRow: (sql, parameters) => getStatement(sql).get(parameters),
    closeDatabase() {
      database.close();
    },
  });
}
