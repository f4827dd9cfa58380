import { hasReminder } from "../../domain/reminders/reminders";
import { describeRecurrence } from "../../presentation/recurrenceText";
import { useDateFormat } from "../../stores/clockStore";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import Group from "../common/Group";
import PastEventWarning from "./PastEventWarning";
import ReminderField from "./ReminderField";

/** The repeat and the reminder that extraction gave a new `item`, if any, and its warning. */
export default function NewItemDetails({ item, onChange }) {
  const dateFormat = useDateFormat();
  return (
    <>
      <PastEventWarning item={item} />
      {item.recurrence && (
        <ChipRow>
          <Chip
            label={describeRecurrence(item.recurrence, dateFormat)}
            accessibilityHint="Removes the repeat"
            icon="repeat"
            trailingIcon="x"
            tone="accent"
            onPress={() => onChange({ recurrence: null })}
          />
        </ChipRow>
      )}
      {hasReminder(item) && (
        <Group>
          <ReminderField item={item} onChange={onChange} />
        </Group>
      )}
    </>
  );
}
