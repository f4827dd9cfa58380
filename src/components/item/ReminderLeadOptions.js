import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";

const LEAD_OPTIONS = [
  { label: "At the start", minutes: 0 },
  { label: "10 min before", minutes: 10 },
  { label: "30 min before", minutes: 30 },
  { label: "1 hour before", minutes: 60 },
  { label: "1 day before", minutes: 1440 },
];

export default function ReminderLeadOptions({ leadMinutes, onChange }) {
  return (
    <ChipRow role="radiogroup" aria-label="When to remind you">
      {LEAD_OPTIONS.map(({ label, minutes }) => (
        <Chip
          key={minutes}
          label={label}
          isSelected={minutes === leadMinutes}
          onPress={() => onChange(minutes)}
        />
      ))}
    </ChipRow>
  );
}
