import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { hasChanges } from "../../domain/import/importSummary";
import { describeBackupError } from "../../presentation/backupText";
import { showErrorToast, showToast } from "../../presentation/toast";
import { useDraftStore } from "../../stores/draftStore";
import { logError } from "../../stores/errorLogStore";
import {
  exportBackup,
  exportMarkdown,
} from "../../workflows/backup/exportBackup";
import {
  importBackup,
  previewImport,
} from "../../workflows/import/importBackup";
import { readBackup } from "../../workflows/import/readBackup";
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

/** Reads `file` in the first half of the progress, and previews it in the second. */
async function previewFile(database, file, { signal, onProgress }) {
  const backup = await readBackup(file, {
    signal,
    onProgress: (fraction) => onProgress(fraction / 2),
  });
  const summary = await previewImport(database, backup, {
    signal,
    onProgress: (fraction) => onProgress((1 + fraction) / 2),
  });
  return { backup, summary };
}

/**
 * The export and import flow. `state.step` is "menu", "working", "preview" or
 * "result". Leaving the screen cancels an export or a preview, but not an import.
 */
export function useBackup() {
  const { database, fileTransfer } = useServices();
  const [state, setState] = useState(MENU_STATE);
  const [percent, setPercent] = useState(0);
  const abortController = useRef(null);
  // The picked file while it waits for confirmation. A running operation owns it otherwise.
  const previewedFile = useRef(null);

  function cancelOperation() {
    abortController.current?.abort();
    previewedFile.current?.discard();
    previewedFile.current = null;
  }

  useEffect(() => cancelOperation, []);

  function startOperation(operation) {
    abortController.current = new AbortController();
    setPercent(0);
    setState({ step: "working", operation });
    return {
      signal: abortController.current.signal,
      onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
    };
  }

  function showMenu() {
    cancelOperation();
    setState(MENU_STATE);
  }

  function showNotice(notice) {
    setState({ step: "menu", notice });
    AccessibilityInfo.announceForAccessibility(notice.message);
  }

  const shareExport = useSingleFlight(async (exportFile, emptyMessage) => {
    const options = startOperation("export");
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

  const pickBackup = useSingleFlight(async () => {
    let file;
    let options;
    try {
      file = await fileTransfer.pickFile();
      if (!file) return;
      options = startOperation("preview");
      const { backup, summary } = await keepScreenAwake(() =>
        previewFile(database, file, options),
      );
      if (options.signal.aborted) return;
      if (hasChanges(summary)) {
        previewedFile.current = file;
        setState({ step: "preview", backup, summary });
      } else setState({ step: "result", summary });
    } catch (error) {
      if (options?.signal.aborted) return;
      logError("import.preview", error);
      showNotice({ message: describeBackupError("preview", error) });
    } finally {
      if (previewedFile.current !== file) file?.discard();
    }
  });

  const confirmImport = useSingleFlight(async () => {
    const file = previewedFile.current;
    previewedFile.current = null;
    // Here `signal` only reports that the user has left the screen.
    const { signal, onProgress } = startOperation("import");
    try {
      const summary = await keepScreenAwake(() =>
        importBackup(database, state.backup, { onProgress }),
      );
      setState({ step: "result", summary });
      if (signal.aborted) showToast("Backup imported");
      else AccessibilityInfo.announceForAccessibility("Backup imported");
    } catch (error) {
      logError("import", error);
      const errorMessage = describeBackupError("import", error);
      setState({ ...state, errorMessage });
      if (signal.aborted) showErrorToast(errorMessage);
      else {
        previewedFile.current = file;
        AccessibilityInfo.announceForAccessibility(errorMessage);
      }
    } finally {
      if (previewedFile.current !== file) file.discard();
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
    pickBackup,
    confirmImport,
    showMenu,
  };
}
