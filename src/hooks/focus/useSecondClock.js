import { useEffect, useState } from "react";
import { useAppStateChange } from "../useAppStateChange";

const TICK_INTERVAL_MS = 1000;

/** The current instant, refreshed each second and on each app state change. */
export function useSecondClock() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  useAppStateChange(() => setNow(Date.now()));
  return now;
}
