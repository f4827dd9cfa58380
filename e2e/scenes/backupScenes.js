import fs from "node:fs/promises";
import { openSettingsRow, tapButton } from "./steps";

const EXPORTED_AT = Date.UTC(2027, 0, 4, 18);

const openBackup = (page) => openSettingsRow(page, "Export and import");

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

async function chooseFile(page, text) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tapButton(page, /^Import a backup/),
  ]);
  await chooser.setFiles({
    name: "lowtide-backup.json",
    mimeType: "application/json",
    buffer: Buffer.from(text),
  });
}

async function downloadBackup(page) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tapButton(page, /^Export a backup/),
  ]);
  const text = await fs.readFile(await download.path(), "utf8");
  await page.getByText("Backup exported").waitFor({ state: "hidden" });
  return text;
}

/** Chooses the phone's own backup, with new, changed and invalid records mixed in. */
async function previewMixedBackup(page) {
  await openBackup(page);
  const { records } = JSON.parse(await downloadBackup(page));
  for (const record of records) {
    if (record.data.kind === "event") record.updatedAt += 1;
    if (record.type === "note") record.data.deletedAt = null;
  }
  await chooseFile(
    page,
    serializeBackup([...records, ...createNoteRecords(128), { type: "note" }]),
  );
  await page.getByText("Will add").waitFor();
}

function defineRefusalScene(name, text, expectedMessage) {
  return {
    name,
    async prepare(page) {
      await openBackup(page);
      await chooseFile(page, text);
      await page.getByText(expectedMessage).first().waitFor();
    },
  };
}

async function startImport(page, noteCount) {
  await openBackup(page);
  await chooseFile(page, serializeBackup(createNoteRecords(noteCount)));
  await tapButton(page, "Import");
}

export const BACKUP_SCENES = [
  { name: "backup", prepare: openBackup },
  {
    name: "backup-nothing-to-export",
    fakeStates: { seed: "none" },
    async prepare(page) {
      await openBackup(page);
      await tapButton(page, /^Export a backup/);
      await page.getByText("nothing to back up").first().waitFor();
    },
  },
  { name: "backup-preview", prepare: previewMixedBackup },
  {
    name: "backup-importing",
    isAnimated: true,
    async prepare(page) {
      await startImport(page, 2000);
      await page.getByText(/^[1-9]\d%$/).waitFor();
    },
  },
  {
    name: "backup-imported",
    async prepare(page) {
      await previewMixedBackup(page);
      await tapButton(page, "Import");
      await page.getByText("Backup imported.").waitFor();
    },
  },
  {
    name: "backup-nothing-new",
    async prepare(page) {
      await openBackup(page);
      await chooseFile(page, await downloadBackup(page));
      await page.getByText("Nothing new.").waitFor();
    },
  },
  {
    name: "backup-full-disk",
    fakeStates: { database: "full" },
    async prepare(page) {
      await startImport(page, 12);
      await page.getByText("The import stopped").first().waitFor();
    },
  },
  defineRefusalScene("backup-wrong-file", "Milk, eggs", "isn’t a Lowtide"),
  defineRefusalScene(
    "backup-truncated",
    serializeBackup(createNoteRecords(2)).slice(0, -20),
    "cut short",
  ),
  defineRefusalScene("backup-too-new", serializeBackup([], 2), "newer version"),
];
