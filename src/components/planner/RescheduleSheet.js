import {
  rescheduleOverdueTasks,
  restoreTaskSchedule,
} from "../../database/item/itemRepository";
import { useUndoableWrite } from "../../hooks/data/useUndoableWrite";
import { useToday } from "../../stores/clockStore";
import { withSheetClosed } from "../../stores/sheetStore";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import SheetContent from "../sheet/SheetContent";

/** Moves every overdue task in one undoable step. */
export default function RescheduleSheet({ tasks }) {
  const today = useToday();
  const runUndoableWrite = useUndoableWrite();

  function rescheduleTasks(dueDate, message) {
    runUndoableWrite({
      message,
      write: (transaction) =>
        rescheduleOverdueTasks(transaction, tasks, dueDate),
      async undo(transaction) {
        for (const task of tasks) await restoreTaskSchedule(transaction, task);
      },
    });
  }

  return (
    <SheetContent
      title="Start fresh"
      subtitle={`Days get away from everyone. All ${tasks.length} tasks are kept, whichever you choose.`}
    >
      <Group>
        <ListRow
          icon="sun"
          title="Move them to today"
          subtitle="Your energy sets how many show"
          onPress={withSheetClosed(() =>
            rescheduleTasks(today, "Moved to today"),
          )}
        />
        <ListRow
          icon="wind"
          title="Clear their dates"
          subtitle="They wait until there is room"
          onPress={withSheetClosed(() =>
            rescheduleTasks(null, "Dates cleared"),
          )}
        />
      </Group>
    </SheetContent>
  );
}
