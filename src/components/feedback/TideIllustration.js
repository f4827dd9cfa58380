import Svg, { G, Path } from "react-native-svg";
import { useTheme } from "../../theme/useTheme";

const WAVES =
  "M7 47q11-8 22.5 0t22.5 0t22.5 0t22.5 0M29.5 64q11 8 22.5 0t22.5 0";
const LOW_WAVE = "M7 67q11-8 22.5 0t22.5 0t22.5 0t22.5 0";

// Path data: `shapes` are filled, and the optional `details` are thin lines behind them.
const DRAWINGS = {
  // The app's mark: a low sun.
  mark: { shapes: "M20 34a32 32 0 0 1 64 0z", waves: WAVES },
  // A paper boat.
  capture: {
    shapes: "M16 29l36 8l36-8l-15 24h-42zM52 4l17 24l-17 4l-17-4z",
    waves: LOW_WAVE,
  },
  // A sunrise.
  planner: {
    shapes: "M27 53a25 25 0 0 1 50 0z",
    details:
      "M52 18v-10M34.5 22.7l-5-8.7M69.5 22.7l5-8.7M21.7 35.5l-8.7-5M82.3 35.5l8.7-5",
    waves: LOW_WAVE,
  },
  // An open book.
  library: {
    shapes:
      "M49.5 18q-13-11-31-7v35q18-4 31 7zM54.5 18q13-11 31-7v35q-18-4-31 7z",
    waves: LOW_WAVE,
  },
  // Three linked pebbles.
  canvas: {
    shapes:
      "M9 41a13 11 0 1 0 26 0a13 11 0 1 0-26 0M36 15a16 13 0 1 0 32 0a16 13 0 1 0-32 0M72 42a11.5 10 0 1 0 23 0a11.5 10 0 1 0-23 0",
    details: "M22 41l30-26l31.5 27",
    waves: LOW_WAVE,
  },
};

/** One shape over the tide. `drawing` is "mark" or the name of a tab in lower case. */
export default function TideIllustration({ drawing = "mark" }) {
  const { colors, shouldStack } = useTheme();
  // Large text needs the height.
  const scale = shouldStack ? 0.75 : 1.25;
  const { shapes, details, waves } = DRAWINGS[drawing];
  return (
    <Svg
      aria-hidden
      testID={`illustration-${drawing}`}
      width={104 * scale}
      height={76 * scale}
      viewBox="0 0 104 76"
    >
      <G fill="none" stroke={colors.primary} strokeLinecap="round">
        {details && <Path d={details} strokeWidth={4} />}
        <Path d={waves} strokeWidth={6} />
      </G>
      <Path d={shapes} fill={colors.illustration} />
    </Svg>
  );
}
