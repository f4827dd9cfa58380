import { useState } from "react";
import { View } from "react-native";
import { toLocalInstant } from "../../domain/dates";
import { detectDate } from "../../domain/extraction/dateDetection";
import {
  getDefaultReminder,
  getReminderChanges,
  getReminderInstant,
  hasReminder,
  NO_REMINDER,
} from "../../domain/reminders/reminders";
import { useNotificationPermission } from "../../hooks/item/useNotificationPermission";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import {
  useClockStore,
  useDateFormat,
  useNow,
  useToday,
} from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import ThemedDateTimePicker from "../common/ThemedDateTimePicker";
import FieldMessage from "../feedback/FieldMessage";
import NotificationPermissionBanner from "./NotificationPermissionBanner";
import { createStyles } from "./ReminderField.styles";
import ReminderLeadOptions from "./ReminderLeadOptions";

function describeInactiveReminder(fireAt, now) {
  if (fireAt === null) return "This reminder needs a day. Choose one above.";
  if (fireAt <= now)
    return "That time has already passed. Pick a later time or day to be reminded.";
  return null;
}

/** A row of a `Group` that expands into the reminder's options. */
export default function ReminderField({ item, onChange }) {
  const styles = useStyles(createStyles);
  const now = useNow();
  const today = useToday();
  const { formatDayAndTime, formatTime } = useDateFormat();
  const { permission, requestPermission } = useNotificationPermission();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isPicking, setIsPicking] = useState(false);

  const addReminder = useSingleFlight(async () => {
    await requestPermission();
    const { locale } = useClockStore.getState();
    const statedTime =
      detectDate(item.title, item.createdAt, locale)?.time ?? null;
    onChange(getDefaultReminder(item, now, statedTime));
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
  const inactiveMessage = describeInactiveReminder(fireAt, now);
  return (
    <>
      <ListRow
        icon={permission === "denied" ? "bell-off" : "bell"}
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
      {inactiveMessage && (
        <View style={styles.section}>
          <FieldMessage message={inactiveMessage} isError={false} />
        </View>
      )}
      <NotificationPermissionBanner
        permission={permission}
        onRequest={requestPermission}
        style={styles.banner}
      />
    </>
  );
}
