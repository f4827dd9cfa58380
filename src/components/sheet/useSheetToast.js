import { useState } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { useToastStore } from "../../presentation/toast";
import { useTheme } from "../../theme/useTheme";

// An error of four lines at a text scale of 1.
const MAX_TOAST_HEIGHT = 130;

const selectErrorToast = ({ toast }) =>
  toast?.kind === "error" ? toast : null;

/**
 * A sheet shows only errors. `hasRoomAbove` is whether one fits between the
 * status bar and `sheetTop`, the shared value that the sheet must update.
 */
export function useSheetToast() {
  const toast = useToastStore(selectErrorToast);
  const { textScale } = useTheme();
  const minSheetTop = useSafeAreaInsets().top + MAX_TOAST_HEIGHT * textScale;
  const sheetTop = useSharedValue(0);
  const [hasRoomAbove, setHasRoomAbove] = useState(true);
  const hasToast = toast !== null;

  useAnimatedReaction(
    () => !hasToast || sheetTop.get() >= minSheetTop,
    (hasRoom, hadRoom) => {
      if (hasRoom !== hadRoom) scheduleOnRN(setHasRoomAbove, hasRoom);
    },
  );
  return { toast, hasRoomAbove, sheetTop };
}
