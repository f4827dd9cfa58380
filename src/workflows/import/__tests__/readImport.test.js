import { Buffer } from "node:buffer";
import fc from "fast-check";
import { createPickedFile } from "../../../../dev/fakeFileTransfer";
import { exportToMemory } from "../../../../test/backupFiles";
import { createTestDatabase } from "../../../../test/createTestDatabase";
import { listRows } from "../../../../test/fixtures";
import {
  createKeepNote,
  createZip,
  KEEP_CREATED_AT,
} from "../../../../test/importFiles";
import { BATCH_SIZE } from "../../../database/batches";
import {
  purgeNotes,
  softDeleteNote,
} from "../../../database/notes/deletedNoteRepository";
import {
  addNoteTag,
  createNote,
  updateNoteBody,
} from "../../../database/notes/noteRepository";
import { listSuggestionSources } from "../../../database/planner/taskSuggestionRepository";
import { ValidationError } from "../../../domain/ValidationError";
import { exportMarkdown } from "../../backup/exportBackup";
import { importBackup, previewImport } from "../importBackup";
import { readImport } from "../readImport";

const NOW = Date.UTC(2027, 0, 11, 15, 0, 30);
const DIRECTORY_SIGNATURE = "PK\x01\x02";

let database;

const createDatabase = () => createTestDatabase({ getNow: () => NOW });
const readFiles = (...files) =>
  readImport(files.map(createPickedFile), { now: NOW });
const createKeepFile = (fields) => ({
  name: "note.json",
  text: createKeepNote(fields),
});
const createZipFile = (...parameters) => ({
  name: "notes.zip",
  bytes: Buffer.from(createZip(...parameters)),
});

beforeEach(async () => {
  database = await createDatabase();
});

/** Imports `files`, asserts that the preview was exact, and resolves to the stored notes. */
async function importFiles(...files) {
  const source = await readFiles(...files);
  const preview = await previewImport(database, source);
  expect(await importBackup(database, source)).toEqual(preview);
  return listRows(database, "notes");
}

describe("Google Keep", () => {
  test.each([
    [{ title: "Shed", textContent: "Paint it" }, "Shed\nPaint it"],
    [
      { listContent: [{ text: "a", isChecked: true }, { text: "b\nc" }] },
      "- [x] a\n- [ ] b c",
    ],
    [{ annotations: [{ url: "https://example.com" }] }, "https://example.com"],
    [
      { attachments: [{ filePath: "a.jpg" }] },
      "Attachment in Google Keep: a.jpg",
    ],
    [
      { title: "a", labels: [{ name: "x".repeat(41) }] },
      `a\nLabels: ${"x".repeat(41)}`,
    ],
  ])("converts %j", async (fields, body) => {
    expect(await importFiles(createKeepFile(fields))).toMatchObject([{ body }]);
  });

  test("keeps the date, pin and labels, and tags an archived note", async () => {
    const file = createKeepFile({
      title: "a",
      isPinned: true,
      isArchived: true,
      labels: [{ name: "Day Trips" }],
    });

    expect(await importFiles(file)).toMatchObject([
      {
        createdAt: KEEP_CREATED_AT,
        pinnedAt: KEEP_CREATED_AT,
        tags: '["archived","day-trips"]',
      },
    ]);
  });

  test("counts the entries that it skips", async () => {
    const { overview } = await readFiles(
      createZipFile({
        "Notizen/Labels.txt": "Home",
        "Notizen/a.json": "{",
        "Notizen/b.json": createKeepNote({ title: "b", isTrashed: true }),
        "Notizen/c.json": createKeepNote({ title: "c" }),
        "__MACOSX/._c.json": "x",
      }),
    );

    expect(overview.recordCount).toBe(1);
    expect(overview.skippedCounts).toEqual({
      damaged: 1,
      trashed: 1,
      otherFile: 1,
    });
  });
});

test("a Simplenote zip gives its active notes, without their text copies", async () => {
  const note = {
    id: "1",
    content: "Soup\r\nLeeks",
    creationDate: "2020-01-02T03:04:05Z",
  };
  const json = JSON.stringify({
    activeNotes: [note],
    trashedNotes: [{ ...note, id: "2" }],
  });

  const notes = await importFiles(
    createZipFile({ "Soup.txt": "Soup", "source/notes.json": json }),
  );

  expect(notes).toMatchObject([
    { body: "Soup\nLeeks", createdAt: Date.parse(note.creationDate) },
  ]);
});

describe("text files", () => {
  test.each([
    ["買い物.txt", "\uFEFF牛乳\r\n卵\r\n", "買い物\n牛乳\n卵"],
    ["Tea.txt", "Teacher gifts", "Tea\nTeacher gifts"],
    ["🌊.txt", "Tides", "🌊\nTides"],
    ["Soup.MD", "# Soup\nLeeks", "# Soup\nLeeks"],
  ])("converts %s", async (name, text, body) => {
    expect(await importFiles({ name, text })).toMatchObject([{ body }]);
  });

  test.each(["a 🌊 tide\n", "a🌊", "a\u0301"])(
    "a long note of %j is split without loss",
    async (unit) => {
      const text = unit.repeat(15000);

      const notes = await importFiles({ name: "Long.txt", text });

      const parts = notes
        .sort((left, right) => right.createdAt - left.createdAt)
        .map(({ body }) => body);
      expect(parts.join("").replace(/\s/g, "")).toBe(
        `Long${text}`.replace(/\s/g, ""),
      );
    },
  );

  test("an undated note makes no suggestion", async () => {
    await importFiles({ name: "a.txt", text: "Call the vet tomorrow" });

    expect(await database.read(listSuggestionSources)).toEqual([]);
  });
});

test.each([
  ["an edit", (transaction, id) => updateNoteBody(transaction, id, "edited")],
  ["a soft deletion", softDeleteNote],
  [
    "a purge",
    async (transaction, id) => {
      await softDeleteNote(transaction, id);
      await purgeNotes(transaction, [id]);
    },
  ],
])("a second import does not undo %s", async (_description, changeNote) => {
  const file = createKeepFile({ title: "original" });
  const [{ id }] = await importFiles(file, file);
  await database.write((transaction) => changeNote(transaction, id));
  const expectedNotes = await listRows(database, "notes");

  expect(await importFiles(file)).toEqual(expectedNotes);
});

describe("the Markdown export", () => {
  const body =
    "Move\n- [x] boxes\n  - [ ] 2*tape\nThen\n\n- milk\n\n## Monday 1 May 2020, 10:00\n  C:\\_\n\nTags: none";

  function exportNote() {
    return database
      .write(async (transaction) => {
        const { id } = await createNote(transaction, { body });
        await addNoteTag(transaction, id, "home");
      })
      .then(() => exportToMemory(database, exportMarkdown));
  }

  test("restores the text and tags on another phone", async () => {
    const file = await exportNote();
    database = await createDatabase();

    expect(await importFiles(file)).toMatchObject([
      { body, tags: '["home"]', createdAt: NOW - 30000 },
    ]);
  });

  test("adds nothing on the phone that made it", async () => {
    expect(await importFiles(await exportNote())).toHaveLength(1);
  });
});

test("a cancelled import keeps its batches, and the next one adds the rest", async () => {
  const activeNotes = Array.from({ length: BATCH_SIZE + 10 }, (_, index) => ({
    content: `note ${index}`,
  }));
  const source = await readFiles({
    name: "notes.json",
    text: JSON.stringify({ activeNotes }),
  });
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };
  await expect(importBackup(database, source, options)).rejects.toThrow(
    "Aborted",
  );

  expect(await importBackup(database, source)).toEqual({
    unchanged: { note: BATCH_SIZE },
    add: { note: 10 },
  });
});

describe("a refused zip", () => {
  test.each([
    ["password", 8, 1],
    ["can’t open", 10, 14],
    ["damaged", 16, 0],
    ["up to 50 MB", 27, 0x7f],
  ])("is reported as %j", async (expectedMessage, fieldOffset, byte) => {
    const file = createZipFile({ "a.txt": "text" });
    file.bytes[file.bytes.indexOf(DIRECTORY_SIGNATURE) + fieldOffset] = byte;

    await expect(readFiles(file)).rejects.toThrow(expectedMessage);
  });

  test("is reported as truncated", async () => {
    const { name, bytes } = createZipFile({ "a.txt": "text" });

    await expect(
      readFiles({ name, bytes: bytes.subarray(0, -5) }),
    ).rejects.toThrow("cut short");
  });

  test("is reported as having no notes", async () => {
    await expect(readFiles(createZipFile({ "a.jpg": "x" }))).rejects.toThrow(
      "no notes",
    );
  });

  test("never fails without a message, whichever byte is damaged", async () => {
    const { name, bytes } = createZipFile(
      { "a.txt": "some text" },
      { mtime: NOW },
    );
    const property = fc.asyncProperty(
      fc.nat(bytes.length - 1),
      fc.nat(255),
      async (index, byte) => {
        const result = await readFiles({
          name,
          bytes: Buffer.from(bytes).fill(byte, index, index + 1),
        }).catch((error) => error);

        expect(
          result instanceof ValidationError || result.recordCount === 1,
        ).toBe(true);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
