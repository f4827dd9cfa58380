/** Identifies a calendar across a system restore, which can reassign its id. */
export function getCalendarFingerprint({ title, accountName }) {
  return JSON.stringify([accountName, title]);
}

/**
 * Checks the calendar that `settings` names. Resolves to `{ status, calendar }`,
 * where `status` is "disconnected", "revoked", "missing" or "ready".
 */
export async function checkCalendarAccess(
  calendarService,
  { calendarId, calendarFingerprint },
) {
  if (calendarId === null) return { status: "disconnected" };
  if (!(await calendarService.hasPermission())) return { status: "revoked" };
  const calendars = await calendarService.listCalendars();
  const calendar = calendars.find(
    (deviceCalendar) =>
      deviceCalendar.id === calendarId &&
      getCalendarFingerprint(deviceCalendar) === calendarFingerprint,
  );
  return calendar ? { status: "ready", calendar } : { status: "missing" };
}
