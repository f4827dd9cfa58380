import { applyDueDate } from "../../domain/planner/recurrence";
import { useItemUpdate } from "../../hooks/item/useItemUpdate";
import { useLiveItem } from "../../hooks/item/useLiveItem";
import { closeSheet } from "../../stores/sheetStore";
import SheetContent from "../sheet/SheetContent";
import DueDateOptions from "./DueDateOptions";

export default function TaskDateSheet({ initialTask }) {
  const task = useLiveItem(initialTask);
  const updateTask = useItemUpdate(task);
  return (
    <SheetContent
      title="Date"
      subtitle={
        task.recurrence &&
        "A new date moves the whole repeat. Snooze moves only this one."
      }
    >
      <DueDateOptions
        dueDate={task.dueDate}
        onChange={(dueDate) => updateTask(applyDueDate(task, dueDate))}
        onPresetSelected={closeSheet}
      />
    </SheetContent>
  );
}
