import { useEffect } from "react";
import { logError } from "../../stores/errorLogStore";

/** Logs an error that nothing caught, and then lets React Native handle it. */
export function useUncaughtErrorLog() {
  useEffect(() => {
    const { ErrorUtils } = globalThis;
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      logError("uncaught", error);
      defaultHandler(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  }, []);
}
