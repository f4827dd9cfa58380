import { randomUUID } from "expo-crypto";
import { initializeDatabase } from "../../src/database/initializeDatabase";
import { connectFakeCalendar } from "../fakeCalendar";
import { getFakeState } from "../fakeStates";
import { insertDemoData } from "./insertDemoData";
import { insertGeneratedNotes } from "./insertGeneratedNotes";

/** Fills an empty database. `seed` is "none", "demo" or a note count. */
export async function seedDatabase(connection, seed) {
  const database = await initializeDatabase(connection, {
    createId: randomUUID,
  });
  const existingNote = await database.read((transaction) =>
    transaction.getFirst("SELECT id FROM notes LIMIT 1"),
  );
  if (existingNote) return;
  // Access can only be revoked from a calendar that was connected.
  const calendarState = getFakeState("calendar");
  if (
    calendarState === "revoked" ||
    (seed === "demo" && calendarState !== "denied")
  )
    await database.write(connectFakeCalendar);
  if (seed === "demo") await database.write(insertDemoData);
  else if (seed !== "none") await insertGeneratedNotes(database, Number(seed));
}
