import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";
import { useToastStore } from "../presentation/toast";
import { useSheetStore } from "../stores/sheetStore";

/** The current toast if this screen is focused. A change of focus renders nothing while there is none. */
function useToastIfFocused() {
  // Undefined outside a navigator, as on the repair screen.
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const unsubscribers = [
        useToastStore.subscribe(listener),
        navigation?.addListener("focus", listener),
        navigation?.addListener("blur", listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () =>
    navigation?.isFocused() ? useToastStore.getState().toast : null,
  );
}

/** The current toast, or null unless this screen is focused and no sheet is open. */
export function useScreenToast() {
  const toast = useToastIfFocused();
  const isCovered = useSheetStore((state) => toast !== null && state.isOpen);
  return isCovered ? null : toast;
}
