import { View } from "react-native";
import { TIMER_MINUTE_OPTIONS } from "../../domain/focus/focusTimer";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import { createStyles } from "./focusStyles";

export default function TimerOptions({ onStart }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.timer}>
      <AppText variant="caption" color="textSubtle" style={styles.text}>
        A timer, if it helps
      </AppText>
      <ChipRow style={styles.chips}>
        {TIMER_MINUTE_OPTIONS.map((minutes) => (
          <Chip
            key={minutes}
            label={`${minutes} min`}
            aria-label={`Start a ${minutes} minute timer`}
            onPress={() => onStart(minutes)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
