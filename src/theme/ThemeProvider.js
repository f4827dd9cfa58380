import { createContext, useEffect, useMemo, useState } from "react";
import {
  AccessibilityInfo,
  useColorScheme,
  useWindowDimensions,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useShallow } from "zustand/react/shallow";
import {
  selectDisplaySettings,
  useSettingsStore,
} from "../stores/settingsStore";
import { createTheme } from "./createTheme";

export const ThemeContext = createContext(null);

function useSystemReduceMotion() {
  // Reanimated reads the setting synchronously, but only at launch.
  const [isEnabled, setIsEnabled] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

export default function ThemeProvider({ children }) {
  const settings = useSettingsStore(useShallow(selectDisplaySettings));
  const colorScheme = useColorScheme();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const reduceMotion = useSystemReduceMotion();
  const theme = useMemo(
    () =>
      createTheme(settings, {
        colorScheme,
        fontScale,
        reduceMotion,
        windowWidth,
      }),
    [settings, colorScheme, fontScale, reduceMotion, windowWidth],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
