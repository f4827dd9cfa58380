import { listUnfinishedTasks } from "../../../src/database/planner/plannerRepository";
import { getBodyError } from "../../../src/domain/note/noteRules";
import { createTestDatabase } from "../../../test/createTestDatabase";
import { generateNotes } from "../generateNotes";
import {
  insertGeneratedNotes,
  MAX_OPEN_TASK_COUNT,
} from "../insertGeneratedNotes";

const OPTIONS = { seed: 7, now: Date.UTC(2027, 0, 11) };

test("generates the same notes for the same seed", () => {
  expect(generateNotes(50, OPTIONS)).toEqual(generateNotes(50, OPTIONS));
});

test("generates only valid bodies", () => {
  const notes = generateNotes(2000, OPTIONS);

  expect(notes.filter((note) => getBodyError(note.body))).toEqual([]);
});

test("uses thousands of distinct words", () => {
  const notes = generateNotes(2000, OPTIONS);

  const words = new Set(notes.flatMap((note) => note.body.split(" ")));

  expect(words.size).toBeGreaterThan(5000);
});

test("inserts every note and a bounded number of open tasks", async () => {
  const database = await createTestDatabase();

  await insertGeneratedNotes(database, 1200, OPTIONS);

  const { noteCount } = await database.read((transaction) =>
    transaction.getFirst("SELECT count(*) AS noteCount FROM notes"),
  );
  const tasks = await database.read(listUnfinishedTasks);
  expect(noteCount).toBe(1200);
  expect(tasks.length).toBeGreaterThan(0);
  expect(tasks.length).toBeLessThanOrEqual(MAX_OPEN_TASK_COUNT);
});
