import { useCallback, useState } from "react";
import { showErrorToast } from "../../presentation/toast";
import { logError } from "../../stores/errorLogStore";
import { useSettingsStore } from "../../stores/settingsStore";
import { getCalendarFingerprint } from "../../workflows/calendar/calendarAccess";
import { useDeviceQuery } from "../data/useDeviceQuery";
import { useUpdateSettings } from "../data/useUpdateSettings";
import { useCalendarAccess } from "../planner/useCalendarAccess";
import { useServices } from "../useServices";

const DISCONNECTED_SETTINGS = {
  calendarId: null,
  calendarFingerprint: null,
  addItemsToCalendar: false,
};

export function useCalendarSettings() {
  const { calendar: calendarService } = useServices();
  const updateSettings = useUpdateSettings();
  const checkAccess = useCalendarAccess();
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
  const { data: access, retry } = useDeviceQuery(
    useCallback(
      async () => ({
        ...(await checkAccess()),
        hasPermission: await calendarService.hasPermission(),
      }),
      [calendarService, checkAccess],
    ),
  );

  function selectCalendar(calendar) {
    updateSettings({
      calendarId: calendar.id,
      calendarFingerprint: getCalendarFingerprint(calendar),
      addItemsToCalendar:
        calendar.isWritable && useSettingsStore.getState().addItemsToCalendar,
    });
  }

  /** Asks for permission. Resolves to the calendars, or to null without access. */
  async function requestCalendars() {
    try {
      const isGranted = await calendarService.requestPermission();
      await retry();
      setHasRequestedPermission(true);
      return isGranted ? await calendarService.listCalendars() : null;
    } catch (error) {
      logError("calendar.list", error);
      showErrorToast("Couldn’t read your calendars. Please try again.");
      return null;
    }
  }

  return {
    status: access?.status,
    calendar: access?.calendar,
    isDenied:
      access?.hasPermission === false &&
      (hasRequestedPermission || access.status === "revoked"),
    requestCalendars,
    selectCalendar,
    disconnectCalendar: () => updateSettings(DISCONNECTED_SETTINGS),
  };
}
