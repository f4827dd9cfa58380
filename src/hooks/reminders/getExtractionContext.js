import { useClockStore } from "../../stores/clockStore";
import { useSettingsStore } from "../../stores/settingsStore";

/** Returns the current `{ now, locale, timedReminders }`, with which text becomes new items. */
export function getExtractionContext() {
  const { now, locale } = useClockStore.getState();
  const { timedReminders } = useSettingsStore.getState();
  return { now, locale, timedReminders };
}
