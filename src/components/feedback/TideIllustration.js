import Svg, { G, Path } from "react-native-svg";
import { useTheme } from "../../theme/useTheme";

/** The app's mark: a low sun over two waves. */
export default function TideIllustration() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={104} height={76} viewBox="0 0 104 76">
      <Path d="M20 34a32 32 0 0 1 64 0z" fill={colors.illustration} />
      <G
        fill="none"
        stroke={colors.primary}
        strokeWidth={6}
        strokeLinecap="round"
      >
        <Path d="M7 47q11-8 22.5 0t22.5 0t22.5 0t22.5 0" />
        <Path d="M29.5 64q11 8 22.5 0t22.5 0" />
      </G>
    </Svg>
  );
}
