import { EVENT } from "../../database/events";
import { initializeDatabase } from "../../database/initializeDatabase";
import { getDraft } from "../../database/notes/draftRepository";
import { getRetentionCutoff } from "../../database/retention";
import { getSettings } from "../../database/settingsRepository";
import { refreshClock } from "../../stores/clockStore";
import { EMPTY_DRAFT, useDraftStore } from "../../stores/draftStore";
import { useSettingsStore } from "../../stores/settingsStore";
import {
  deleteSetAsideFiles,
  MAIN_FILE,
} from "../../workflows/repair/databaseFiles";
import {
  resumeRepair,
  transferJournal,
} from "../../workflows/repair/journalFile";

/** Applies the display settings, if they are readable, for a screen without a database. */
function loadSettingsIfReadable(connection) {
  const getFirst = (sql) => connection.getFirstAsync(sql, []);
  return getSettings({ getFirst }).then(useSettingsStore.setState, () => {});
}

/** A set-aside file holds plain text, so it must not outlive a permanent deletion. */
function scheduleSetAsideDeletion(databaseFiles, database) {
  // A deletion that fails is tried again at the next launch or erasure.
  const deleteFiles = (cutoff) =>
    deleteSetAsideFiles(databaseFiles, cutoff).catch(() => {});
  database.read(getRetentionCutoff).then(deleteFiles, () => {});
  database.subscribe([EVENT.erasures], () => deleteFiles(Infinity));
}

/**
 * Opens the database and loads the state that the first frame depends on. Resolves
 * to `{ database }`, or to `{ report }` if the user has yet to see a repair's result.
 */
export async function loadDatabase(storage, { isReportSeen }) {
  const journalContent = await resumeRepair(storage);
  const connection = await storage.openDatabase(MAIN_FILE);
  if (journalContent?.report && !isReportSeen) {
    await loadSettingsIfReadable(connection);
    await connection.closeAsync();
    return { report: journalContent.report };
  }
  try {
    const database = await initializeDatabase(connection, storage);
    if (journalContent)
      await transferJournal(storage, database, journalContent);
    useSettingsStore.setState(await database.read(getSettings));
    const { body, source, acceptedOffer, isChecklist } =
      (await database.read(getDraft)) ?? EMPTY_DRAFT;
    useDraftStore.setState({ body, source, acceptedOffer, isChecklist });
    refreshClock();
    scheduleSetAsideDeletion(storage.databaseFiles, database);
    return { database };
  } catch (error) {
    await loadSettingsIfReadable(connection);
    await connection.closeAsync();
    throw error;
  }
}
