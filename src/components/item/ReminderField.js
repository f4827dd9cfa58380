import { useState } from "react";
import { View } from "react-native";
import { toLocalInstant } from "../../domain/dates";
import {
  getReminderChanges,
  getReminderInstant,
  hasReminder,
  NO_REMINDER,
} from "../../domain/reminders/reminders";
import { useDefaultReminder } from "../../hooks/item/useDefaultReminder";
import { useDateFormat, useNow, useToday } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import ThemedDateTimePicker from "../common/ThemedDateTimePicker";
import { createStyles } from "./ReminderField.styles";
import ReminderLeadOptions from "./ReminderLeadOptions";
import ReminderNotice from "./ReminderNotice";

/** A row of a `Group` that expands into the reminder's options. `isElapsed` omits its notice. */
export default function ReminderField({ item, isElapsed = false, onChange }) {
  const styles = useStyles(createStyles);
  const now = useNow();
  const today = useToday();
  const { formatDayAndTime, formatTime } = useDateFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isPicking, setIsPicking] = useState(false);

  const addReminder = useDefaultReminder((getChanges) => {
    onChange(getChanges(item));
    setIsExpanded(true);
  });

  function changeAndClosePicker(changes) {
    setIsPicking(false);
    onChange(changes);
  }

  function toggleOptions() {
    setIsPicking(false);
    setIsExpanded(!isExpanded);
  }

  if (!hasReminder(item))
    return <ListRow icon="bell" title="Remind me" onPress={addReminder} />;

  const fireAt = getReminderInstant(item, now);
  const pickerInstant = fireAt ?? toLocalInstant(today, item.reminderTime);
  return (
    <>
      <ListRow
        icon="bell"
        title="Reminder"
        subtitle={
          fireAt === null
            ? formatTime(pickerInstant)
            : formatDayAndTime(fireAt, today)
        }
        accessory={
          <Icon
            name={isExpanded ? "chevron-up" : "chevron-down"}
            color="textSubtle"
          />
        }
        aria-expanded={isExpanded}
        onPress={toggleOptions}
      />
      {isExpanded && (
        <View style={styles.section}>
          {item.kind === "event" && (
            <ReminderLeadOptions
              leadMinutes={item.reminderLeadMinutes}
              onChange={(reminderLeadMinutes) =>
                changeAndClosePicker({ reminderLeadMinutes })
              }
            />
          )}
          <ChipRow>
            <Chip
              label="Change time"
              icon="clock"
              aria-expanded={isPicking}
              tone={isPicking ? "accent" : "neutral"}
              onPress={() => setIsPicking(!isPicking)}
            />
            <Chip
              label="Remove"
              aria-label="Remove reminder"
              icon="x"
              onPress={() => changeAndClosePicker(NO_REMINDER)}
            />
          </ChipRow>
          {isPicking && (
            <ThemedDateTimePicker
              mode="time"
              label="Reminder time"
              value={new Date(pickerInstant)}
              onChange={(date) => onChange(getReminderChanges(item, date))}
              onClose={() => setIsPicking(false)}
            />
          )}
        </View>
      )}
      {!isElapsed && <ReminderNotice item={item} style={styles.banner} />}
    </>
  );
}
