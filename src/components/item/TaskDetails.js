import { hasReminder } from "../../domain/reminders/reminders";
import { useIsReminderElapsed } from "../../hooks/item/useIsReminderElapsed";
import { useSheetStore } from "../../stores/sheetStore";
import ReminderNotice from "./ReminderNotice";
import SubtaskList from "./SubtaskList";
import TaskChips from "./TaskChips";

export default function TaskDetails({ task, onChange }) {
  // `TaskTimeSheet` shows the same notice, and can change the permission that it reads on mount.
  const isSheetOpen = useSheetStore((sheets) => sheets.isOpen);
  const isReminderElapsed = useIsReminderElapsed(task);
  return (
    <>
      <TaskChips task={task} onChange={onChange} />
      <SubtaskList task={task} />
      {hasReminder(task) && !isReminderElapsed && !isSheetOpen && (
        <ReminderNotice item={task} />
      )}
    </>
  );
}
