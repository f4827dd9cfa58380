import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

// The library otherwise gives the picker its natural width, which a narrow screen clips.
const INLINE_STYLE = { alignSelf: "center", maxWidth: "100%" };

function InlinePicker({ mode, value, label, isDark, accentColor, onChange }) {
  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={value}
      accessibilityLabel={label}
      themeVariant={isDark ? "dark" : "light"}
      accentColor={accentColor}
      style={INLINE_STYLE}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

// The library's Android component reopens its dialog whenever a callback prop changes,
// which discards the value that the user has picked. This one opens it once.
function DialogPicker({ mode, value, is24Hour, onChange, onClose }) {
  const closePicker = useEffectEvent(() => onClose());

  const confirmDate = useEffectEvent((date) => {
    onChange(date);
    onClose();
  });

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/**
 * Mount this only while the user is picking. iOS renders inline, follows the
 * system's hour cycle and calls `onChange` for each change. Android opens a
 * dialog, then calls `onChange` if it was confirmed, and `onClose`.
 */
export default function DateTimePicker(props) {
  return Platform.OS === "android" ? (
    <DialogPicker {...props} />
  ) : (
    <InlinePicker {...props} />
  );
}
