import { openNodeDatabase } from "../dev/sqlite/openNodeDatabase";
import { initializeDatabase } from "../src/database/initializeDatabase";
import { createSeededId } from "./seededIds";

/** Opens a migrated in-memory database. `getNow` replaces its clock. */
export async function createTestDatabase({
  getNow,
  connection,
  createId = createSeededId,
} = {}) {
  return initializeDatabase(connection ?? (await openNodeDatabase()), {
    createId,
    getNow,
  });
}
