import { applyFrequency } from "../../domain/recurrence";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { openSheet } from "../../stores/sheetStore";
import { describeRecurrence } from "../../utils/itemText";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import RecurrenceSheet from "./RecurrenceSheet";

export default function RecurrenceField({ task, onChange }) {
  const today = useToday();
  const dateFormat = useDateFormat();
  const onSelect = (frequency) =>
    onChange(applyFrequency(task, frequency, today));
  return (
    <Group>
      <ListRow
        icon="repeat"
        title="Repeat"
        subtitle={
          task.recurrence && describeRecurrence(task.recurrence, dateFormat)
        }
        onPress={() => openSheet(RecurrenceSheet, { task, onSelect })}
      />
    </Group>
  );
}
