import { useCallback } from "react";
import { useSettingsStore } from "../../stores/settingsStore";
import { checkCalendarAccess } from "../../workflows/calendar/calendarAccess";
import { useServices } from "../useServices";

/** Returns `checkCalendarAccess` for the chosen calendar. Its identity follows that choice. */
export function useCalendarAccess() {
  const { calendar } = useServices();
  const calendarId = useSettingsStore((settings) => settings.calendarId);
  const calendarFingerprint = useSettingsStore(
    (settings) => settings.calendarFingerprint,
  );
  return useCallback(
    () => checkCalendarAccess(calendar, { calendarId, calendarFingerprint }),
    [calendar, calendarId, calendarFingerprint],
  );
}
