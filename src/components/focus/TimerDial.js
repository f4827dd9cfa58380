import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { getRemainingFraction } from "../../domain/focus/focusTimer";
import { describeTimer } from "../../presentation/focusText";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import AppText from "../common/AppText";
import { createStyles } from "./TimerDial.styles";

// The wave's baseline in the 100-unit view box. At `EMPTY_Y` its crests are out of view.
const FULL_Y = 10;
const EMPTY_Y = 103;

function createWavePath(fraction) {
  const baselineY = EMPTY_Y - fraction * (EMPTY_Y - FULL_Y);
  return `M0 ${baselineY}q12.5-6 25 0t25 0t25 0t25 0V110H0z`;
}

/** A circle whose fill level is the remaining fraction of `timer`. */
export default function TimerDial({ timer, now }) {
  const styles = useStyles(createStyles);
  const { colors, isMotionReduced, isHighContrast } = useTheme();
  const { title, caption } = describeTimer(timer, now);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${title}, ${caption}`}
      style={styles.container}
    >
      <View aria-hidden style={styles.dial}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={createWavePath(
              getRemainingFraction(timer, now, isMotionReduced),
            )}
            fill={colors.accentContainer}
            stroke={isHighContrast ? colors.accent : "none"}
            strokeWidth={0.8}
          />
        </Svg>
      </View>
      <View style={styles.label}>
        <AppText variant="title" style={styles.text}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSubtle" style={styles.text}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}
