import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";

const ITEM_LINK_PREFIX = "lowtide://item/";
const ITEM_LINK_PATTERN = /lowtide:\/\/item\/([\w-]+)/;
const NOT_FOUND_CODES = ["ERR_EVENT_NOT_FOUND", "E_EVENT_NOT_FOUND"];

function getLocalMidnightOfUtcDate(instant) {
  const date = new Date(instant);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}

/** Returns an all-day event's local midnights, with an exclusive end. */
function getAllDayRange({ start, end }, platform) {
  // Android stores UTC midnights. iOS stores local time, and ends at 23:59:59.
  const [firstDay, nextDay] =
    platform === "android"
      ? [getLocalMidnightOfUtcDate(start), getLocalMidnightOfUtcDate(end)]
      : [startOfDay(start), addDays(startOfDay(end - 1), 1)];
  return {
    start: firstDay.getTime(),
    end: Math.max(nextDay.getTime(), addDays(firstDay, 1).getTime()),
  };
}

function toEvent(nativeEvent, platform) {
  const range = {
    start: new Date(nativeEvent.startDate).getTime(),
    end: new Date(nativeEvent.endDate).getTime(),
  };
  return {
    id: nativeEvent.id,
    title: nativeEvent.title ?? "",
    isAllDay: Boolean(nativeEvent.allDay),
    itemId: nativeEvent.notes?.match(ITEM_LINK_PATTERN)?.[1] ?? null,
    ...(nativeEvent.allDay ? getAllDayRange(range, platform) : range),
  };
}

function toNativeFields({ title, start, end }) {
  return { title, startDate: new Date(start), endDate: new Date(end) };
}

/**
 * The device calendar. `api` is expo-calendar, and `legacyApi` is its legacy
 * entry point, whose lookup by id matches the ids that iOS returns.
 */
export function createCalendar({ api, legacyApi, platform }) {
  return {
    hasPermission: async () => (await api.getCalendarPermissions()).granted,
    requestPermission: async () =>
      (await api.requestCalendarPermissions()).granted,

    async listCalendars() {
      const calendars = await api.getCalendars(api.EntityTypes.EVENT);
      return calendars.map((calendar) => ({
        id: calendar.id,
        title: calendar.title,
        accountName: calendar.source?.name ?? "This phone",
        isWritable: calendar.allowsModifications,
      }));
    },

    /** The events that overlap `range`. Instances of a recurring event share an `id`. */
    async listEvents(calendarId, range) {
      // The margin covers Android's all-day events, which are stored in UTC.
      const nativeEvents = await api.listEvents(
        [calendarId],
        addDays(range.start, -1),
        addDays(range.end, 1),
      );
      return nativeEvents
        .filter((nativeEvent) => nativeEvent.status !== "canceled")
        .map((nativeEvent) => toEvent(nativeEvent, platform))
        .filter((event) => event.start < range.end && event.end >= range.start);
    },

    async getEvent(eventId) {
      try {
        return toEvent(await legacyApi.getEventAsync(eventId), platform);
      } catch (error) {
        if (NOT_FOUND_CODES.includes(error.code)) return null;
        throw error;
      }
    },

    async createEvent(calendarId, fields) {
      const calendar = await api.ExpoCalendar.get(calendarId);
      const event = await calendar.createEvent({
        ...toNativeFields(fields),
        notes: `Added by Lowtide: ${ITEM_LINK_PREFIX}${fields.itemId}`,
      });
      return event.id;
    },

    async updateEvent(eventId, fields) {
      // An update clears each field that it omits, so the event's other fields are
      // passed back. `timeZone` is left out, because iOS reports an abbreviation that
      // it does not accept back.
      const nativeEvent = await legacyApi.getEventAsync(eventId);
      const { notes, location, alarms, availability, startDate, endDate } =
        nativeEvent;
      const { isAllDay, start, end } = toEvent(nativeEvent, platform);
      const staysAllDay =
        isAllDay && start === fields.start && end === fields.end;
      await legacyApi.updateEventAsync(eventId, {
        notes,
        location: location ?? "",
        alarms: alarms ?? [],
        availability,
        allDay: staysAllDay,
        ...toNativeFields(fields),
        ...(staysAllDay && { startDate, endDate }),
      });
    },

    deleteEvent: (eventId) => legacyApi.deleteEventAsync(eventId),
  };
}
