import { View } from "react-native";
import { toggleWeekday } from "../../domain/planner/recurrenceForm";
import { formatWeekdayName } from "../../presentation/recurrenceText";
import { useDateFormat } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import { createStyles } from "./WeekdayPicker.styles";

const WEEKDAY_ORDER = [1, 2, 3, 4, 5, 6, 0];

/** `weekdays` are `Date#getDay` indexes. */
export default function WeekdayPicker({ weekdays, onChange }) {
  const styles = useStyles(createStyles);
  const dateFormat = useDateFormat();
  return (
    <View role="group" aria-label="Days of the week" style={styles.row}>
      {WEEKDAY_ORDER.map((weekday) => {
        const name = formatWeekdayName(weekday, dateFormat);
        const isSelected = weekdays.includes(weekday);
        return (
          <IconButton
            key={weekday}
            label={name}
            role="checkbox"
            aria-checked={isSelected}
            variant={isSelected ? "primary" : "outlined"}
            onPress={() => onChange(toggleWeekday(weekdays, weekday))}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? "onPrimary" : "text"}
            >
              {name[0].toUpperCase()}
            </AppText>
          </IconButton>
        );
      })}
    </View>
  );
}
