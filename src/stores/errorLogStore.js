import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { addErrorEntry } from "../domain/errorLog/errorEntries";
import { ValidationError } from "../domain/ValidationError";

/** Kept outside the database, so that it can log the database's failures. */
export const useErrorLogStore = create(
  persist(() => ({ entries: [] }), {
    name: "errorLog",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

async function updateEntries(getNextEntries) {
  try {
    if (!useErrorLogStore.persist.hasHydrated())
      await useErrorLogStore.persist.rehydrate();
    await useErrorLogStore.setState(({ entries }) => ({
      entries: getNextEntries(entries),
    }));
  } catch {
    // On a full disk the entries stay in memory, and the next update stores them.
  }
}

/** Logs an unexpected `error`. `step` is a constant that names what was running. */
export function logError(step, error) {
  if (error instanceof ValidationError) return;
  updateEntries((entries) =>
    addErrorEntry(entries, { step, error, now: Date.now() }),
  );
}

export function clearErrorLog() {
  updateEntries(() => []);
}
