import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { initializeDatabase } from "../../database/initializeDatabase";
import { getDraft } from "../../database/notes/draftRepository";
import { getSettings } from "../../database/settingsRepository";
import { refreshClock } from "../../stores/clockStore";
import { EMPTY_DRAFT, useDraftStore } from "../../stores/draftStore";
import { useSettingsStore } from "../../stores/settingsStore";

async function loadDatabase(openDatabase) {
  const connection = await openDatabase();
  try {
    const database = await initializeDatabase(connection, {
      createId: randomUUID,
    });
    const { body, source } = (await database.read(getDraft)) ?? EMPTY_DRAFT;
    useDraftStore.setState({ body, source });
    useSettingsStore.setState(await database.read(getSettings));
    refreshClock();
    return database;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

/** Opens the database and loads the state that the first frame depends on. */
export function useStartup(openDatabase) {
  const [result, setResult] = useState({ database: null, error: null });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    loadDatabase(openDatabase).then(
      (database) => setResult({ database, error: null }),
      (error) => setResult({ database: null, error }),
    );
  }, [openDatabase, attemptCount]);

  return { ...result, retry: () => setAttemptCount(attemptCount + 1) };
}
