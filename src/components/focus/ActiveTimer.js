import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import {
  EXTENSION_MINUTES,
  getTimerStatus,
} from "../../domain/focus/focusTimer";
import { useSecondClock } from "../../hooks/focus/useSecondClock";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import WakeLock from "../WakeLock";
import { createStyles } from "./focusStyles";
import TimerDial from "./TimerDial";

/** `actions` is the result of `useTimerActions`. */
export default function ActiveTimer({ timer, actions }) {
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  const now = useSecondClock();
  const status = getTimerStatus(timer, now);
  const isRunning = status === "running";
  return (
    <View style={styles.timer}>
      {isRunning && isFocused && <WakeLock tag="focusTimer" />}
      <TimerDial timer={timer} now={now} />
      <ChipRow style={styles.chips}>
        {status !== "ended" && (
          <Chip
            label={isRunning ? "Pause" : "Resume"}
            icon={isRunning ? "pause" : "play"}
            onPress={isRunning ? actions.pauseTimer : actions.resumeTimer}
          />
        )}
        {!isRunning && (
          <Chip label="Stop" icon="square" onPress={actions.stopTimer} />
        )}
        {status !== "paused" && (
          <Chip
            label={`${EXTENSION_MINUTES} min`}
            aria-label={`Add ${EXTENSION_MINUTES} minutes`}
            icon="plus"
            onPress={actions.extendTimer}
          />
        )}
      </ChipRow>
      {isRunning && actions.permission === "denied" && (
        <AppText variant="caption" color="textSubtle" style={styles.text}>
          Notifications are off, so it ends silently.
        </AppText>
      )}
    </View>
  );
}
