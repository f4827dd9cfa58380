import { useState } from "react";
import { View } from "react-native";
import { toLocalInstant, toTimeKey } from "../../domain/dates";
import { useDateFormat, useToday } from "../../stores/clockStore";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import ThemedDateTimePicker from "../common/ThemedDateTimePicker";

const PRESET_TIMES = ["09:00", "14:00", "19:00"];

/** Edits `time`, which is "HH:mm" or null. */
export default function TaskTimeOptions({ time, onChange }) {
  const today = useToday();
  const { formatTime } = useDateFormat();
  const [isPicking, setIsPicking] = useState(false);
  const formatTimeKey = (timeKey) => formatTime(toLocalInstant(today, timeKey));
  const isCustomTime = time !== null && !PRESET_TIMES.includes(time);

  function selectPreset(presetTime) {
    setIsPicking(false);
    onChange(presetTime);
  }

  return (
    <View>
      <ChipRow role="radiogroup" aria-label="Time of day">
        {[null, ...PRESET_TIMES].map((presetTime) => (
          <Chip
            key={presetTime ?? "none"}
            label={presetTime ? formatTimeKey(presetTime) : "No time"}
            isSelected={presetTime === time}
            onPress={() => selectPreset(presetTime)}
          />
        ))}
        <Chip
          label={isCustomTime ? formatTimeKey(time) : "Pick"}
          icon="clock"
          isSelected={isCustomTime}
          onPress={() => setIsPicking(!isPicking)}
        />
      </ChipRow>
      {isPicking && (
        <ThemedDateTimePicker
          mode="time"
          label="Due time"
          value={new Date(toLocalInstant(today, time ?? PRESET_TIMES[0]))}
          onChange={(date) =>
            onChange(toTimeKey(date.getHours(), date.getMinutes()))
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
