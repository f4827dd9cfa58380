import { updateSettings } from "../src/database/settingsRepository";
import { addDaysToKey, toDateKey, toLocalInstant } from "../src/domain/dates";
import { getCalendarFingerprint } from "../src/workflows/calendar/calendarAccess";
import { getFakeState } from "./fakeStates";

const FAKE_CALENDARS = [
  {
    id: "personal",
    title: "Personal",
    accountName: "On this phone",
    isWritable: true,
  },
  {
    id: "holidays",
    title: "Public holidays",
    accountName: "Subscribed",
    isWritable: false,
  },
];

export function connectFakeCalendar(transaction) {
  const [calendar] = FAKE_CALENDARS;
  return updateSettings(transaction, {
    calendarId: calendar.id,
    calendarFingerprint: getCalendarFingerprint(calendar),
    addItemsToCalendar: true,
  });
}

/** A weekly meeting, an appointment later today and a two-day all-day event. */
export function createSampleCalendarEvents(now) {
  const getInstant = (dayOffset, time = "00:00") =>
    toLocalInstant(addDaysToKey(toDateKey(now), dayOffset), time);
  const createMeeting = (dayOffset) => ({
    id: "meeting",
    title: "Team check-in",
    start: getInstant(dayOffset, "09:30"),
    end: getInstant(dayOffset, "10:00"),
  });
  return [
    {
      id: "visit",
      title: "Boiler inspection",
      start: getInstant(0, "10:20"),
      end: getInstant(0, "11:20"),
    },
    createMeeting(1),
    createMeeting(8),
    {
      id: "trip",
      title: "Weekend away",
      isAllDay: true,
      start: getInstant(12),
      end: getInstant(14),
    },
  ].map((event) => ({
    calendarId: "personal",
    isAllDay: false,
    itemId: null,
    ...event,
  }));
}

/** An in-memory calendar that follows the `calendar` fake state. Tests read `events`. */
export function createFakeCalendar(initialEvents = []) {
  const events = [...initialEvents];
  let lastEventNumber = 0;
  const hasPermission = () =>
    !["denied", "revoked"].includes(getFakeState("calendar"));
  const findEvent = (eventId) => events.find((event) => event.id === eventId);

  function assertReadable() {
    if (!hasPermission()) throw new Error("Calendar permission is missing");
  }

  function assertWritable() {
    assertReadable();
    if (getFakeState("calendar") === "failing")
      throw new Error("Calendar write failed");
  }

  return {
    events,
    hasPermission: async () => hasPermission(),
    requestPermission: async () => hasPermission(),
    async listCalendars() {
      assertReadable();
      return FAKE_CALENDARS;
    },
    async listEvents(calendarId, { start, end }) {
      assertReadable();
      return events.filter(
        (event) =>
          event.calendarId === calendarId &&
          event.start < end &&
          event.end >= start,
      );
    },
    async getEvent(eventId) {
      assertReadable();
      return findEvent(eventId) ?? null;
    },
    async createEvent(calendarId, fields) {
      assertWritable();
      lastEventNumber += 1;
      const id = `event-${lastEventNumber}`;
      events.push({ id, calendarId, isAllDay: false, ...fields });
      return id;
    },
    async updateEvent(eventId, fields) {
      assertWritable();
      Object.assign(findEvent(eventId), fields);
    },
    async deleteEvent(eventId) {
      assertWritable();
      events.splice(events.indexOf(findEvent(eventId)), 1);
    },
  };
}
