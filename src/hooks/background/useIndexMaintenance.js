import { useEffect } from "react";
import { EVENT, TABLE } from "../../database/events";
import { finishIndexMaintenance } from "../../database/search/erasure";
import { logError } from "../../stores/errorLogStore";
import { useServices } from "../useServices";

const IDLE_DELAY_MS = 2000;
// An index write during an erasure causes one more pass, so maintenance pauses for edits.
const TABLES = [
  EVENT.erasures,
  TABLE.notes,
  TABLE.items,
  TABLE.canvases,
  TABLE.canvasNodes,
];

/** Erases and compacts the search index after launch, and whenever edits stop for `IDLE_DELAY_MS`. */
export function useIndexMaintenance() {
  const { database } = useServices();
  useEffect(() => {
    let controller;
    let timer;
    function cancelRun() {
      clearTimeout(timer);
      controller?.abort();
    }
    function startRun() {
      controller = new AbortController();
      finishIndexMaintenance(database, controller.signal).catch((error) =>
        logError("search", error),
      );
    }
    function scheduleRun() {
      cancelRun();
      timer = setTimeout(startRun, IDLE_DELAY_MS);
    }
    const unsubscribe = database.subscribe(TABLES, scheduleRun);
    scheduleRun();
    return () => {
      unsubscribe();
      cancelRun();
    };
  }, [database]);
}
