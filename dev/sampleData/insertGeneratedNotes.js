import { createItem } from "../../src/database/item/itemRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { addDaysToKey, toDateKey } from "../../src/domain/dates";
import {
  deriveTitle,
  getDefaultTimeRange,
} from "../../src/domain/item/itemRules";
import { generateNotes } from "./generateNotes";

const BATCH_SIZE = 1000;
const NOTES_PER_ITEM = 25;
const ITEMS_PER_EVENT = 5;
const ENERGY_COSTS = ["low", "medium", "high"];

/** Only this many of the newest items can be open tasks. */
export const MAX_OPEN_TASK_COUNT = 30;

/** Inserts `count` generated notes, and a task or an event for 4% of them. */
export async function insertGeneratedNotes(
  database,
  count,
  { seed, now = Date.now() } = {},
) {
  const notes = generateNotes(count, { seed, now });
  for (let start = 0; start < count; start += BATCH_SIZE) {
    const end = Math.min(start + BATCH_SIZE, count);
    await database.write(async (transaction) => {
      for (let index = start; index < end; index += 1) {
        const note = await createNote(transaction, notes[index]);
        const newerNoteCount = count - 1 - index;
        if (newerNoteCount % NOTES_PER_ITEM === 0) {
          const itemIndex = newerNoteCount / NOTES_PER_ITEM;
          await createItem(transaction, getItemFields(note, itemIndex, now));
        }
      }
    });
  }
}

/** `itemIndex` is 0 for the newest item. */
function getItemFields(note, itemIndex, now) {
  const fields = {
    noteId: note.id,
    createdAt: note.createdAt,
    title: deriveTitle(note.body.split(".")[0]),
    energyCost: ENERGY_COSTS[itemIndex % ENERGY_COSTS.length],
  };
  if ((itemIndex + 1) % ITEMS_PER_EVENT === 0) {
    return { ...fields, kind: "event", ...getDefaultTimeRange(note.createdAt) };
  }
  if (itemIndex >= MAX_OPEN_TASK_COUNT) {
    const completedAt = note.createdAt;
    return { ...fields, kind: "task", status: "done", completedAt };
  }
  const dueDate =
    itemIndex % 2 === 0 ? null : addDaysToKey(toDateKey(now), itemIndex % 7);
  return { ...fields, kind: "task", dueDate };
}
