import { updateItemWith } from "../../database/item/itemRepository";
import { getTaskTime } from "../../domain/item/itemRules";
import {
  applyReminderRemoval,
  applyTaskTime,
} from "../../domain/item/taskTime";
import {
  getReminderInstant,
  hasReminder,
} from "../../domain/reminders/reminders";
import { useWrite } from "../../hooks/data/useWrite";
import { useDefaultReminder } from "../../hooks/item/useDefaultReminder";
import { useLiveItem } from "../../hooks/item/useLiveItem";
import { useDateFormat, useNow, useToday } from "../../stores/clockStore";
import { closeSheet } from "../../stores/sheetStore";
import Button from "../common/Button";
import Group from "../common/Group";
import ToggleRow from "../common/ToggleRow";
import SheetContent from "../sheet/SheetContent";
import ReminderNotice from "./ReminderNotice";
import TaskTimeOptions from "./TaskTimeOptions";

export default function TaskTimeSheet({ initialTask }) {
  const now = useNow();
  const today = useToday();
  const { formatDayAndTime } = useDateFormat();
  const task = useLiveItem(initialTask);
  const runWrite = useWrite();
  // The time and the reminder depend on each other, and `task` can be one write behind.
  const updateTask = (getChanges) =>
    runWrite((transaction) => updateItemWith(transaction, task.id, getChanges));
  const addReminder = useDefaultReminder(updateTask);
  const fireAt = getReminderInstant(task, now);

  return (
    <SheetContent title="Time">
      <TaskTimeOptions
        time={getTaskTime(task)}
        onChange={(time) =>
          updateTask((storedTask) => applyTaskTime(storedTask, time, today))
        }
      />
      {task.status !== "done" && (
        <Group>
          <ToggleRow
            icon="bell"
            title="Remind me"
            subtitle={fireAt && formatDayAndTime(fireAt, today)}
            isOn={hasReminder(task)}
            onChange={(isOn) =>
              isOn ? addReminder() : updateTask(applyReminderRemoval)
            }
          />
        </Group>
      )}
      {hasReminder(task) && <ReminderNotice item={task} />}
      <Button label="Done" onPress={closeSheet} />
    </SheetContent>
  );
}
