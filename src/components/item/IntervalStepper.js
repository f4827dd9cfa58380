import { View } from "react-native";
import { MAX_INTERVAL } from "../../domain/planner/recurrence";
import { describeInterval } from "../../presentation/recurrenceText";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import { createStyles } from "./IntervalStepper.styles";

export default function IntervalStepper({ frequency, interval, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <AppText aria-live="polite" style={styles.label}>
        {describeInterval({ frequency, interval })}
      </AppText>
      <IconButton
        label="More often"
        icon="minus"
        isRepeatable
        isDisabled={interval === 1}
        onPress={() => onChange(interval - 1)}
      />
      <AppText variant="button" aria-hidden style={styles.count}>
        {interval}
      </AppText>
      <IconButton
        label="Less often"
        icon="plus"
        isRepeatable
        isDisabled={interval === MAX_INTERVAL}
        onPress={() => onChange(interval + 1)}
      />
    </View>
  );
}
