import { memo, useEffect, useState } from "react";

import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useTaskActions } from "../../hooks/planner/useTaskActions";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { createStyles } from "./SnoozeSwipeRow.styles";

const ACTIVATION_DISTANCE = 12;
const SNOOZE_DISTANCE = 88;

function SnoozeHint({ offset }) {
  const styles = useStyles(createStyles);
  const hintStyle = useAnimatedStyle(() => ({
    opacity: offset.get() === 0 ? 0 : 1,
    justifyContent: offset.get() > 0 ? "flex-start" : "flex-end",
  }));
  return (
    <Animated.View aria-hidden style={[styles.hint, hintStyle]}>
      <Icon name="moon" size={17} color="accent" />
      <AppText variant="captionStrong" color="accent">
        Tomorrow
      </AppText>
    </Animated.View>
  );
}

/**
 * Renders `RowComponent` with `rowProps` and `onSnooze`, inside a `GroupRow`.
 * Swiping it to either side snoozes `task` until tomorrow.
 */
function SnoozeSwipeRow({ task, RowComponent, ...rowProps }) {
  const [hasSwiped, setHasSwiped] = useState(false);
  const { motionDurationMs } = useTheme();
  const { snoozeUntilTomorrow } = useTaskActions();
  const offset = useSharedValue(0);
  const snoozeTask = () => snoozeUntilTomorrow(task);

  // The list reuses this component for another task.
  useEffect(() => offset.set(0), [offset, task.id]);

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setHasSwiped, true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SNOOZE_DISTANCE)
        scheduleOnRN(snoozeTask);
      offset.set(withTiming(0, { duration: motionDurationMs }));
    });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <>
      {hasSwiped && <SnoozeHint offset={offset} />}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          <RowComponent {...rowProps} onSnooze={snoozeTask} />
        </Animated.View>
      </GestureDetector>
    </>
  );
}

export default memo(SnoozeSwipeRow);
