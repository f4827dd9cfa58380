import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { describeBackupError } from "../../presentation/backupText";
import { useDraftStore } from "../../stores/draftStore";
import { logError } from "../../stores/errorLogStore";
import {
  exportBackup,
  exportMarkdown,
} from "../../workflows/backup/exportBackup";
import { useServices } from "../useServices";
import { useSingleFlight } from "../useSingleFlight";
import { keepScreenAwake } from "./keepScreenAwake";

const MENU_STATE = { step: "menu", notice: null };
// The share sheet reports neither success nor cancellation.
const SHEET_CLOSED_MESSAGE =
  "If you saved or sent the file, check that it arrived. Lowtide can’t see that part.";

const createInfoNotice = (message) => ({
  message,
  tone: "neutral",
  icon: "info",
});

/** The export flow. `state.step` is "menu" or "working". Leaving the screen cancels an export. */
export function useBackup() {
  const { database, fileTransfer } = useServices();
  const [state, setState] = useState(MENU_STATE);
  const [percent, setPercent] = useState(0);
  const abortController = useRef(null);

  function cancelExport() {
    abortController.current?.abort();
  }

  useEffect(() => cancelExport, []);

  function startExport() {
    abortController.current = new AbortController();
    setPercent(0);
    setState({ step: "working" });
    return {
      signal: abortController.current.signal,
      onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
    };
  }

  function showMenu() {
    cancelExport();
    setState(MENU_STATE);
  }

  function showNotice(notice) {
    setState({ step: "menu", notice });
    AccessibilityInfo.announceForAccessibility(notice.message);
  }

  const shareExport = useSingleFlight(async (exportFile, emptyMessage) => {
    const options = startExport();
    try {
      const draft = useDraftStore.getState();
      const file = await keepScreenAwake(() =>
        exportFile(database, fileTransfer, { ...options, draft }),
      );
      if (options.signal.aborted) {
        file?.discard();
        return;
      }
      await file?.share();
      showNotice(createInfoNotice(file ? SHEET_CLOSED_MESSAGE : emptyMessage));
    } catch (error) {
      if (options.signal.aborted) return;
      logError("export", error);
      showNotice({ message: describeBackupError("export", error) });
    }
  });

  return {
    state,
    percent,
    shareBackup: () =>
      shareExport(
        exportBackup,
        "There’s nothing to back up yet. Save a note first.",
      ),
    shareMarkdown: () =>
      shareExport(
        exportMarkdown,
        "There are no notes to export yet. Save one first.",
      ),
    showMenu,
  };
}
