import { useState } from "react";
import { View } from "react-native";
import { addDaysToKey, parseDateKey, toDateKey } from "../../domain/dates";
import { useDateFormat, useToday } from "../../stores/clockStore";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import ThemedDateTimePicker from "../common/ThemedDateTimePicker";

/** Edits `dueDate`. The optional `onPresetSelected` follows `onChange`, except from the picker. */
export default function DueDateOptions({
  dueDate,
  onChange,
  onPresetSelected,
}) {
  const today = useToday();
  const { formatShortDate } = useDateFormat();
  const [isPicking, setIsPicking] = useState(false);
  const presets = [
    { label: "No date", dateKey: null },
    { label: "Today", dateKey: today },
    { label: "Tomorrow", dateKey: addDaysToKey(today, 1) },
  ];
  const isCustomDate = presets.every(({ dateKey }) => dateKey !== dueDate);

  function selectDate(dateKey) {
    setIsPicking(false);
    onChange(dateKey);
    onPresetSelected?.();
  }

  return (
    <View>
      <ChipRow role="radiogroup" aria-label="When">
        {presets.map(({ label, dateKey }) => (
          <Chip
            key={label}
            label={label}
            isSelected={dateKey === dueDate}
            onPress={() => selectDate(dateKey)}
          />
        ))}
        <Chip
          label={isCustomDate ? formatShortDate(parseDateKey(dueDate)) : "Pick"}
          icon="calendar"
          isSelected={isCustomDate}
          onPress={() => setIsPicking(!isPicking)}
        />
      </ChipRow>
      {isPicking && (
        <ThemedDateTimePicker
          mode="date"
          label="Due date"
          value={parseDateKey(dueDate ?? today)}
          onChange={(date) => onChange(toDateKey(date))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
