import {
  exportJson,
  exportToMemory,
  importJson,
} from "../../../../test/backupFiles";
import { createTestDatabase } from "../../../../test/createTestDatabase";
import { listRows } from "../../../../test/fixtures";
import { saveDraft } from "../../../database/notes/draftRepository";
import { exportMarkdown } from "../exportBackup";

async function createDraftDevice(body) {
  const database = await createTestDatabase();
  await database.write((transaction) =>
    saveDraft(transaction, { body, source: "typed" }),
  );
  return database;
}

async function transferBackup(source, target) {
  await importJson(target, await exportJson(source));
  return (await listRows(target, "notes")).map((note) => note.body);
}

test.each([
  ["a short one", "dentist tomorrow"],
  ["one that is too long for a note", "🌊 tide ".repeat(4000)],
])("a draft is imported whole: %s", async (_description, body) => {
  const bodies = await transferBackup(
    await createDraftDevice(body),
    await createTestDatabase(),
  );

  expect(bodies.join("")).toBe(body);
});

test("a draft is imported once from two backups", async () => {
  const source = await createDraftDevice("dentist tomorrow");
  const target = await createTestDatabase();
  await transferBackup(source, target);

  expect(await transferBackup(source, target)).toEqual(["dentist tomorrow"]);
});

test("a draft is in the Markdown file", async () => {
  const { text } = await exportToMemory(
    await createDraftDevice("dentist tomorrow"),
    exportMarkdown,
  );

  expect(text).toContain("dentist tomorrow");
});
