import { ENTITIES, NOTE } from "../../database/entities";
import { listExportPage } from "../../database/exportPage";
import {
  getDraft,
  getUnusedDraftId,
} from "../../database/notes/draftRepository";
import { countRows } from "../../database/records";
import { toSyncRecord } from "../../database/sync/syncRecords";
import { createBackupFormat } from "../../domain/backup/backupFile";
import { convertDraftToNotes } from "../../domain/backup/draftNotes";
import { createMarkdownFormat } from "../../domain/backup/markdownFile";
import { createYielder } from "../../utils/createYielder";
import { writeExportFile } from "./writeExportFile";

// Exports only read the database, so they work when it cannot be written.
// Both take `{ draft, onProgress(fraction), signal }`, resolve to a written
// file of `fileTransfer` or to null when there is nothing to export, and
// reject once `signal` is aborted. `draft` is the content of the Capture field,
// which on a full disk is newer than the stored draft.

function readPage(database, entity, afterSortKey) {
  return database.read((transaction) =>
    listExportPage(transaction, entity, afterSortKey),
  );
}

const readTime = (database) => database.read((transaction) => transaction.now);

function readDraftNotes(database, draft) {
  return database.read(async (transaction) =>
    convertDraftToNotes(
      draft ?? (await getDraft(transaction)),
      await getUnusedDraftId(transaction),
      transaction.now,
    ),
  );
}

/** Calls `visitPage(entity, rows)` for each page of `entities`, oldest first, and then for the unsaved draft. */
async function visitPages(database, entities, options, visitPage) {
  const totalCount = await database.read((transaction) =>
    countRows(
      transaction,
      entities.map((entity) => entity.table),
    ),
  );
  const yieldIfDue = createYielder();
  let visitedCount = 0;
  for (const entity of entities) {
    let rows = await readPage(database, entity, Number.MIN_SAFE_INTEGER);
    while (rows.length > 0) {
      visitPage(entity, rows);
      visitedCount += rows.length;
      options.onProgress?.(Math.min(1, visitedCount / totalCount));
      await yieldIfDue();
      if (options.signal?.aborted) throw new Error("Export was aborted");
      rows = await readPage(database, entity, rows.at(-1).sortKey);
    }
  }
  const draftNotes = await readDraftNotes(database, options.draft);
  if (draftNotes.length > 0) visitPage(NOTE, draftNotes);
}

/** Exports every live and soft-deleted record as JSON. */
export async function exportBackup(database, fileTransfer, options = {}) {
  const format = createBackupFormat(await readTime(database));
  return writeExportFile(fileTransfer, format, (writeEntries) =>
    visitPages(database, ENTITIES, options, (entity, rows) =>
      writeEntries(rows.map((row) => toSyncRecord(entity, row))),
    ),
  );
}

/** Exports the live notes as Markdown. */
export async function exportMarkdown(database, fileTransfer, options = {}) {
  const format = createMarkdownFormat(await readTime(database));
  return writeExportFile(fileTransfer, format, (writeEntries) =>
    visitPages(database, [NOTE], options, (_entity, rows) =>
      writeEntries(rows.filter((note) => note.deletedAt === null)),
    ),
  );
}
