import { memo } from "react";
import { View } from "react-native";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import { createStyles } from "./EnergyCostBadge.styles";

const BAR_HEIGHTS = [5, 8, 12];
const FILLED_BAR_COUNTS = { low: 1, medium: 2, high: 3 };

/** Decorative bars beside the cost's name. Low-stimulation hides them. */
function EnergyCostBadge({ energyCost }) {
  const styles = useStyles(createStyles);
  const { isLowStimulation, iconScale } = useTheme();
  if (isLowStimulation) return null;
  return (
    <View testID="badge" style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height: height * iconScale },
            index < FILLED_BAR_COUNTS[energyCost] && styles.filledBar,
          ]}
        />
      ))}
    </View>
  );
}

export default memo(EnergyCostBadge);
