import { View } from "react-native";
import { useDateFormat } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import ThemedDateTimePicker from "../common/ThemedDateTimePicker";
import { createStyles } from "./DateTimeRow.styles";

/** Edits `instant`. `pickerMode` is "date", "time", or null while closed. */
export default function DateTimeRow({
  label,
  instant,
  isInvalid = false,
  onChange,
  pickerMode,
  onChangePickerMode,
}) {
  const styles = useStyles(createStyles);
  const { formatShortDate, formatTime } = useDateFormat();
  const textByMode = {
    date: formatShortDate(instant),
    time: formatTime(instant),
  };
  const defaultTone = isInvalid ? "danger" : "neutral";

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText>{label}</AppText>
        <ChipRow style={styles.chips}>
          {Object.entries(textByMode).map(([mode, text]) => (
            <Chip
              key={mode}
              label={text}
              aria-label={`${label} ${mode}, ${text}`}
              aria-expanded={mode === pickerMode}
              tone={mode === pickerMode && !isInvalid ? "accent" : defaultTone}
              onPress={() =>
                onChangePickerMode(mode === pickerMode ? null : mode)
              }
            />
          ))}
        </ChipRow>
      </View>
      {pickerMode && (
        <ThemedDateTimePicker
          key={pickerMode}
          mode={pickerMode}
          label={`${label} ${pickerMode}`}
          value={new Date(instant)}
          onChange={(date) => onChange(date.getTime())}
          onClose={() => onChangePickerMode(null)}
        />
      )}
    </View>
  );
}
