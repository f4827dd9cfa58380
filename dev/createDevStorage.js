import { MAIN_FILE } from "../src/workflows/repair/databaseFiles";
import { getFakeState, setFakeState } from "./fakeStates";
import { seedDatabase } from "./sampleData/seedDatabase";
import { simulateFullDisk } from "./sqlite/simulateFullDisk";

const SLOW_REPAIR_DELAY_MS = 20000;

/** While the state is "damaged", SQLite's error replaces each read of a note or a draft. */
function simulateDamage(connection) {
  const wrapMethod = (method) => async (sql, parameters) => {
    if (getFakeState("database") === "damaged" && /\b(notes|draft)\b/.test(sql))
      throw new Error("database disk image is malformed");
    return connection[method](sql, parameters);
  };
  return {
    ...connection,
    getAllAsync: wrapMethod("getAllAsync"),
    getFirstAsync: wrapMethod("getFirstAsync"),
  };
}

/** Applies the `seed`, `database` and `repair` fake states to real SQLite storage. */
export function createDevStorage({ openDatabase, databaseFiles }) {
  // A restart from the dev menu reuses the open connections, because a browser
  // allows only one handle on a database file.
  const connectionsByName = new Map();

  async function openDevDatabase(name) {
    if (getFakeState("database") === "unopenable") {
      throw new Error("unable to open database file");
    }
    const connection =
      connectionsByName.get(name) ?? (await openDatabase(name));
    connectionsByName.set(name, connection);
    if (name === MAIN_FILE)
      await seedDatabase(connection, getFakeState("seed"));

    const isDiskFull = () => getFakeState("database") === "full";
    const devConnection = {
      ...simulateFullDisk(connection, isDiskFull),
      closeAsync() {
        connectionsByName.delete(name);
        return connection.closeAsync();
      },
    };
    return name === MAIN_FILE ? simulateDamage(devConnection) : devConnection;
  }

  async function renameFile(name, newName) {
    await databaseFiles.renameFile(name, newName);
    if (newName === MAIN_FILE) setFakeState("database", "ok");
  }

  async function openReader(name) {
    const state = getFakeState("repair");
    if (state === "full") throw new Error("database or disk is full");
    if (state === "failing") throw new Error("disk I/O error");
    if (state === "slow")
      await new Promise((resolve) => setTimeout(resolve, SLOW_REPAIR_DELAY_MS));
    return databaseFiles.openReader(name);
  }

  return {
    openDatabase: openDevDatabase,
    databaseFiles: { ...databaseFiles, openReader, renameFile },
  };
}
