import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { useTheme } from "../../theme/useTheme";

/** Matches the status bar and the native root view to the theme. */
export default function SystemBars() {
  const { colors, isDark } = useTheme();
  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors.background]);
  return <StatusBar style={isDark ? "light" : "dark"} />;
}
