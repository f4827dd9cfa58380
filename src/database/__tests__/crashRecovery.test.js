import { buildSync } from "esbuild";
import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { openNodeDatabase } from "../../../dev/sqlite/openNodeDatabase";
import { createTestDatabase } from "../../../test/createTestDatabase";
import { listRows } from "../../../test/fixtures";
import { searchNotes } from "../search/searchRepository";

const KILL_COUNT = 200;
const ROOT_DIRECTORY = path.join(__dirname, "../../..");

let directory;
let connection;
let database;
let confirmedSaves;

/** Kills the writer `delayMs` after its first save, and returns the saves that it confirmed. */
async function killWriter(writerPath, filePath, { seed, delayMs }) {
  const writer = spawn(process.execPath, [writerPath, filePath, seed], {
    env: {
      ...process.env,
      NODE_PATH: path.join(ROOT_DIRECTORY, "node_modules"),
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  let output = "";
  writer.stdout.on("data", (chunk) => (output += chunk));
  writer.stdout.once("data", () =>
    setTimeout(() => writer.kill("SIGKILL"), delayMs),
  );
  const [, signal] = await once(writer, "close");
  if (signal !== "SIGKILL")
    throw new Error("The writer exited before it was killed");
  return output.trim().split("\n");
}

beforeAll(async () => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), "lowtide-"));
  const [writerPath, filePath] = ["writer.js", "lowtide.db"].map((name) =>
    path.join(directory, name),
  );
  buildSync({
    entryPoints: [path.join(ROOT_DIRECTORY, "test/writeUntilKilled.js")],
    outfile: writerPath,
    bundle: true,
    platform: "node",
    external: ["better-sqlite3"],
  });
  confirmedSaves = [];
  for (let count = 0; count < KILL_COUNT; count += 1)
    confirmedSaves.push(
      ...(await killWriter(writerPath, filePath, {
        seed: String(count),
        delayMs: count % 23,
      })),
    );
  connection = await openNodeDatabase(filePath);
  database = await createTestDatabase({ connection });
}, 600000);

afterAll(async () => {
  await connection.closeAsync();
  fs.rmSync(directory, { recursive: true });
});

describe(`after ${KILL_COUNT} kills during writes`, () => {
  test("every confirmed save is present", async () => {
    const storedSaves = new Set(
      (await listRows(database, "notes")).map(
        ({ id, body }) => `${id} ${body}`,
      ),
    );

    expect(confirmedSaves.filter((save) => !storedSaves.has(save))).toEqual([]);
  });

  test("SQLite finds the file and its full-text indexes intact", async () => {
    expect(await connection.getAllAsync("PRAGMA integrity_check")).toEqual([
      { integrity_check: "ok" },
    ]);
  });

  test("search finds exactly the notes that are not deleted", async () => {
    const liveIds = (await listRows(database, "notes"))
      .filter((note) => note.deletedAt === null)
      .map((note) => note.id);

    const { results } = await database.read((transaction) =>
      searchNotes(transaction, {
        query: "word",
        sortOrder: "oldest",
        limit: 1e6,
      }),
    );

    expect(results.map((card) => card.id)).toEqual(liveIds);
  });

  test("an item is unlinked exactly when its note is deleted", async () => {
    const mismatches = await connection.getAllAsync(
      `SELECT items.id FROM items JOIN notes ON notes.id = coalesce(noteId, deletedNoteId)
       WHERE (noteId IS NULL) != (deletedAt IS NOT NULL)`,
    );

    expect(mismatches).toEqual([]);
  });
});
