import { subDays } from "date-fns/subDays";
import {
  completeCalendarRemoval,
  listOutdatedCalendarWrites,
  listWrittenEvents,
  updateCalendarWrite,
} from "../../database/calendar/calendarWriteRepository";
import { getItem, updateItem } from "../../database/item/itemRepository";
import { getSettings } from "../../database/settingsRepository";
import { getOutsideChanges } from "../../domain/calendar/outsideChanges";
import { isEqualData } from "../../utils/isEqualData";
import { checkCalendarAccess } from "./calendarAccess";

// Past events are followed too, because a missed appointment is often moved to a later
// day.
const FOLLOWED_PAST_DAY_COUNT = 30;

/**
 * Finds the event that carries the item's id. `calendarEventId` alone is not
 * trusted: after a system restore it can address an unrelated event, and after
 * an interrupted write, or a write by another phone, it is null although the event exists.
 */
async function findCalendarEvent({ calendarService, calendarId }, write) {
  if (write.calendarEventId !== null) {
    const event = await calendarService.getEvent(write.calendarEventId);
    if (event?.itemId === write.itemId) return event;
  }
  const start = write.writtenStart ?? write.start;
  if (start === null) return null;
  const events = await calendarService.listEvents(
    write.calendarId ?? calendarId,
    {
      start,
      end: write.writtenEnd ?? write.end,
    },
  );
  return events.find((event) => event.itemId === write.itemId) ?? null;
}

function getWrittenFields({ title, start, end }) {
  return { writtenTitle: title, writtenStart: start, writtenEnd: end };
}

/** Gives the item the changes made to its `event` in the calendar. Returns the item, or null if it is deleted. */
async function applyOutsideChanges(transaction, write, event) {
  const item = await getItem(transaction, write.itemId);
  return (
    item &&
    updateItem(transaction, item.id, getOutsideChanges(item, event, write))
  );
}

async function reconcileEvent(context, write, event) {
  const { database, calendarService, calendarId } = context;
  const { itemId } = write;
  const saveWriteChanges = (changes) =>
    database.write((transaction) =>
      updateCalendarWrite(transaction, itemId, changes),
    );

  if (write.intent === "remove") {
    if (event) await calendarService.deleteEvent(event.id);
    await database.write((transaction) =>
      completeCalendarRemoval(transaction, itemId),
    );
  } else if (event) {
    const item = await database.write((transaction) =>
      applyOutsideChanges(transaction, write, event),
    );
    if (!item) return;
    const { title, start, end } = item;
    if (!isEqualData(getWrittenFields(item), getWrittenFields(event)))
      await calendarService.updateEvent(event.id, { title, start, end });
    await saveWriteChanges({
      ...getWrittenFields(item),
      calendarEventId: event.id,
      hasFailed: 0,
    });
  } else if (write.calendarEventId !== null) {
    // The user removed the event in their calendar.
    await saveWriteChanges({
      intent: "none",
      calendarEventId: null,
      hasFailed: 0,
    });
  } else {
    // Stored before the event is created, so that a retry knows where to look for it.
    await saveWriteChanges({ ...getWrittenFields(write), calendarId });
    const { title, start, end } = write;
    const calendarEventId = await calendarService.createEvent(calendarId, {
      itemId,
      title,
      start,
      end,
    });
    await saveWriteChanges({ calendarEventId, hasFailed: 0 });
  }
}

/** Follows the moves, renames and removals of recent and upcoming events in the calendar. */
export async function followCalendarChanges(database, calendarService) {
  const settings = await database.read(getSettings);
  const { status } = await checkCalendarAccess(calendarService, settings);
  if (status !== "ready") return;
  const context = {
    database,
    calendarService,
    calendarId: settings.calendarId,
  };
  const writes = await database.read((transaction) =>
    listWrittenEvents(
      transaction,
      subDays(transaction.now, FOLLOWED_PAST_DAY_COUNT).getTime(),
    ),
  );
  for (const write of writes) {
    const event = await findCalendarEvent(context, write);
    const isUnchanged =
      event && isEqualData(getWrittenFields(event), getWrittenFields(write));
    if (!isUnchanged) await reconcileEvent(context, write, event);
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
      await reconcileEvent(
        context,
        write,
        await findCalendarEvent(context, write),
      );
    } catch (error) {
      errors.push(error);
      await database.write((transaction) =>
        updateCalendarWrite(transaction, write.itemId, { hasFailed: 1 }),
      );
    }
  }
  if (errors.length > 0) throw errors[0];
}
