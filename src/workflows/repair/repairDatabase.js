import { ENTITIES, NOTE } from "../../database/entities";
import { initializeDatabase } from "../../database/initializeDatabase";
import { createNote } from "../../database/notes/noteRepository";
import { copyReadableRows } from "../../database/repair/copyReadableRows";
import {
  countRecoveredRows,
  deleteUnparsableRows,
  resetSyncProgress,
} from "../../database/repair/repairedRecords";
import { readJournal, saveReport } from "../../database/repair/repairJournal";
import { startMissingRetentions } from "../../database/retention";
import {
  finishReindex,
  requestReindex,
} from "../../database/search/reindexing";
import { getBodyError } from "../../domain/note/noteRules";
import {
  deleteDatabase,
  hasFile,
  installRebuiltFile,
  MAIN_FILE,
  REBUILT_FILE,
} from "./databaseFiles";

/**
 * Closing a database checkpoints and deletes its write-ahead log, so a remaining log
 * means that the checkpoint failed.
 */
async function assertCheckpointed(databaseFiles, name) {
  if (await hasFile(databaseFiles, `${name}-wal`))
    throw new Error(`${name}-wal was not checkpointed: disk is full`);
}

async function checkpointMainFile({ openDatabase, databaseFiles }) {
  const connection = await openDatabase(MAIN_FILE);
  // A read opens the log, even if it then rejects because of the damage.
  await connection.getFirstAsync("PRAGMA user_version", []).catch(() => {});
  await connection.closeAsync();
  await assertCheckpointed(databaseFiles, MAIN_FILE);
}

async function copyMainFile(databaseFiles, connection) {
  const file = await databaseFiles.openReader(MAIN_FILE);
  try {
    return await copyReadableRows(file, connection);
  } finally {
    file.close();
  }
}

/** Each fragment gets a new id, so that it cannot overwrite the whole note in the cloud. */
async function saveFragments(transaction, fragments) {
  const validFragments = fragments.filter(({ body }) => !getBodyError(body));
  for (const { body, createdAt } of validFragments)
    await createNote(transaction, { body, createdAt });
  return validFragments.length;
}

async function buildDatabase({ databaseFiles, createId }, connection) {
  const { expectedCounts, copiedTables, fragments } = await copyMainFile(
    databaseFiles,
    connection,
  );
  const database = await initializeDatabase(connection, { createId });
  for (const entity of ENTITIES) {
    const rows = await database.write((transaction) =>
      deleteUnparsableRows(transaction, entity),
    );
    if (entity === NOTE)
      fragments.push(...rows.filter((row) => !row.deletedAt));
  }
  await database.write(resetSyncProgress);
  await database.write(startMissingRetentions);
  await database.write(requestReindex);
  await finishReindex(database);
  return database.write(async (transaction) => ({
    counts: await countRecoveredRows(transaction, expectedCounts),
    fragmentCount: await saveFragments(transaction, fragments),
    areSettingsLost: !copiedTables.has("settings"),
  }));
}

async function buildRebuiltFile(storage) {
  const { openDatabase, databaseFiles } = storage;
  await deleteDatabase(databaseFiles, REBUILT_FILE);
  await checkpointMainFile(storage);
  const connection = await openDatabase(REBUILT_FILE);
  try {
    const report = await buildDatabase(storage, connection).finally(() =>
      connection.closeAsync(),
    );
    await assertCheckpointed(databaseFiles, REBUILT_FILE);
    return report;
  } catch (error) {
    await deleteDatabase(databaseFiles, REBUILT_FILE);
    throw error;
  }
}

/**
 * Replaces the closed main database with a copy of its readable rows, and resolves to
 * the report. Storing the report in `journal` is the commit point: before it the main
 * file is untouched, and after it the next call or launch finishes the replacement.
 * `storage` is `{ openDatabase, databaseFiles, createId }`.
 */
export async function repairDatabase(storage, journal) {
  let { report } = await journal.read(readJournal);
  if (!report) {
    report = await buildRebuiltFile(storage);
    await journal.write((transaction) => saveReport(transaction, report));
  }
  await installRebuiltFile(storage.databaseFiles);
  return report;
}
