import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useDraftStore } from "../../stores/draftStore";
import { useAppStateChange } from "../useAppStateChange";

/** True from an edit of the draft until it is empty, or the user leaves the screen or the app. */
export function useIsTyping() {
  const [isTyping, setIsTyping] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = useDraftStore.subscribe(({ body }, previous) => {
        if (body !== previous.body) setIsTyping(body !== "");
      });
      return () => {
        unsubscribe();
        setIsTyping(false);
      };
    }, []),
  );
  useAppStateChange((appState) => {
    if (appState === "background") setIsTyping(false);
  });

  return isTyping;
}
