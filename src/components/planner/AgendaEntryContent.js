import { View } from "react-native";
import {
  describeAgendaEntryTime,
  getAgendaEntryTitle,
} from "../../presentation/agendaText";
import { useDateFormat } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import { createStyles } from "./AgendaEntryRow.styles";

/** The time, title and `countdown` of `entry`, with `children` below the title. */
export default function AgendaEntryContent({
  agendaEntry,
  countdown,
  children,
}) {
  const styles = useStyles(createStyles);
  const dateFormat = useDateFormat();
  return (
    <View style={styles.content}>
      <AppText variant="captionStrong" color="textSubtle" style={styles.time}>
        {describeAgendaEntryTime(agendaEntry, dateFormat)}
      </AppText>
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText
            numberOfLines={3}
            color={agendaEntry.item.isFromCalendar ? "textSubtle" : "text"}
            style={styles.title}
          >
            {getAgendaEntryTitle(agendaEntry)}
          </AppText>
          {countdown && (
            <AppText variant="captionStrong" color="accent">
              {countdown}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}
