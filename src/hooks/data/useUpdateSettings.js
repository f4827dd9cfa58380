import { useCallback } from "react";
import { updateSettings } from "../../database/settingsRepository";
import { useSettingsStore } from "../../stores/settingsStore";
import { useWrite } from "./useWrite";

/** Returns a function that applies `changes` at once, and reverts them if the write fails. */
export function useUpdateSettings() {
  const runWrite = useWrite();
  return useCallback(
    async (changes) => {
      const settings = useSettingsStore.getState();
      const previousValues = Object.fromEntries(
        Object.keys(changes).map((field) => [field, settings[field]]),
      );
      useSettingsStore.setState(changes);
      const { isSaved } = await runWrite((transaction) =>
        updateSettings(transaction, changes),
      );
      if (!isSaved) useSettingsStore.setState(previousValues);
    },
    [runWrite],
  );
}
