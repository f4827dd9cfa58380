import { useEffect, useState } from "react";
import { useServices } from "../useServices";

/** False until the queries of the first screen have finished. */
export function useIsLaunchComplete() {
  const { database } = useServices();
  const [isComplete, setIsComplete] = useState(false);

  useEffect(() => {
    let timer;
    let isMounted = true;
    // The database runs its tasks in order, so this read follows those queries.
    // The timer lets their results render first.
    database.read(() => {
      if (isMounted) timer = setTimeout(() => setIsComplete(true), 0);
    });
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [database]);
  return isComplete;
}
