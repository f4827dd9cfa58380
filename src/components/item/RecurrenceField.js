import { applyFrequency } from "../../domain/planner/recurrence";
import { describeRecurrence } from "../../presentation/itemText";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { openSheet } from "../../stores/sheetStore";
import ListRow from "../common/ListRow";
import RecurrenceSheet from "./RecurrenceSheet";

/** A row of a `Group`. */
export default function RecurrenceField({ task, onChange }) {
  const today = useToday();
  const dateFormat = useDateFormat();
  const onSelect = (frequency) =>
    onChange(applyFrequency(task, frequency, today));
  return (
    <ListRow
      icon="repeat"
      title="Repeat"
      subtitle={
        task.recurrence && describeRecurrence(task.recurrence, dateFormat)
      }
      onPress={() => openSheet(RecurrenceSheet, { task, onSelect })}
    />
  );
}
