import { View } from "react-native";
import { getLatestPlannedDate } from "../../domain/planner/energyRule";
import { toMidSentence } from "../../presentation/dateFormat";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import ActionTile from "../common/ActionTile";
import AppText from "../common/AppText";
import ButtonRow from "../common/ButtonRow";
import { createStyles } from "./OverdueTaskCard.styles";

const OPTIONS = [
  { decision: "today", label: "Today", icon: "sun" },
  { decision: "noDate", label: "No date", icon: "wind" },
  { decision: "done", label: "Done", icon: "check" },
  { decision: "delete", label: "Let go", icon: "x" },
];

/** One task of Start fresh. `taskNumber` starts at 1. */
export default function OverdueTaskCard({
  task,
  taskNumber,
  taskCount,
  onDecide,
}) {
  const styles = useStyles(createStyles);
  const today = useToday();
  const dayText = useDateFormat().formatDay(getLatestPlannedDate(task), today);
  return (
    <View style={styles.card}>
      <View aria-live="polite" style={styles.heading}>
        <AppText variant="caption" color="textSubtle">
          {`${taskNumber} of ${taskCount} · From ${toMidSentence(dayText)}`}
        </AppText>
        <AppText role="heading" variant="editor">
          {task.title}
        </AppText>
      </View>
      <ButtonRow>
        {OPTIONS.map(({ decision, label, icon }) => (
          <ActionTile
            key={decision}
            label={label}
            icon={icon}
            onPress={() => onDecide(decision)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}
