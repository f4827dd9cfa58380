import {
  assertImportableSize,
  isBackupFile,
} from "../../domain/backup/backupFile";
import { createCanvasRecords } from "../../domain/import/canvasRecords";
import { readSourceNotes } from "../../domain/import/entryNotes";
import { createNoNotesError } from "../../domain/import/importErrors";
import {
  countSourceCanvas,
  countSourceNote,
  createOverview,
} from "../../domain/import/importOverview";
import { createNoteRecords } from "../../domain/import/noteRecords";
import { JSON_CANVAS_SOURCE } from "../../domain/import/sources/jsonCanvasSource";
import { isZipArchive, openZipArchive } from "../../domain/import/zipArchive";
import { createYielder } from "../../utils/createYielder";
import { readBackup } from "./readBackup";

// `readSourceNotes` visits each entry twice.
const PASS_COUNT = 2;

const isCanvas = (note) => note?.source === JSON_CANVAS_SOURCE;

async function openFile(file) {
  if (file.size !== null && !/\.zip$/i.test(file.name))
    assertImportableSize(file.size);
  return { ...file, reader: await file.openReader() };
}

/** Returns one `{ entryCount, readEntries }` for each zip, and one for all other files. */
function groupEntries(files) {
  const zipFiles = files.filter(({ reader }) => isZipArchive(reader));
  const entries = files
    .filter((file) => !zipFiles.includes(file))
    .map(({ name, modifiedAt, reader }) => ({
      path: name,
      size: reader.size,
      modifiedAt,
      readBytes: () => reader.readBytes(0, reader.size),
    }));
  return [
    ...zipFiles.map(({ reader }) => openZipArchive(reader)),
    { entryCount: entries.length, readEntries: () => entries },
  ];
}

async function readNotes(groups, { now, onProgress, signal }) {
  function* readAllNotes() {
    for (const { readEntries } of groups) yield* readSourceNotes(readEntries);
  }
  function createRecords(note) {
    if (!note || note.skipCode) return [];
    return isCanvas(note)
      ? createCanvasRecords(note, now)
      : createNoteRecords(note, now);
  }

  const overview = createOverview();
  const entryCount = groups.reduce((sum, group) => sum + group.entryCount, 0);
  const yieldIfDue = createYielder();
  let visitedCount = 0;
  for (const note of readAllNotes()) {
    if (signal?.aborted) throw new Error("Reading the notes was aborted");
    if (isCanvas(note)) countSourceCanvas(overview, note);
    else if (note) countSourceNote(overview, note, createRecords(note));
    else visitedCount += 1;
    onProgress?.(visitedCount / (PASS_COUNT * entryCount));
    await yieldIfDue();
  }
  if (overview.recordCount === 0)
    throw createNoNotesError(overview.skippedCounts);

  function* readBatches(batchSize) {
    const pending = [];
    for (const note of readAllNotes()) {
      for (const record of createRecords(note)) pending.push(record);
      while (pending.length >= batchSize) yield pending.splice(0, batchSize);
    }
    if (pending.length > 0) yield pending;
  }

  return {
    isAddOnly: true,
    overview,
    recordCount: overview.recordCount,
    readBatches,
  };
}

/**
 * Decides what the picked `files` are, and resolves to the record stream for
 * `previewImport` and `importBackup`. Unless it is a backup, it has an `overview`.
 * `options` is `{ now, onProgress(fraction), signal }`. Rejects with a
 * ValidationError that names the cause, or once `signal` is aborted.
 */
export async function readImport(files, options) {
  const openedFiles = [];
  for (const file of files) {
    if (options.signal?.aborted)
      throw new Error("Opening the files was aborted");
    openedFiles.push(await openFile(file));
  }
  const [{ reader }] = openedFiles;
  if (files.length === 1 && isBackupFile(reader))
    return readBackup(
      { size: reader.size, openReader: async () => reader },
      options,
    );
  return readNotes(groupEntries(openedFiles), options);
}
