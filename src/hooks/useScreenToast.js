import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";
import { useToastStore } from "../presentation/toast";
import { useSheetStore } from "../stores/sheetStore";

/** Like `useIsFocused`, but false outside a navigator, as on the repair screen. */
function useIsFocusedRoute() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const unsubscribers = ["focus", "blur"].map((type) =>
        navigation?.addListener(type, listener),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => navigation?.isFocused() ?? false,
  );
}

/** The current toast, or null unless this screen is focused and no sheet is open. */
export function useScreenToast() {
  const isFocused = useIsFocusedRoute();
  const toast = useToastStore((state) => (isFocused ? state.toast : null));
  const isCovered = useSheetStore((state) => toast !== null && state.isOpen);
  return isCovered ? null : toast;
}
