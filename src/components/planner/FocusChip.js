import { useNavigation } from "@react-navigation/native";
import { useSecondClock } from "../../hooks/focus/useSecondClock";
import { summarizeTimer } from "../../presentation/focusText";
import Chip from "../common/Chip";

const LABEL = "Just one thing";

function TimerChip({ timer, onPress }) {
  const summary = summarizeTimer(timer, useSecondClock());
  return (
    <Chip
      label={summary}
      aria-label={`${LABEL}, ${summary}`}
      icon="clock"
      tone="accent"
      onPress={onPress}
    />
  );
}

/** Opens Just one thing. It shows the status of `timer`, unless that is null. */
export default function FocusChip({ timer }) {
  const navigation = useNavigation();
  const openFocus = () => navigation.navigate("Focus");
  return timer ? (
    <TimerChip timer={timer} onPress={openFocus} />
  ) : (
    <Chip label={LABEL} icon="target" onPress={openFocus} />
  );
}
