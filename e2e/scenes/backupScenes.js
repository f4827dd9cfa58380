import fs from "node:fs/promises";
import { createKeepNote, createZip } from "../../test/importFiles";
import { prependStep } from "./prependStep";
import { tapButton, tapButtons, waitForText } from "./steps";

const EXPORTED_AT = Date.UTC(2027, 0, 4, 18);

const openBackup = (page) => tapButtons(page, "Settings", "Export and import");

function createNoteRecord(index) {
  const createdAt = EXPORTED_AT - index * 60000;
  return {
    type: "note",
    id: `imported-${index}`,
    updatedAt: createdAt,
    deleted: false,
    data: {
      createdAt,
      body: `Imported note ${index}`,
      source: "typed",
      tags: [],
      deletedAt: null,
      conflictOfId: null,
      fieldVersions: { body: [["old-phone", createdAt]] },
    },
  };
}

const createNoteRecords = (length) =>
  Array.from({ length }, (_, index) => createNoteRecord(index));

function serializeBackup(records, version = 1) {
  const format = "lowtide-backup";
  return JSON.stringify({ format, version, exportedAt: EXPORTED_AT, records });
}

async function chooseFile(page, content, name = "lowtide-backup.json") {
  await tapButton(page, /^Import notes or a backup/);
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tapButton(page, "Choose a file"),
  ]);
  await chooser.setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
}

async function downloadBackup(page) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tapButton(page, /^Export a backup/),
  ]);
  const text = await fs.readFile(await download.path(), "utf8");
  await waitForText(page, "check that it arrived");
  return text;
}

/** Chooses the phone's own backup, with new, changed and invalid records mixed in. */
async function previewMixedBackup(page) {
  const { records } = JSON.parse(await downloadBackup(page));
  for (const record of records) {
    if (record.data.kind === "event") record.updatedAt += 1;
    if (record.type === "note") record.data.deletedAt = null;
  }
  await chooseFile(
    page,
    serializeBackup([...records, ...createNoteRecords(128), { type: "note" }]),
  );
  await waitForText(page, "Will add");
}

function createRefusalScene(name, content, expectedMessage) {
  return {
    name,
    async prepare(page) {
      await chooseFile(page, content);
      await waitForText(page, expectedMessage);
    },
  };
}

async function startImport(page, noteCount) {
  await chooseFile(page, serializeBackup(createNoteRecords(noteCount)));
  await tapButton(page, "Import");
}

async function previewKeepArchive(page) {
  const notes = [
    { listContent: [{ text: "Books", isChecked: true }], isPinned: true },
    { labels: [{ name: "Home" }, { name: "Garden" }] },
    { attachments: [{ filePath: "shed.jpg" }] },
    { isTrashed: true },
    { createdTimestampUsec: EXPORTED_AT * 1000 },
  ];
  const entries = notes.map((fields, index) => [
    `Keep/${index}.json`,
    createKeepNote({ title: `Note ${index}`, ...fields }),
  ]);
  await chooseFile(page, createZip(Object.fromEntries(entries)), "takeout.zip");
  await waitForText(page, "notes from Google Keep");
}

async function previewJsonCanvas(page) {
  const nodes = [
    { id: "a", type: "text", text: "Move to the coast", x: 0, y: 0 },
    { id: "b", type: "link", url: "https://example.com/flats", x: 0, y: 300 },
    { id: "c", type: "file", file: "Budget.md", x: 400, y: 300 },
  ];
  const edges = [
    { fromNode: "a", toNode: "b", label: "start here" },
    { fromNode: "c", toNode: "a", label: "questions" },
    { fromNode: "c", toNode: "missing" },
  ];
  await chooseFile(page, JSON.stringify({ nodes, edges }), "Moving.canvas");
  await waitForText(page, "1 canvas from JSON Canvas");
}

export const BACKUP_SCENES = prependStep(openBackup, [
  { name: "backup" },
  {
    name: "backup-nothing-to-export",
    fakeStates: { seed: "none" },
    async prepare(page) {
      await tapButton(page, /^Export a backup/);
      await waitForText(page, "nothing to back up");
    },
  },
  { name: "backup-shared", prepare: downloadBackup },
  {
    name: "import-start",
    prepare: (page) => tapButton(page, /^Import notes or a backup/),
  },
  { name: "import-keep-preview", prepare: previewKeepArchive },
  { name: "import-canvas-preview", prepare: previewJsonCanvas },
  { name: "backup-preview", prepare: previewMixedBackup },
  {
    name: "backup-importing",
    isAnimated: true,
    async prepare(page) {
      await startImport(page, 2000);
      await waitForText(page, /^[1-9]\d%$/);
    },
  },
  {
    name: "backup-imported",
    async prepare(page) {
      await previewMixedBackup(page);
      await tapButton(page, "Import");
      await waitForText(page, "Backup imported.");
    },
  },
  {
    name: "backup-nothing-new",
    async prepare(page) {
      await chooseFile(page, await downloadBackup(page));
      await waitForText(page, "Nothing new.");
    },
  },
  {
    name: "backup-full-disk",
    fakeStates: { database: "full" },
    async prepare(page) {
      await startImport(page, 12);
      await waitForText(page, "The import stopped");
    },
  },
  createRefusalScene("backup-wrong-file", "{}", "found no notes"),
  createRefusalScene(
    "backup-truncated",
    serializeBackup(createNoteRecords(2)).slice(0, -20),
    "cut short",
  ),
  createRefusalScene(
    "backup-wrong-encoding",
    Buffer.from(serializeBackup(["Café"]), "latin1"),
    "isn’t UTF-8",
  ),
  createRefusalScene("backup-too-new", serializeBackup([], 3), "newer version"),
]);
