import { addDays } from "date-fns/addDays";
import { millisecondsInHour } from "date-fns/constants";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import {
  completeTask,
  createItem,
} from "../../src/database/item/itemRepository";
import { softDeleteNote } from "../../src/database/notes/deletedNoteRepository";
import { createNote } from "../../src/database/notes/noteRepository";
import { toDateKey } from "../../src/domain/dates";
import { getDefaultTimeRange } from "../../src/domain/item/itemRules";
import { DEMO_NOTES } from "./demoNotes";
import { insertDemoCanvases } from "./insertCanvases";

/** Returns `transaction` with its clock set back by `hourCount`. */
function backdateTransaction(transaction, hourCount) {
  return {
    ...transaction,
    now: Math.round(transaction.now - hourCount * millisecondsInHour),
  };
}

async function insertTask(
  transaction,
  note,
  now,
  { dayOffset, isDone, frequency, ...fields },
) {
  const task = await createItem(transaction, {
    kind: "task",
    noteId: note.id,
    title: note.body,
    dueDate:
      dayOffset === undefined ? null : toDateKey(addDays(now, dayOffset)),
    recurrence: frequency ? { frequency, anchorDate: toDateKey(now) } : null,
    ...fields,
  });
  if (isDone) await completeTask(transaction, task.id);
}

function insertEvent(transaction, note, now, { title, dayOffset, hour }) {
  const start = setHours(startOfDay(addDays(now, dayOffset)), hour).getTime();
  return createItem(transaction, {
    kind: "event",
    noteId: note.id,
    title,
    start,
    end: start + millisecondsInHour,
  });
}

/** An event at the next full hour, and a task for this evening. */
async function insertTimedItems(transaction) {
  await createItem(transaction, {
    kind: "event",
    title: "Physio",
    ...getDefaultTimeRange(transaction.now),
  });
  await createItem(transaction, {
    kind: "task",
    title: "Feed the cat",
    dueDate: toDateKey(transaction.now),
    dueTime: "20:00",
  });
}

export async function insertDemoData(transaction) {
  const noteIds = [];
  for (const {
    hoursAgo,
    body,
    tags = [],
    task,
    event,
    deletedHoursAgo,
    isPinned,
  } of DEMO_NOTES) {
    const pastTransaction = backdateTransaction(transaction, hoursAgo);
    const note = await createNote(pastTransaction, {
      body,
      tags,
      pinnedAt: isPinned ? pastTransaction.now : null,
    });
    noteIds.push(note.id);
    if (task) await insertTask(pastTransaction, note, transaction.now, task);
    if (event) await insertEvent(pastTransaction, note, transaction.now, event);
    if (deletedHoursAgo)
      await softDeleteNote(
        backdateTransaction(transaction, deletedHoursAgo),
        note.id,
      );
  }
  await insertTimedItems(transaction);
  await insertDemoCanvases(transaction, noteIds[1]);
}
