import { getFakeState } from "./fakeStates";
import { seedDatabase } from "./sampleData/seedDatabase";
import { simulateFullDisk } from "./sqlite/simulateFullDisk";

/** Applies the `seed` and `database` fake states to a real SQLite database. */
export function createDevDatabaseOpener(openRealDatabase) {
  // One connection serves every restart from the dev menu, because a browser
  // allows only one handle on the database file.
  let connection;

  return async function openDatabase() {
    if (getFakeState("database") === "unopenable") {
      throw new Error("unable to open database file");
    }
    connection ??= await openRealDatabase();
    await seedDatabase(connection, getFakeState("seed"));

    const isDiskFull = () => getFakeState("database") === "full";
    return {
      ...simulateFullDisk(connection, isDiskFull),
      closeAsync: async () => {},
    };
  };
}
