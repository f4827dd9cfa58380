import { isDamageError } from "../../database/repair/isDamageError";
import {
  applyJournal,
  initializeJournal,
  readJournal,
} from "../../database/repair/repairJournal";
import {
  deleteDatabase,
  hasFile,
  installRebuiltFile,
  JOURNAL_FILE,
  MAIN_FILE,
  REBUILT_FILE,
  setDatabaseAside,
} from "./databaseFiles";

/** Opens or creates the journal. A damaged one is set aside, so that it blocks nothing. */
export async function openJournal(storage) {
  const connection = await storage.openDatabase(JOURNAL_FILE);
  try {
    const journal = await initializeJournal(connection, storage);
    await journal.read(readJournal);
    return journal;
  } catch (error) {
    await connection.closeAsync();
    if (!isDamageError(error)) throw error;
    await setDatabaseAside(storage.databaseFiles, JOURNAL_FILE);
    return openJournal(storage);
  }
}

async function readJournalFile(storage) {
  if (!(await hasFile(storage.databaseFiles, JOURNAL_FILE))) return null;
  const journal = await openJournal(storage);
  return journal.read(readJournal).finally(journal.close);
}

/**
 * Finishes a committed repair or discards an uncommitted one. Call it before opening
 * the main database. Resolves to the `readJournal` result, or null without a journal.
 */
export async function resumeRepair(storage) {
  const { databaseFiles } = storage;
  const fileNames = await databaseFiles.listNames();
  if (!fileNames.includes(JOURNAL_FILE) && !fileNames.includes(REBUILT_FILE))
    return null;
  const content = await readJournalFile(storage);
  if (content?.report || !(await hasFile(databaseFiles, MAIN_FILE)))
    await installRebuiltFile(databaseFiles);
  else if (await hasFile(databaseFiles, REBUILT_FILE))
    await deleteDatabase(databaseFiles, REBUILT_FILE);
  return content;
}

/** Moves the closed journal's `content` into `database`. */
export async function transferJournal(storage, database, content) {
  await database.write((transaction) => applyJournal(transaction, content));
  await deleteDatabase(storage.databaseFiles, JOURNAL_FILE);
}
