import { randomUUID } from "expo-crypto";
import { initializeDatabase } from "../../src/database/initializeDatabase";
import { updateSettings } from "../../src/database/settingsRepository";
import { connectFakeCalendar } from "../fakeCalendar";
import { getFakeState } from "../fakeStates";
import { insertGridCanvas } from "./insertCanvases";
import { insertConflictCopies } from "./insertConflictCopies";
import { insertDemoData } from "./insertDemoData";
import { insertExtremeData } from "./insertExtremeData";
import { insertGeneratedNotes } from "./insertGeneratedNotes";
import { insertUndatedTasks } from "./insertPlannerLoad";

// Extra data for benchmarks and screenshots, by the `load` fake state.
const LOADS = {
  tasks: (transaction) => insertUndatedTasks(transaction, 2004),
  smallCanvas: (transaction) => insertGridCanvas(transaction, 20),
  largeCanvas: (transaction) => insertGridCanvas(transaction, 500),
  hugeCanvas: (transaction) => insertGridCanvas(transaction, 3000),
  extremes: insertExtremeData,
  conflict: insertConflictCopies,
};

const DISPLAY_SETTINGS = {
  standard: {},
  largeContrast: { textSize: "xlarge", highContrast: true },
  lowStimulation: { lowStimulation: true },
};

/** Fills an empty database. `seed` is "none", "demo" or a note count. */
export async function seedDatabase(connection, seed) {
  const database = await initializeDatabase(connection, {
    createId: randomUUID,
  });
  const existingRecord = await database.read((transaction) =>
    transaction.getFirst(
      "SELECT id FROM notes UNION ALL SELECT id FROM items UNION ALL SELECT id FROM canvases LIMIT 1",
    ),
  );
  if (existingRecord) return;
  await database.write((transaction) =>
    updateSettings(transaction, DISPLAY_SETTINGS[getFakeState("display")]),
  );
  // Access can only be revoked from a calendar that was connected.
  const calendarState = getFakeState("calendar");
  if (
    calendarState === "revoked" ||
    (seed === "demo" && calendarState !== "denied")
  )
    await database.write(connectFakeCalendar);
  if (seed === "demo") await database.write(insertDemoData);
  else if (seed !== "none") await insertGeneratedNotes(database, Number(seed));
  const insertLoad = LOADS[getFakeState("load")];
  if (insertLoad) await database.write(insertLoad);
}
