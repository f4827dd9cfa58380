import { toLocalInstant } from "../../domain/dates";
import { applyTaskTime, omitUndatedTime } from "../../domain/item/taskTime";
import { hasReminder } from "../../domain/reminders/reminders";
import { describeRecurrence } from "../../presentation/recurrenceText";
import { useDateFormat } from "../../stores/clockStore";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import Group from "../common/Group";
import PastEventWarning from "./PastEventWarning";
import ReminderField from "./ReminderField";

/**
 * The repeat, time and reminder that extraction gave a new `item`, if any, and its
 * warning. `hasTimeFields` is false for a form that saves tasks with different times.
 */
export default function NewItemDetails({
  item,
  hasTimeFields = true,
  onChange,
}) {
  const dateFormat = useDateFormat();
  const savedItem = omitUndatedTime(item);
  const isReminderShown = hasTimeFields && hasReminder(savedItem);
  const isTimeShown =
    hasTimeFields && !isReminderShown && Boolean(savedItem.dueTime);
  return (
    <>
      <PastEventWarning item={item} />
      {(item.recurrence || isTimeShown) && (
        <ChipRow>
          {item.recurrence && (
            <Chip
              label={describeRecurrence(item.recurrence, dateFormat)}
              accessibilityHint="Removes the repeat"
              icon="repeat"
              trailingIcon="x"
              tone="accent"
              onPress={() => onChange({ recurrence: null })}
            />
          )}
          {isTimeShown && (
            <Chip
              label={`At ${dateFormat.formatTime(toLocalInstant(item.dueDate, item.dueTime))}`}
              accessibilityHint="Removes the time"
              icon="clock"
              trailingIcon="x"
              tone="accent"
              onPress={() => onChange(applyTaskTime(item, null))}
            />
          )}
        </ChipRow>
      )}
      {isReminderShown && (
        <Group>
          <ReminderField item={item} onChange={onChange} />
        </Group>
      )}
    </>
  );
}
