import { toLocalInstant } from "../../domain/dates";
import { getTaskTime } from "../../domain/item/itemRules";
import { isSnoozed } from "../../domain/planner/energyRule";
import { hasReminder } from "../../domain/reminders/reminders";
import { toMidSentence } from "../../presentation/dateFormat";
import { ENERGY_COST_LABELS } from "../../presentation/itemText";
import { describeRecurrence } from "../../presentation/recurrenceText";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { openSheet } from "../../stores/sheetStore";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import EnergyCostBadge from "./EnergyCostBadge";
import EnergyCostSheet from "./EnergyCostSheet";
import RecurrenceSheet from "./RecurrenceSheet";
import TaskDateSheet from "./TaskDateSheet";
import TaskTimeSheet from "./TaskTimeSheet";

function describeDate(task, today, dateFormat) {
  if (isSnoozed(task, today)) return "Snoozed";
  if (task.dueDate === null) return null;
  const dayText = dateFormat.formatDay(task.dueDate, today);
  const isMissed = task.status !== "done" && task.dueDate < today;
  return isMissed ? `From ${toMidSentence(dayText)}` : dayText;
}

/** Shows `valueText`, or `fieldName` while `valueText` is null. */
function FieldChip({ fieldName, valueText, ...props }) {
  return (
    <Chip
      label={valueText ?? fieldName}
      aria-label={valueText ? `${fieldName}, ${valueText}` : fieldName}
      tone={valueText ? "accent" : "neutral"}
      {...props}
    />
  );
}

/** The date, time, repeat and cost of `task`. Each chip opens its sheet. */
export default function TaskChips({ task, onChange }) {
  const today = useToday();
  const dateFormat = useDateFormat();
  const time = getTaskTime(task);

  return (
    <ChipRow>
      <FieldChip
        fieldName="Date"
        valueText={describeDate(task, today, dateFormat)}
        icon="calendar"
        onPress={() => openSheet(TaskDateSheet, { initialTask: task })}
      />
      <FieldChip
        fieldName={hasReminder(task) ? "Time and reminder" : "Time"}
        valueText={time && dateFormat.formatTime(toLocalInstant(today, time))}
        icon={hasReminder(task) ? "bell" : "clock"}
        onPress={() => openSheet(TaskTimeSheet, { initialTask: task })}
      />
      <FieldChip
        fieldName="Repeat"
        valueText={
          task.recurrence && describeRecurrence(task.recurrence, dateFormat)
        }
        icon="repeat"
        onPress={() => openSheet(RecurrenceSheet, { task, onChange })}
      />
      <FieldChip
        fieldName="Energy it takes"
        valueText={ENERGY_COST_LABELS[task.energyCost]}
        tone="neutral"
        badge={<EnergyCostBadge energyCost={task.energyCost} />}
        onPress={() => openSheet(EnergyCostSheet, { task, onChange })}
      />
    </ChipRow>
  );
}
