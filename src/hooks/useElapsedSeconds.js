import { useEffect, useState } from "react";

/** The whole seconds since the component mounted. */
export function useElapsedSeconds() {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(
      () => setSeconds(Math.round((Date.now() - startTime) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);
  return seconds;
}
