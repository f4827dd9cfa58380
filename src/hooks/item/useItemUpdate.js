import {
  restoreTaskSchedule,
  updateItem,
} from "../../database/item/itemRepository";
import { toMidSentence } from "../../presentation/dateFormat";
import { describeRecurrence } from "../../presentation/recurrenceText";
import { useDateFormat } from "../../stores/clockStore";
import { useUndoableWrite } from "../data/useUndoableWrite";
import { useWrite } from "../data/useWrite";

/** A message if a new due date in `changes` moves the days on which `item` repeats, otherwise null. */
function describeSeriesChange(item, changes, dateFormat) {
  if (!item.recurrence || !changes.recurrence || !changes.dueDate) return null;
  const description = describeRecurrence(changes.recurrence, dateFormat);
  return description === describeRecurrence(item.recurrence, dateFormat)
    ? null
    : `Now repeats ${toMidSentence(description)}`;
}

async function undoSeriesChange(transaction, task) {
  await restoreTaskSchedule(transaction, task);
  await updateItem(transaction, task.id, { recurrence: task.recurrence });
}

/** Returns `saveChanges(changes)` for `item`. A change that moves its series offers Undo. */
export function useItemUpdate(item) {
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();
  const dateFormat = useDateFormat();

  return function saveChanges(changes) {
    const write = (transaction) => updateItem(transaction, item.id, changes);
    const message = describeSeriesChange(item, changes, dateFormat);
    if (message === null) runWrite(write);
    else
      runUndoableWrite({
        message,
        write,
        undo: (transaction) => undoSeriesChange(transaction, item),
      });
  };
}
