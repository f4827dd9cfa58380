import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isEnabled`, Android's back button calls `onBack` and nothing else. */
export function useHardwareBack(isEnabled, onBack) {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
