import { useEffect } from "react";
import { EVENT, TABLE } from "../../database/events";
import { finishErasure } from "../../database/search/erasure";
import { logError } from "../../stores/errorLogStore";
import { useServices } from "../useServices";

const IDLE_DELAY_MS = 2000;
// An index write during a merge causes one more merge, so erasure pauses for edits.
const TABLES = [
  EVENT.erasures,
  TABLE.notes,
  TABLE.items,
  TABLE.canvases,
  TABLE.canvasNodes,
];

/** Finishes pending erasures after launch, and whenever edits stop for `IDLE_DELAY_MS`. */
export function useErasure() {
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
      finishErasure(database, controller.signal).catch((error) =>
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
