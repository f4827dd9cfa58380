import {
  restoreSkippedTask,
  skipOccurrence,
} from "../../database/item/itemRepository";
import { getNextDueDate } from "../../domain/planner/recurrence";
import { useUndoableWrite } from "../../hooks/data/useUndoableWrite";
import { toMidSentence } from "../../presentation/dateFormat";
import { useDateFormat, useNow, useToday } from "../../stores/clockStore";
import { withSheetClosed } from "../../stores/sheetStore";
import ListRow from "../common/ListRow";

/** A row of `ItemOptionsSheet` that moves a recurring `task` to its next occurrence. */
export default function SkipOccurrenceRow({ task }) {
  const now = useNow();
  const today = useToday();
  const { formatDay } = useDateFormat();
  const runUndoableWrite = useUndoableWrite();
  const dueDate = getNextDueDate(task, now);
  const dayText = toMidSentence(formatDay(dueDate, today));

  const skipTask = () =>
    runUndoableWrite({
      message: `Skipped. Next is ${dayText}`,
      write: (transaction) => skipOccurrence(transaction, task.id),
      undo: (transaction) => restoreSkippedTask(transaction, task),
    });

  return (
    <ListRow
      icon="skip-forward"
      title="Skip this one"
      subtitle={`Next is ${dayText}`}
      accessory={null}
      onPress={withSheetClosed(skipTask)}
    />
  );
}
