import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Small flags that stay on this device and are harmless to lose. */
export const useFlagStore = create(
  persist(
    () => ({ isLinkHintDismissed: false, hasOpenedExactAlarmSetting: false }),
    {
      name: "flags",
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);
