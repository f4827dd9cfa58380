import { randomUUID } from "expo-crypto";
import { initializeDatabase } from "../../src/database/initializeDatabase";
import { insertDemoData } from "./insertDemoData";
import { insertGeneratedNotes } from "./insertGeneratedNotes";

/** Fills an empty database. `seed` is "none", "demo" or a note count. */
export async function seedDatabase(connection, seed) {
  if (seed === "none") return;
  const database = await initializeDatabase(connection, {
    createId: randomUUID,
  });
  const existingNote = await database.read((transaction) =>
    transaction.getFirst("SELECT id FROM notes LIMIT 1"),
  );
  if (existingNote) return;
  if (seed === "demo") await database.write(insertDemoData);
  else await insertGeneratedNotes(database, Number(seed));
}
