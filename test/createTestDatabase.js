import { randomUUID } from "node:crypto";
import { openNodeDatabase } from "../dev/sqlite/openNodeDatabase";
import { initializeDatabase } from "../src/database/initializeDatabase";

/** Opens a migrated in-memory database. `getNow` replaces its clock. */
export async function createTestDatabase({
  getNow,
  connection,
  createId = randomUUID,
} = {}) {
  return initializeDatabase(connection ?? (await openNodeDatabase()), {
    createId,
    getNow,
  });
}
