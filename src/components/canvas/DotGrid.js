import { useWindowDimensions } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../theme/useTheme";

const SPACING = 24;
const GRID_STYLE = {
  position: "absolute",
  top: -SPACING,
  left: -SPACING,
  pointerEvents: "none",
};

/** A window-sized field of dots that shifts by less than one cell as the board pans. */
export default function DotGrid({ viewport }) {
  const { colors, isLowStimulation } = useTheme();
  const windowSize = useWindowDimensions();
  const shiftStyle = useAnimatedStyle(() => {
    const { x, y } = viewport.get();
    return {
      transform: [{ translateX: x % SPACING }, { translateY: y % SPACING }],
    };
  });
  if (isLowStimulation) return null;

  const width = windowSize.width + 2 * SPACING;
  const rowCount = Math.ceil(windowSize.height / SPACING);
  const rowsPath = Array.from(
    { length: rowCount },
    (_, row) => `M2 ${row * SPACING + 2}h${width}`,
  ).join("");
  return (
    <Animated.View aria-hidden style={[GRID_STYLE, shiftStyle]}>
      <Svg width={width} height={rowCount * SPACING}>
        <Path
          d={rowsPath}
          stroke={colors.borderStrong}
          strokeOpacity={0.3}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={`0.1 ${SPACING - 0.1}`}
        />
      </Svg>
    </Animated.View>
  );
}
