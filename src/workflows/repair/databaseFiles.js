export const MAIN_FILE = "lowtide.db";
export const REBUILT_FILE = "lowtide-rebuilt.db";
export const JOURNAL_FILE = "lowtide-repair.db";

const SET_ASIDE_NAME = /^lowtide-damaged-(\d+)-/;

export async function hasFile(databaseFiles, name) {
  return (await databaseFiles.listNames()).includes(name);
}

/** Deletes a closed database. Its logs go first, so that no later file inherits them. */
export async function deleteDatabase(databaseFiles, name) {
  for (const suffix of ["-wal", "-shm", "-journal", ""]) {
    if (await hasFile(databaseFiles, name + suffix))
      await databaseFiles.deleteFile(name + suffix);
  }
}

export async function setDatabaseAside(databaseFiles, name) {
  await databaseFiles.renameFile(name, `lowtide-damaged-${Date.now()}-${name}`);
  await deleteDatabase(databaseFiles, name);
}

/** Replaces the main file with a finished rebuilt one. It can resume after a kill. */
export async function installRebuiltFile(databaseFiles) {
  if (!(await hasFile(databaseFiles, REBUILT_FILE))) return;
  if (await hasFile(databaseFiles, MAIN_FILE))
    await setDatabaseAside(databaseFiles, MAIN_FILE);
  await deleteDatabase(databaseFiles, MAIN_FILE);
  await databaseFiles.renameFile(REBUILT_FILE, MAIN_FILE);
}

/** Deletes the files that were set aside at or before the instant `cutoff`. */
export async function deleteSetAsideFiles(databaseFiles, cutoff) {
  for (const name of await databaseFiles.listNames()) {
    const match = SET_ASIDE_NAME.exec(name);
    if (match && Number(match[1]) <= cutoff)
      await databaseFiles.deleteFile(name);
  }
}
