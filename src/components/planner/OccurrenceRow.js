import { View } from "react-native";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { describeOccurrenceTime } from "../../presentation/agendaText";
import { useDateFormat } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import { createStyles } from "./OccurrenceRow.styles";

const FAILED_WRITE_TEXT = "Not in your calendar yet";

/** An event on one day. A calendar's event is grey and read-only. */
export default function OccurrenceRow({
  occurrence,
  countdown,
  hasFailedWrite,
}) {
  const styles = useStyles(createStyles);
  const { openItem } = useRecordNavigation();
  const { event } = occurrence;
  const timeText = describeOccurrenceTime(occurrence, useDateFormat());
  const title = event.title || "Untitled event";
  const label = [
    title,
    timeText,
    countdown,
    hasFailedWrite && FAILED_WRITE_TEXT,
    event.isFromCalendar && "from your calendar",
  ]
    .filter(Boolean)
    .join(", ");

  const content = (
    <View style={styles.content}>
      <AppText variant="captionStrong" color="textSubtle" style={styles.time}>
        {timeText}
      </AppText>
      <View style={styles.text}>
        <AppText color={event.isFromCalendar ? "textSubtle" : "text"}>
          {title}
        </AppText>
        {countdown && (
          <AppText variant="captionStrong" color="accent">
            {countdown}
          </AppText>
        )}
        {hasFailedWrite && (
          <AppText variant="caption" color="warning">
            {FAILED_WRITE_TEXT}
          </AppText>
        )}
      </View>
    </View>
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
    </Touchable>
  );
}
