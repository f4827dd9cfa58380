import { useCallback, useState } from "react";
import {
  restoreTaskSchedule,
  saveEditedTitle,
  updateItem,
} from "../../database/item/itemRepository";
import { getTimeRangeError } from "../../domain/item/itemRules";
import { toMidSentence } from "../../presentation/dateFormat";
import { describeRecurrence } from "../../presentation/recurrenceText";
import { useDateFormat } from "../../stores/clockStore";
import { useUndoableWrite } from "../data/useUndoableWrite";
import { useWrite } from "../data/useWrite";
import { useTitleEditor } from "./useTitleEditor";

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

/** Saves each valid edit of `item`. An invalid time range is only shown. */
export function useItemEditor(item) {
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();
  const dateFormat = useDateFormat();
  const [invalidRange, setInvalidRange] = useState(null);
  const titleEditor = useTitleEditor(
    item.title,
    useCallback(
      (transaction, title, baseTitle) =>
        saveEditedTitle(transaction, item.id, title, baseTitle),
      [item.id],
    ),
    "Title changed",
  );

  function updateFields(changes) {
    if ("end" in changes) {
      const isInvalid = Boolean(getTimeRangeError(changes));
      setInvalidRange(isInvalid ? changes : null);
      if (isInvalid) return;
    }
    const write = (transaction) => updateItem(transaction, item.id, changes);
    const message = describeSeriesChange(item, changes, dateFormat);
    if (message === null) runWrite(write);
    else
      runUndoableWrite({
        message,
        write,
        undo: (transaction) => undoSeriesChange(transaction, item),
      });
  }

  return { values: { ...item, ...invalidRange }, updateFields, titleEditor };
}
