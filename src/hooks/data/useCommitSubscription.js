import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext } from "react";
import { useServices } from "../useServices";

// Longer than the autosave interval, so that typing reloads no hidden screen.
export const HIDDEN_SCREEN_DELAY_MS = 600;

/**
 * Returns `subscribe(tables, listener)`, like that of the database. While the
 * calling screen is hidden, `listener` waits for a pause in the commits, or for
 * the screen's focus.
 */
export function useCommitSubscription() {
  const { database } = useServices();
  // Undefined in a sheet, which belongs to no screen.
  const navigation = useContext(NavigationContext);

  return useCallback(
    (tables, listener) => {
      if (!navigation) return database.subscribe(tables, listener);
      let timer = null;

      function notifyListener() {
        clearTimeout(timer);
        timer = null;
        listener();
      }

      const unsubscribeFromCommits = database.subscribe(tables, () => {
        clearTimeout(timer);
        if (navigation.isFocused()) notifyListener();
        else timer = setTimeout(notifyListener, HIDDEN_SCREEN_DELAY_MS);
      });
      const unsubscribeFromFocus = navigation.addListener("focus", () => {
        if (timer !== null) notifyListener();
      });
      return () => {
        clearTimeout(timer);
        unsubscribeFromCommits();
        unsubscribeFromFocus();
      };
    },
    [database, navigation],
  );
}
