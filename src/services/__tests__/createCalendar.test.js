import { createCalendar } from "../createCalendar";

const MAY = {
  start: new Date(2027, 4, 1).getTime(),
  end: new Date(2027, 4, 15).getTime(),
};
const FOURTH_OF_MAY = {
  start: new Date(2027, 4, 4).getTime(),
  end: new Date(2027, 4, 5).getTime(),
};
const FIELDS = {
  itemId: "item-1",
  title: "Dentist",
  start: MAY.start,
  end: MAY.start + 3600000,
};

/** Behaves as expo-calendar does: an update erases what it omits. */
function createStubbedCalendar(platform, nativeEvents = []) {
  const events = new Map(nativeEvents.map((event) => [event.id, event]));
  const api = {
    EntityTypes: { EVENT: "event" },
    async getCalendars(entityType) {
      if (entityType !== "event")
        throw new Error("Reminders permission is missing");
      return [
        {
          id: "1",
          title: "Holidays",
          source: { name: "Subscribed" },
          allowsModifications: false,
        },
      ];
    },
    listEvents: async () => [...events.values()],
    ExpoCalendar: {
      get: async () => ({
        createEvent: async (details) =>
          events.set("new", { id: "new", ...details }).get("new"),
      }),
    },
  };
  const legacyApi = {
    async getEventAsync(id) {
      if (events.has(id)) return events.get(id);
      const code =
        platform === "ios" ? "ERR_EVENT_NOT_FOUND" : "E_EVENT_NOT_FOUND";
      throw Object.assign(new Error("Event not found"), { code });
    },
    async updateEventAsync(id, details) {
      if (details.timeZone) throw new Error("Invalid time zone");
      events.set(id, { id, ...details });
    },
  };
  return {
    calendar: createCalendar({ api, legacyApi, platform }),
    events,
    legacyApi,
  };
}

test.each([
  ["android", "2027-05-04T00:00:00Z", "2027-05-05T00:00:00Z"],
  [
    "ios",
    new Date(2027, 4, 4).toISOString(),
    new Date(2027, 4, 4, 23, 59, 59).toISOString(),
  ],
])(
  "an all-day event from %s covers exactly its local day",
  async (platform, startDate, endDate) => {
    const { calendar } = createStubbedCalendar(platform, [
      { id: "1", allDay: true, startDate, endDate },
    ]);

    expect(await calendar.listEvents("1", MAY)).toMatchObject([
      { isAllDay: true, ...FOURTH_OF_MAY },
    ]);
  },
);

test("a created event carries its item's id", async () => {
  const { calendar } = createStubbedCalendar("ios");

  const eventId = await calendar.createEvent("1", FIELDS);

  expect(await calendar.getEvent(eventId)).toMatchObject(FIELDS);
});

test("an update keeps the notes, location and alarms that the user added", async () => {
  const userFields = {
    notes: "Bring the form",
    location: "High Street",
    alarms: [{ relativeOffset: -10 }],
  };
  const { calendar, events } = createStubbedCalendar("ios", [
    { id: "1", timeZone: "GMT+1", ...userFields },
  ]);

  await calendar.updateEvent("1", FIELDS);

  expect(events.get("1")).toMatchObject({ title: "Dentist", ...userFields });
});

test.each(["ios", "android"])(
  "a removed event is null on %s",
  async (platform) => {
    expect(
      await createStubbedCalendar(platform).calendar.getEvent("1"),
    ).toBeNull();
  },
);

test("a permission error is not mistaken for a removed event", async () => {
  const { calendar, legacyApi } = createStubbedCalendar("android");
  legacyApi.getEventAsync = () =>
    Promise.reject(new Error("Permission denied"));

  await expect(calendar.getEvent("1")).rejects.toThrow("Permission denied");
});

test("calendars report whether they are writable", async () => {
  expect(await createStubbedCalendar("ios").calendar.listCalendars()).toEqual([
    {
      id: "1",
      title: "Holidays",
      accountName: "Subscribed",
      isWritable: false,
    },
  ]);
});
