import { hasReminder } from "../../domain/reminders/reminders";
import { useSheetStore } from "../../stores/sheetStore";
import ReminderNotice from "./ReminderNotice";
import SubtaskList from "./SubtaskList";
import TaskChips from "./TaskChips";

export default function TaskDetails({ task, onChange }) {
  // `TaskTimeSheet` shows the same notice, and can change the permission that it reads on mount.
  const isSheetOpen = useSheetStore((sheets) => sheets.isOpen);
  return (
    <>
      <TaskChips task={task} onChange={onChange} />
      <SubtaskList task={task} />
      {hasReminder(task) && !isSheetOpen && <ReminderNotice item={task} />}
    </>
  );
}
