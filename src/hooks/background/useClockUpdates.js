import { useEffect } from "react";
import { MINUTE_MS } from "../../domain/dates";
import { refreshClock, useNow } from "../../stores/clockStore";
import { useAppStateChange } from "../useAppStateChange";

/** Refreshes the clock store on each full minute and on each app state change. */
export function useClockUpdates() {
  const now = useNow();
  useEffect(() => {
    const timer = setTimeout(refreshClock, MINUTE_MS - (now % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  useAppStateChange(refreshClock);
}
