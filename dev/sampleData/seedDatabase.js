import { randomUUID } from "expo-crypto";
import { initializeDatabase } from "../../src/database/initializeDatabase";
import { createItem } from "../../src/database/items/itemRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { updateSettings } from "../../src/database/settingsRepository";
import { connectFakeCalendar } from "../fakeCalendar";
import { getFakeState } from "../fakeStates";
import { insertGridCanvas } from "./insertCanvases";
import { insertDemoData } from "./insertDemoData";
import { insertExtremeData } from "./insertExtremeData";
import { insertGeneratedNotes } from "./insertGeneratedNotes";
import { insertUndatedTasks } from "./insertPlannerLoad";

// Extra data for benchmarks and screenshots, by the `load` fake state.
const LOADS = {
  tasks: (transaction) => insertUndatedTasks(transaction, 2004),
  smallCanvas: (transaction) => insertGridCanvas(transaction, 20),
  largeCanvas: (transaction) => insertGridCanvas(transaction, 500),
  extremes: insertExtremeData,
  async conflict(transaction) {
    const note = await createNote(transaction, { body: "Pack socks" });
    const task = await createItem(transaction, {
      kind: "task",
      title: "Book the train",
    });
    const sourceIdsByBody = {
      "Pack passport": note.id,
      "Book the night train": task.id,
      "Ask about the ferry": transaction.createId(),
    };
    for (const [body, conflictOfId] of Object.entries(sourceIdsByBody))
      await createNote(transaction, { body, conflictOfId });
  },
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
