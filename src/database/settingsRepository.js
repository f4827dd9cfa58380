import { cancelUnwrittenEvents } from "./calendar/calendarWriteRepository";
import { EVENT } from "./events";

const BOOLEAN_FIELDS = [
  "highContrast",
  "reduceMotion",
  "lowStimulation",
  "syncEnabled",
  "addItemsToCalendar",
  "aiEnabled",
  "morningSummary",
];

export async function getSettings(transaction) {
  const settings = await transaction.getFirst("SELECT * FROM settings");
  for (const field of BOOLEAN_FIELDS) settings[field] = settings[field] === 1;
  return settings;
}

/** The keys of `changes` are column names from code, never user input. */
export async function updateSettings(transaction, changes) {
  for (const [field, value] of Object.entries(changes)) {
    await transaction.run(`UPDATE settings SET ${field} = ?`, [
      BOOLEAN_FIELDS.includes(field) ? Number(value) : value,
    ]);
  }
  if (changes.addItemsToCalendar === false)
    await cancelUnwrittenEvents(transaction);
  // A full listing finds out what happened to the store while sync was off.
  if (changes.syncEnabled)
    await transaction.run("UPDATE syncProgress SET cursor = NULL");
  if ("morningSummary" in changes || "energyLevel" in changes)
    transaction.markChanged(EVENT.reminderRequests);
  if ("calendarId" in changes || "addItemsToCalendar" in changes)
    transaction.markChanged(EVENT.calendarRequests);
}
