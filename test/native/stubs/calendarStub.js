const CALENDARS = [
  {
    id: "1",
    title: "Personal",
    source: { name: "Local" },
    allowsModifications: true,
  },
  {
    id: "2",
    title: "Holidays",
    source: { name: "Subscribed" },
    allowsModifications: false,
  },
];

// What a legacy update sets for a field that it omits.
const OMITTED_FIELD_VALUES = {
  android: { alarms: [] },
  ios: { alarms: [], title: "", notes: "", location: "", allDay: false },
};

function throwNativeError(code, message) {
  throw Object.assign(new Error(message), { code });
}

/** expo-calendar on `platform`: `api` is its root, and `legacyApi` its legacy entry point. */
export function createCalendarStub(platform) {
  const eventById = new Map();
  let lastEventId = 0;

  const requirePermission =
    (implementation) =>
    async (...parameters) => {
      if (stub.permission !== "granted")
        throwNativeError("E_MISSING_PERMISSION", "Missing calendar permission");
      return implementation(...parameters);
    };
  const getPermission = async () => ({
    granted: stub.permission === "granted",
  });
  const getEvent = (eventId) =>
    eventById.get(eventId) ??
    throwNativeError(
      platform === "ios" ? "ERR_EVENT_NOT_FOUND" : "E_EVENT_NOT_FOUND",
      `Event ${eventId} not found`,
    );
  // Dates reach JavaScript as ISO strings.
  const serializeFields = (fields) => JSON.parse(JSON.stringify(fields));

  const stub = {
    eventById,
    /** "undetermined", "granted" or "denied". A request grants the first. */
    permission: "undetermined",
    addEvent(fields) {
      lastEventId += 1;
      const event = { id: String(lastEventId), calendarId: "1", ...fields };
      eventById.set(event.id, serializeFields(event));
      return event;
    },
    /** The native side of `calendar.createEvent`. */
    insertEvent: requirePermission((fields) => stub.addEvent(fields)),

    api: {
      EntityTypes: { EVENT: "event" },
      getCalendarPermissions: getPermission,
      requestCalendarPermissions() {
        if (stub.permission === "undetermined") stub.permission = "granted";
        return getPermission();
      },
      getCalendars: requirePermission((entityType) => {
        if (platform === "ios" && entityType !== "event")
          throw new Error("Missing reminders permission");
        return CALENDARS;
      }),
      listEvents: requirePermission((calendarIds, start, end) =>
        [...eventById.values()].filter(
          (event) =>
            calendarIds.includes(event.calendarId) &&
            new Date(event.startDate) <= end &&
            new Date(event.endDate) >= start,
        ),
      ),
      ExpoCalendar: {
        get: requirePermission((calendarId) => ({
          createEvent: (fields) => stub.insertEvent({ ...fields, calendarId }),
        })),
      },
    },

    legacyApi: {
      getEventAsync: requirePermission(getEvent),
      updateEventAsync: requirePermission((eventId, fields) => {
        if (platform === "android" && !eventById.has(eventId)) return;
        if (platform === "ios" && fields.timeZone)
          throw new Error(`Invalid timeZone ${fields.timeZone}`);
        eventById.set(eventId, {
          ...getEvent(eventId),
          ...OMITTED_FIELD_VALUES[platform],
          ...serializeFields(fields),
        });
      }),
      deleteEventAsync: requirePermission((eventId) => {
        if (!eventById.delete(eventId) && platform === "android")
          throwNativeError("E_EVENT_NOT_DELETED", `Event ${eventId} not found`);
      }),
    },
  };
  return stub;
}
