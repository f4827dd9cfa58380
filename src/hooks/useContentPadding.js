import { useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../theme/useTheme";

/** The padding of scrolling content: screen margins, clear of the home bar. */
export function useContentPadding() {
  const { space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      paddingHorizontal: space.screen,
      paddingBottom: bottom + space.screen,
    }),
    [space, bottom],
  );
}
