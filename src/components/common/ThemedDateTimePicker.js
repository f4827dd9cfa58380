import { useEffect } from "react";
import { Keyboard } from "react-native";
import { useServices } from "../../hooks/useServices";
import { useClockStore } from "../../stores/clockStore";
import { useTheme } from "../../theme/useTheme";

/** The platform's picker. Mount it only while the user is picking. */
export default function ThemedDateTimePicker(props) {
  const { DateTimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const is24Hour = useClockStore((clock) => clock.is24Hour);
  // iOS shows the picker inline, where the keyboard would cover it.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <DateTimePicker
      accentColor={colors.accent}
      isDark={isDark}
      is24Hour={is24Hour ?? undefined}
      {...props}
    />
  );
}
