import { EVENT, TABLE } from "../events";
import { countRows } from "../records";

// A row of `calendarWrites` says that this device maintains a calendar event for
// an item. Rows never sync, because calendar ids are local to a device.

/** Runs `sql`, and notifies subscribers if it changed a row. */
async function runStatement(transaction, sql, parameters) {
  const { changes } = await transaction.run(sql, parameters);
  if (changes > 0) transaction.markChanged(TABLE.calendarWrites);
}

export function getCalendarWrite(transaction, itemId) {
  return transaction.getFirst("SELECT * FROM calendarWrites WHERE itemId = ?", [
    itemId,
  ]);
}

export function requestCalendarWrite(transaction, itemId) {
  transaction.markChanged(EVENT.calendarRequests);
  return runStatement(
    transaction,
    `INSERT INTO calendarWrites (itemId, intent) VALUES (?, 'write')
     ON CONFLICT DO UPDATE SET intent = 'write'`,
    [itemId],
  );
}

/** Requests a write if "Add my items" is on. */
export async function requestDefaultCalendarWrite(transaction, itemId) {
  const { addItemsToCalendar } = await transaction.getFirst(
    "SELECT addItemsToCalendar FROM settings",
  );
  if (addItemsToCalendar) await requestCalendarWrite(transaction, itemId);
}

export function requestCalendarRemoval(transaction, itemId) {
  return updateCalendarWrite(transaction, itemId, { intent: "remove" });
}

/** Drops the requests that have not produced a calendar event. */
export function cancelUnwrittenEvents(transaction) {
  return runStatement(
    transaction,
    "DELETE FROM calendarWrites WHERE calendarEventId IS NULL AND intent != 'remove'",
  );
}

/** The keys of `changes` are column names from code, never user input. */
export function updateCalendarWrite(transaction, itemId, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return runStatement(
    transaction,
    `UPDATE calendarWrites SET ${assignments.join(", ")} WHERE itemId = ?`,
    [...Object.values(changes), itemId],
  );
}

/**
 * Stores that the calendar event was removed. Deletes the row, unless Undo has
 * requested a new write meanwhile.
 */
export async function completeCalendarRemoval(transaction, itemId) {
  await updateCalendarWrite(transaction, itemId, {
    calendarEventId: null,
    hasFailed: 0,
  });
  await transaction.run(
    "DELETE FROM calendarWrites WHERE itemId = ? AND intent = 'remove'",
    [itemId],
  );
}

/** The rows whose calendar event differs from their item, with the item's fields. */
export function listOutdatedCalendarWrites(transaction) {
  return transaction.getAll(
    `SELECT calendarWrites.*, title, "start", "end"
     FROM calendarWrites LEFT JOIN items ON items.id = itemId
     WHERE intent = 'remove' OR (
       intent = 'write' AND items.id IS NOT NULL AND (
         calendarEventId IS NULL OR hasFailed
         OR (title, "start", "end") != (writtenTitle, writtenStart, writtenEnd)
       )
     )`,
  );
}

/** The rows of the written events that end after `instant`, with their item's fields. */
export function listWrittenEvents(transaction, instant) {
  return transaction.getAll(
    `SELECT calendarWrites.*, title, "start", "end"
     FROM calendarWrites JOIN items ON items.id = itemId
     WHERE intent = 'write' AND calendarEventId IS NOT NULL AND writtenEnd > ?`,
    [instant],
  );
}

export function countFailedRemovals(transaction) {
  return countRows(
    transaction,
    [TABLE.calendarWrites],
    "intent = 'remove' AND hasFailed",
  );
}

/** The ids of the existing items whose last write failed. */
export async function listFailedCalendarItemIds(transaction) {
  const rows = await transaction.getAll(
    "SELECT itemId FROM calendarWrites JOIN items ON items.id = itemId WHERE hasFailed",
  );
  return rows.map((row) => row.itemId);
}
