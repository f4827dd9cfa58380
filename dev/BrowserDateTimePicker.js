import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { set } from "date-fns/set";
import { createInputStyle } from "./BrowserDateTimePicker.styles";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

// Like the native pickers, a date keeps its time and a time keeps its date.
function applyInputText(value, mode, inputText) {
  const parts = inputText.split(/[-:]/).map(Number);
  return mode === "date"
    ? set(value, { year: parts[0], month: parts[1] - 1, date: parts[2] })
    : set(value, { hours: parts[0], minutes: parts[1] });
}

export default function BrowserDateTimePicker({
  mode,
  value,
  label,
  isDark,
  accentColor,
  onChange,
  onClose,
}) {
  function reportChange({ target }) {
    const date = applyInputText(value, mode, target.value);
    if (target.validity.valid && isValid(date)) {
      onChange(date);
    }
  }

  function closeOnKey({ key }) {
    if (key === "Enter" || key === "Escape") {
      onClose();
    }
  }

  // The input is uncontrolled so that a partly typed value is not reset.
  return (
    <input
      key={`${label}:${mode}`}
      type={mode}
      aria-label={label}
      required
      min={mode === "date" ? "1900-01-01" : undefined}
      max={mode === "date" ? "9999-12-31" : undefined}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={reportChange}
      onKeyDown={closeOnKey}
      style={createInputStyle({ isDark, accentColor })}
    />
  );
}
