import { View } from "react-native";
import {
  describeOccurrenceTime,
  getOccurrenceTitle,
} from "../../presentation/agendaText";
import { useDateFormat } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import { createStyles } from "./OccurrenceRow.styles";

/** The time, title and `countdown` of `occurrence`, with `children` below the title. */
export default function OccurrenceContent({ occurrence, countdown, children }) {
  const styles = useStyles(createStyles);
  const dateFormat = useDateFormat();
  return (
    <View style={styles.content}>
      <AppText variant="captionStrong" color="textSubtle" style={styles.time}>
        {describeOccurrenceTime(occurrence, dateFormat)}
      </AppText>
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText
            numberOfLines={3}
            color={occurrence.item.isFromCalendar ? "textSubtle" : "text"}
            style={styles.title}
          >
            {getOccurrenceTitle(occurrence)}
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
