import { reloadAppAsync } from "expo";
import { useEffect } from "react";
import { saveDraft } from "../../database/notes/draftRepository";
import { isBlank } from "../../domain/text";
import { useClockStore } from "../../stores/clockStore";
import { useDraftStore } from "../../stores/draftStore";
import { logError } from "../../stores/errorLogStore";
import { useFormStore } from "../../stores/formStore";
import { useReloadStore } from "../../stores/reloadStore";
import { appendDraftText } from "../capture/draftText";
import { useServices } from "../useServices";

// Also lets a share or a reminder tap that resumed the app be handled first.
const IDLE_DELAY_MS = 2000;

/** Retained forms are in memory only, and the draft is stored. */
function moveFormTextToDraft() {
  for (const form of Object.values(useFormStore.getState())) {
    const text = form?.title ?? form?.tagName ?? "";
    if (!isBlank(text)) appendDraftText(text);
  }
  useFormStore.setState({}, true);
}

async function saveAndReload(database) {
  moveFormTextToDraft();
  const draft = useDraftStore.getState();
  // The queue is FIFO, so this write also waits for every earlier one.
  await database.write((transaction) => saveDraft(transaction, draft));
  const isStillIdle =
    useDraftStore.getState() === draft &&
    useReloadStore.getState().blockerCount === 0;
  if (isStillIdle) await reloadAppAsync("Time zone changed");
}

/**
 * Hermes caches the time zone of `Date` for the life of the runtime. After a
 * change of zone, this reloads the runtime once the user is idle on a tab.
 */
export function useTimeZoneReload() {
  const { database } = useServices();
  const isZoneStale = useClockStore(
    (clock) => clock.timeZone !== clock.launchTimeZone,
  );
  // One selector, so that a blocker renders nothing while the zone is current.
  const canReload = useReloadStore(
    ({ blockerCount }) => isZoneStale && blockerCount === 0,
  );

  useEffect(() => {
    if (!canReload) return undefined;
    let timer;
    function restartTimer() {
      clearTimeout(timer);
      // After a failed save or reload, the next clock update tries again.
      timer = setTimeout(
        () =>
          saveAndReload(database).catch((error) =>
            logError("timeZoneReload", error),
          ),
        IDLE_DELAY_MS,
      );
    }
    const unsubscribeFromDraft = useDraftStore.subscribe(restartTimer);
    const unsubscribeFromClock = useClockStore.subscribe(restartTimer);
    restartTimer();
    return () => {
      clearTimeout(timer);
      unsubscribeFromDraft();
      unsubscribeFromClock();
    };
  }, [database, canReload]);
}
