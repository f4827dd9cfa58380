import { View } from "react-native";
import { hasReminder } from "../../domain/reminders/reminders";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import {
  describeAgendaEntryTime,
  getAgendaEntryTitle,
} from "../../presentation/agendaText";
import { useDateFormat } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import AgendaEntryContent from "./AgendaEntryContent";
import { createStyles } from "./AgendaEntryRow.styles";

const FAILED_WRITE_TEXT = "Not in your calendar yet";

/** An event on one day. A calendar's event is grey and read-only. */
export default function EventRow({ agendaEntry, countdown, hasFailedWrite }) {
  const styles = useStyles(createStyles);
  const { openItem } = useRecordNavigation();
  const event = agendaEntry.item;
  const isReminderOn = !event.isFromCalendar && hasReminder(event);
  const timeText = describeAgendaEntryTime(agendaEntry, useDateFormat());
  const label = [
    getAgendaEntryTitle(agendaEntry),
    timeText,
    countdown,
    isReminderOn && "reminder on",
    hasFailedWrite && FAILED_WRITE_TEXT,
    event.isFromCalendar && "from your calendar",
  ]
    .filter(Boolean)
    .join(", ");

  const content = (
    <AgendaEntryContent agendaEntry={agendaEntry} countdown={countdown}>
      {hasFailedWrite && (
        <AppText variant="caption" color="warning">
          {FAILED_WRITE_TEXT}
        </AppText>
      )}
    </AgendaEntryContent>
  );

  if (event.isFromCalendar) {
    return (
      <View
        accessible
        role="group"
        aria-label={label}
        style={[styles.row, styles.calendarRow]}
      >
        {content}
        <Icon name="calendar" size={16} color="textSubtle" />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => openItem(event.id)}
      style={styles.row}
    >
      {content}
      {isReminderOn && <Icon name="bell" size={16} color="textSubtle" />}
    </Touchable>
  );
}
