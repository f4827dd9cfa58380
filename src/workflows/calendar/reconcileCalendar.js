import {
  completeCalendarRemoval,
  listOutdatedCalendarWrites,
  updateCalendarWrite,
} from "../../database/calendar/calendarWriteRepository";
import { getSettings } from "../../database/settingsRepository";
import { checkCalendarAccess } from "./calendarAccess";

/**
 * Finds the event that carries the item's id. `calendarEventId` alone is not
 * trusted: after a system restore it can address an unrelated event, and after
 * an interrupted write it is null although the event exists.
 */
async function findCalendarEvent(calendarService, write) {
  if (write.calendarEventId !== null) {
    const event = await calendarService.getEvent(write.calendarEventId);
    if (event?.itemId === write.itemId) return event;
  }
  if (write.writtenStart === null) return null;
  const events = await calendarService.listEvents(write.calendarId, {
    start: write.writtenStart,
    end: write.writtenEnd,
  });
  return events.find((event) => event.itemId === write.itemId) ?? null;
}

async function reconcileEvent(
  { database, calendarService, calendarId },
  write,
) {
  const { itemId, title, start, end } = write;
  const recordChanges = (changes) =>
    database.write((transaction) =>
      updateCalendarWrite(transaction, itemId, changes),
    );
  const writtenFields = {
    writtenTitle: title,
    writtenStart: start,
    writtenEnd: end,
  };
  const event = await findCalendarEvent(calendarService, write);

  if (write.intent === "remove") {
    if (event) await calendarService.deleteEvent(event.id);
    await database.write((transaction) =>
      completeCalendarRemoval(transaction, itemId),
    );
  } else if (event) {
    await calendarService.updateEvent(event.id, { title, start, end });
    await recordChanges({
      ...writtenFields,
      calendarEventId: event.id,
      hasFailed: 0,
    });
  } else if (write.calendarEventId !== null) {
    // The user removed the event in their calendar.
    await recordChanges({
      intent: "none",
      calendarEventId: null,
      hasFailed: 0,
    });
  } else {
    // Recorded first, so that a retry knows where to look for this event.
    await recordChanges({ ...writtenFields, calendarId });
    const calendarEventId = await calendarService.createEvent(calendarId, {
      itemId,
      title,
      start,
      end,
    });
    await recordChanges({ calendarEventId, hasFailed: 0 });
  }
}

/**
 * Creates, updates and removes calendar events to match their items. Each write
 * that fails is marked, and the function then rejects so that it is retried.
 */
export async function reconcileCalendar(database, calendarService) {
  const settings = await database.read(getSettings);
  if (settings.calendarId === null) return;
  const writes = await database.read(listOutdatedCalendarWrites);
  const context = {
    database,
    calendarService,
    calendarId: settings.calendarId,
  };
  const errors = [];

  for (const write of writes) {
    try {
      const { status } = await checkCalendarAccess(calendarService, settings);
      if (status !== "ready") throw new Error(`Calendar access is ${status}`);
      await reconcileEvent(context, write);
    } catch (error) {
      errors.push(error);
      await database.write((transaction) =>
        updateCalendarWrite(transaction, write.itemId, { hasFailed: 1 }),
      );
    }
  }
  if (errors.length > 0) throw errors[0];
}
