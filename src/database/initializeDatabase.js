import { createDatabase, runInTransaction } from "./createDatabase";
import { MIGRATIONS } from "./migrations";

export class NewerSchemaError extends Error {
  constructor(schemaVersion) {
    super(
      `user_version ${schemaVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
    this.name = "NewerSchemaError";
  }
}

// synchronous = FULL makes a confirmed save survive power loss.
// secure_delete overwrites deleted text in the file.
// cache_size, in KiB, holds the pages that one batch of long work changes.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -16000;
`;

/**
 * Configures and migrates `connection`, and wraps it with `createDatabase`.
 * Rejects with `NewerSchemaError`, before any write, if a later release wrote it.
 */
export async function initializeDatabase(connection, options) {
  const { user_version: schemaVersion } = await connection.getFirstAsync(
    "PRAGMA user_version",
    [],
  );
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(schemaVersion);
  }
  await connection.execAsync(CONNECTION_PRAGMAS);
  for (let index = schemaVersion; index < MIGRATIONS.length; index += 1) {
    await runInTransaction(connection, async () => {
      await connection.execAsync(MIGRATIONS[index]);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
  return createDatabase(connection, options);
}
