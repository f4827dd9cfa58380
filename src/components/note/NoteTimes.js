import { toDateKey } from "../../domain/dates";
import { getBodyWrittenAt } from "../../domain/note/noteRules";
import { toMidSentence } from "../../presentation/dateFormat";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import AppText from "../common/AppText";
import { createStyles } from "./NoteTimes.styles";

export default function NoteTimes({ note }) {
  const { createdAt } = note;
  const updatedAt = Math.max(createdAt, getBodyWrittenAt(note));
  const styles = useStyles(createStyles);
  const separator = useTheme().shouldStack ? "\n" : " · ";
  const today = useToday();
  const { formatDayAndTime, formatTime } = useDateFormat();
  const formatInstant = (instant) =>
    toMidSentence(formatDayAndTime(instant, today));
  const isSameDay = toDateKey(createdAt) === toDateKey(updatedAt);
  const updatedText = isSameDay
    ? formatTime(updatedAt)
    : formatInstant(updatedAt);
  return (
    <AppText variant="caption" color="textSubtle" style={styles.text}>
      {`Created ${formatInstant(createdAt)}${separator}Updated ${updatedText}`}
    </AppText>
  );
}
