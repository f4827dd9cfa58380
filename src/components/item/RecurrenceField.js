import { describeRecurrence } from "../../presentation/recurrenceText";
import { useDateFormat } from "../../stores/clockStore";
import { openSheet } from "../../stores/sheetStore";
import ListRow from "../common/ListRow";
import RecurrenceSheet from "./RecurrenceSheet";

/** A row of a `Group`. */
export default function RecurrenceField({ task, onChange }) {
  const dateFormat = useDateFormat();
  return (
    <ListRow
      icon="repeat"
      title="Repeat"
      subtitle={
        task.recurrence && describeRecurrence(task.recurrence, dateFormat)
      }
      onPress={() => openSheet(RecurrenceSheet, { task, onChange })}
    />
  );
}
