import { selectionAsync } from "expo-haptics";
import { useCallback } from "react";
import { useTheme } from "../theme/useTheme";

/** Returns `playHaptic`, a light tap that Low-stimulation disables. */
export function useHaptics() {
  const { isLowStimulation } = useTheme();
  return useCallback(() => {
    if (!isLowStimulation) selectionAsync();
  }, [isLowStimulation]);
}
